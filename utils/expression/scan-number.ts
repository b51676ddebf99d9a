/**
 * Numbers as people type and paste them. A number is runs of digits with gaps between them:
 * first its extent is found, then each mark is given its meaning, and what fits none is refused.
 * Every pattern here repeats single characters only, so none needs a backtracking stack.
 */
import type { Base, Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';

import { codeAt, isDigitAt, isLetterAt, skip } from './characters';
import { wholeNumber, type NumberNode } from './syntax';

export interface ScannedNumber {
  node: NumberNode;
  end: number;
  /** With a point for a decimal mark and no grouping. */
  plain: string;
  /** Digits were joined, or a mark was read otherwise than the locale's decimal mark. */
  regrouped: boolean;
}

const DIGITS = /\d*/y;
const HEX_DIGITS = /[\da-f]*/iy;
const BASE_PREFIX = /0(?:x[\da-f]|[bo]\d)/iy;
const EXPONENT = /e[-−+]?\d+/iy;
const BASES: Record<string, Base> = { x: 16, o: 8, b: 2 };
const FOREIGN_DIGIT = { x: /[^\da-f\s_'\\]/i, o: /[89a-f]/i, b: /[2-9a-f]/i };

/** A line break, with the backslash that `bc` puts before it and any indentation. */
const WRAP = String.raw`\\?\n[\n ]*`;
const GAP_WITHOUT_MARK = new RegExp(` *${WRAP}| +|[_'](?:${WRAP})?`, 'y');
const gapWith = (mark: string): RegExp =>
  new RegExp(`(?:${WRAP})?(?:${mark})|${GAP_WITHOUT_MARK.source}`, 'y');
const GAP = gapWith(`[.,](?: *${WRAP})?`);
/** In an argument list a comma separates: always in English, before a space in Italian. */
const GAP_IN_ARGUMENTS: Record<Locale, RegExp> = {
  en: gapWith(`\\.(?: *${WRAP})?`),
  it: gapWith(`\\.(?: *${WRAP})?|,`),
};

/** Wrapped text of this length is one number however its spaces fall. */
const WRAPPED_PASTE_LENGTH = 40;

const withoutGaps = (text: string): string => text.replace(/[^\da-f]+/gi, '');

/** The lengths of the blocks of digits between `separators`; other gaps do not count. */
function blockLengths(text: string, separators: string): number[] {
  const lengths = [];
  let length = 0;
  for (let i = 0; i < text.length; i++) {
    const character = text[i];
    if (character >= '0' && character !== '_' && character !== '\\') length++;
    else if (length > 0 && separators.includes(character)) {
      lengths.push(length);
      length = 0;
    }
  }
  lengths.push(length);
  return lengths;
}

/** Blocks of one size, but for the one at index `odd`, which may be shorter. */
const areBlocksOf = (size: number, lengths: number[], odd: number): boolean =>
  lengths.every((length, i) => (i === odd ? length > 0 && length <= size : length === size));

type Layout = (lengths: number[]) => boolean;

/** Thousands, or the longer blocks of printed tables when two of them are full. */
const wholeLayout: Layout = (lengths) =>
  areBlocksOf(3, lengths, 0) ||
  (lengths[1] > 3 &&
    (lengths.length > 2 || lengths[0] === lengths[1]) &&
    (areBlocksOf(lengths[1], lengths, 0) || areBlocksOf(lengths[1], lengths, lengths.length - 1)));

const fractionLayout: Layout = (lengths) =>
  lengths[0] >= 3 && areBlocksOf(lengths[0], lengths, lengths.length - 1);

const prefixedLayout: Layout = (lengths) => lengths[1] >= 2 && areBlocksOf(lengths[1], lengths, 0);

/** Refuses spaces and apostrophes that do not group, as in `2 3`, `1 1/2` or `5'11`. */
function checkSpacing(text: string, position: number, layout: Layout): void {
  const gap = text.search(/[\da-f](?:'| +[\da-f])/i) + 1;
  if (gap === 0) return;
  const isWrapped = text.includes('\n');
  if (isWrapped && text.length >= WRAPPED_PASTE_LENGTH) return;
  if (layout(blockLengths(text, " '")) || (isWrapped && layout(blockLengths(text, " '\n")))) return;
  if (text[gap] === "'") throw new CalcError('malformedNumber', { position: position + gap });
  throw new CalcError('missingOperator', { position: position + skip(/ */y, text, gap) });
}

const groupsThousands = (text: string, mark: string): boolean =>
  text[0] !== '0' && isDigitAt(text, 0) && areBlocksOf(3, blockLengths(text, mark), 0);

/** The index of the decimal mark, or the text's length when every mark is grouping. */
function findPoint(text: string, position: number, locale: Locale, scientific: boolean): number {
  const first = text.search(/[.,]/);
  if (first < 0) return text.length;
  const mark = text[first];
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const other = text.indexOf(mark === '.' ? ',' : '.');
  if (first < last) {
    const point = other < 0 ? text.length : last;
    if ((other < 0 || other === last) && groupsThousands(text.slice(0, point), mark)) return point;
    const fault = other >= 0 && other < last ? last : text.indexOf(mark, other < 0 ? first + 1 : 0);
    throw new CalcError('malformedNumber', { position: position + fault });
  }
  if (mark === (locale === 'en' ? '.' : ',')) return first;
  if (!scientific && groupsThousands(text, mark)) return text.length;
  if (locale === 'en') throw new CalcError('decimalComma', { position: position + first });
  return first;
}

function scanPrefixed(text: string, start: number): ScannedNumber {
  const letter = text[start + 1].toLowerCase() as keyof typeof FOREIGN_DIGIT;
  let end = skip(HEX_DIGITS, text, start + 2);
  for (;;) {
    const next = skip(GAP_WITHOUT_MARK, text, end);
    const after = skip(letter === 'x' ? HEX_DIGITS : DIGITS, text, next);
    const isName = !isDigitAt(text, next) && isLetterAt(text, after);
    if (after === next || isName) break;
    end = after;
  }
  const body = text.slice(start + 2, end);
  const fault = text[end] === '.' ? body.length : body.search(FOREIGN_DIGIT[letter]);
  if (fault >= 0) throw new CalcError('malformedNumber', { position: start + 2 + fault });
  checkSpacing(body, start + 2, prefixedLayout);
  const digits = withoutGaps(body);
  return {
    node: wholeNumber(digits, start, BASES[letter]),
    end,
    plain: text.slice(start, start + 2) + digits,
    regrouped: digits.length < body.length,
  };
}

/** A pattern is the faster only on a long run. */
function skipDigits(text: string, start: number): number {
  for (let end = start; end < start + 16; end++) if (!isDigitAt(text, end)) return end;
  return skip(DIGITS, text, start);
}

const OPERATOR_CODES = new Uint8Array(128);
for (const operator of '+-*/^!()') OPERATOR_CODES[operator.charCodeAt(0)] = 1;

/** The usual ends of a number, after which no gap, mark or exponent need be sought. */
const endsNumber = (code: number): boolean => code < 0 || (code < 128 && OPERATOR_CODES[code] > 0);

function plainDigits(text: string, start: number, end: number): ScannedNumber {
  const plain = text.slice(start, end);
  return { node: wholeNumber(plain, start), end, plain, regrouped: false };
}

/** `start` is at a digit, or at a mark that has one after it. */
export function scanNumber(
  text: string,
  start: number,
  locale: Locale,
  inArguments: boolean,
): ScannedNumber {
  if (text[start] === '0' && skip(BASE_PREFIX, text, start) > start) {
    return scanPrefixed(text, start);
  }
  const firstRunEnd = skipDigits(text, start);
  if (endsNumber(codeAt(text, firstRunEnd))) return plainDigits(text, start, firstRunEnd);
  const gap = inArguments ? GAP_IN_ARGUMENTS[locale] : GAP;
  let end = firstRunEnd;
  for (let next; isDigitAt(text, (next = skip(gap, text, end)));) end = skipDigits(text, next);

  const endsInMark = text[end] === '.' || (text[end] === ',' && locale === 'it' && !inArguments);
  const exponentStart = endsInMark ? end + 1 : end;
  const numberEnd = skip(EXPONENT, text, exponentStart);
  if (numberEnd === firstRunEnd) return plainDigits(text, start, end);

  const body = text.slice(start, end);
  const exponent = text.slice(exponentStart, numberEnd);
  const point = findPoint(body, start, locale, exponent !== '');
  if (endsInMark && point < body.length) throw new CalcError('malformedNumber', { position: end });
  const [wholeText, fractionText] = [body.slice(0, point), body.slice(point + 1)];
  checkSpacing(wholeText, start, wholeLayout);
  checkSpacing(fractionText, start + point + 1, fractionLayout);
  const [whole, fraction] = [withoutGaps(wholeText), withoutGaps(fractionText)];
  return {
    node: {
      ...wholeNumber(whole + fraction, start),
      exponent: Number(exponent.slice(1).replace('−', '-')) - fraction.length,
    },
    end: numberEnd,
    plain: (fraction === '' ? whole : `${whole}.${fraction}`) + exponent,
    regrouped:
      whole.length < wholeText.length ||
      fraction.length < fractionText.length ||
      body[point] === (locale === 'en' ? ',' : '.'),
  };
}
