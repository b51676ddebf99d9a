import type { Base, DecimalPreview, DigitsPreview, ValueSummary } from '@/types/value';

export interface SpokenWords {
  minus: string;
  point: string;
  over: string;
  about: string;
  andSoOn: string;
  long: (count: number, start: string) => string;
}

/** A number of more digits is summarised. */
const SPOKEN_IN_FULL = 20;
/** Voices read up to this many digits as one number, correctly. */
const SPOKEN_AS_NUMBER = 12;
const SPOKEN_START = 10;

/** Spaced out, so that a voice reads each digit and not "nine billion". */
export function spell(digits: string): string {
  return [...digits].join(' ');
}

/** The first digits, spelt, of a number that is too long to say; undefined for a short one. */
export function spokenStart(digits: DigitsPreview): string | undefined {
  return digits.count > SPOKEN_IN_FULL ? spell(digits.head.slice(0, SPOKEN_START)) : undefined;
}

function sayDigits(digits: DigitsPreview, base: Base, words: SpokenWords): string {
  const start = spokenStart(digits);
  if (start) return words.long(digits.count, start);
  return base === 10 && digits.count <= SPOKEN_AS_NUMBER ? digits.head : spell(digits.head);
}

function sayDecimal({ whole, fraction }: DecimalPreview, words: SpokenWords): string {
  const places = fraction && ` ${words.point} ${spell(fraction.slice(0, SPOKEN_START))}`;
  const more = fraction.length > SPOKEN_START ? ` ${words.andSoOn}` : '';
  return sayDigits(whole, 10, words) + places + more;
}

/** A value in a breath: short ones whole, long ones by their count and first digits. */
export function sayValue(summary: ValueSummary, base: Base, words: SpokenWords): string {
  const sign = summary.negative ? `${words.minus} ` : '';
  if (summary.kind === 'integer') return sign + sayDigits(summary.digits[base], base, words);
  const inexact = summary.kind === 'approximation' || summary.decimal.rounded;
  const decimal = (inexact ? `${words.about} ` : '') + sign + sayDecimal(summary.decimal, words);
  if (summary.kind === 'approximation') return decimal;
  const [above, below] = [summary.numerator, summary.denominator].map((term) =>
    sayDigits(term, 10, words),
  );
  return `${sign}${above} ${words.over} ${below}, ${decimal}`;
}

/** A raw integer or fraction, such as `-3/4`, in a breath. */
export function sayFraction(raw: string, words: SpokenWords): string {
  return raw
    .replace(/\d+/g, (head) => sayDigits({ count: head.length, head, tail: '' }, 10, words))
    .replace(/^-/, `${words.minus} `)
    .replace('/', ` ${words.over} `);
}

/** Raw text for reading aloud: signs and marks as words, and a pause after every five digits. */
export function sayRaw(raw: string, words: SpokenWords): string {
  const marks: Record<string, string> = {
    '-': words.minus,
    '/': words.over,
    '.': words.point,
    ',': words.point,
  };
  return (raw.match(/[0-9A-F]{1,5}|./g) ?? []).map((bit) => marks[bit] ?? spell(bit)).join(', ');
}
