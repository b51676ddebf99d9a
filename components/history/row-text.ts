/** An entry in a few words, for its row and for the widget. */
import type { TFunction } from 'i18next';

import { spokenWords } from '@/components/number/useSpokenValue';
import { preview } from '@/services/history/schema';
import type { DecimalForm, HistoryRow } from '@/types/history';
import { localizeExpression } from '@/utils/expression';
import {
  ELLIPSIS,
  formatDigits,
  formatNumber,
  MINUS,
  sayFraction,
  spell,
  type NumberStyle,
} from '@/utils/format';

/** With its sign and grouping, one line of a small phone. */
const LONGEST_NUMBER = 20;
const LONGEST_TEXT = 120;
const PLACES_BESIDE_FRACTION = 10;
const SPOKEN_START = 10;
const TINY = /^-?0\.(?:0{8}|0*$)/;

export function expressionText(
  { expressionPreview, form }: HistoryRow,
  { locale }: NumberStyle,
): string {
  const text = preview(expressionPreview, LONGEST_TEXT);
  return form === 'text' ? text : localizeExpression(text, locale);
}

export const isShortFraction = ({ form, resultPreview }: HistoryRow): boolean =>
  form === 'fraction' && resultPreview.length <= LONGEST_NUMBER;

/** None for a tiny fraction, whose terms say more than a run of zeros. */
function decimalOf({
  form,
  resultPreview,
  digitCount,
  decimal,
}: HistoryRow): DecimalForm | undefined {
  if (form === 'integer')
    return { preview: resultPreview, wholeDigits: digitCount, rounded: false };
  return form === 'fraction' && decimal && TINY.test(decimal.preview) ? undefined : decimal;
}

/** At most `longest` digits. It is cut before its point only if more than that many stand there. */
function decimalText(decimal: DecimalForm, style: NumberStyle, longest: number): string {
  const [, sign, whole, places] = /^(-?)(\d+)\.?(\d*)/.exec(decimal.preview) ?? [];
  const room = longest - decimal.wholeDigits;
  if (places.length <= room) return formatNumber(decimal.preview, style);
  if (room >= 0) {
    return (
      formatNumber(`${sign}${whole}.${places.slice(0, Math.max(room - 2, 1))}`, style) + ELLIPSIS
    );
  }
  const head = whole.slice(0, longest - 2);
  return (sign && MINUS) + formatDigits(head, style, decimal.wholeDigits - head.length) + ELLIPSIS;
}

/** A cut fraction keeps its bar, or its numerator would pass for the result. */
function fractionText(row: HistoryRow, style: NumberStyle): string {
  if (isShortFraction(row)) return formatNumber(row.resultPreview, style);
  const start = preview(row.resultPreview, LONGEST_NUMBER);
  return start.includes('/') ? start : `${start}/${ELLIPSIS}`;
}

/** A short fraction stands beside its decimal, and a long one gives way to it. */
export function resultText(row: HistoryRow, style: NumberStyle, longest = LONGEST_NUMBER): string {
  if (row.form === 'text') return preview(row.resultPreview, LONGEST_TEXT);
  const decimal = decimalOf(row);
  if (!decimal) return `= ${fractionText(row, style)}`;
  const relation = decimal.rounded ? '≈' : '=';
  if (!isShortFraction(row)) return `${relation} ${decimalText(decimal, style, longest)}`;
  const beside = decimalText(decimal, style, decimal.wholeDigits + PLACES_BESIDE_FRACTION);
  return `= ${fractionText(row, style)} ${relation} ${beside}`;
}

/** How large a number is, if it is too long for a row to show that. */
export function sizeText(row: HistoryRow, t: TFunction): string | undefined {
  const count = decimalOf(row)?.wholeDigits ?? 0;
  if (count <= LONGEST_NUMBER) return undefined;
  return t(row.form === 'integer' ? 'number.digits' : 'history.wholeDigits', { count });
}

function spokenValue(row: HistoryRow, style: NumberStyle, t: TFunction): string {
  if (row.form === 'text') return resultText(row, style);
  const words = spokenWords(t);
  const decimal = decimalOf(row);
  if (!decimal) return fractionText(row, style).replace('/', ` ${words.over} `);
  const start = spell(decimal.preview.slice(0, SPOKEN_START)).replace('-', words.minus);
  return [
    isShortFraction(row) && `${sayFraction(row.resultPreview, words)},`,
    decimal.rounded && words.about,
    decimal.wholeDigits > LONGEST_NUMBER
      ? words.long(decimal.wholeDigits, start)
      : decimalText(decimal, style, LONGEST_NUMBER),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The result for a screen reader: a long one by its count and first digits. */
export const spokenResult = (row: HistoryRow, style: NumberStyle, t: TFunction): string =>
  t('number.spoken.named', { name: t('number.spoken.result'), value: spokenValue(row, style, t) });
