import type { HistoryRow } from '@/types/history';
import { localizeExpression } from '@/utils/expression';
import {
  ELLIPSIS,
  formatDigits,
  formatNumber,
  MARKS,
  MINUS,
  spell,
  type NumberStyle,
  type SpokenWords,
} from '@/utils/format';

/** With its sign and grouping, one line of a small phone. */
const LONGEST_NUMBER = 20;
const LONGEST_TEXT = 120;
const SPOKEN_START = 10;

const cut = (text: string, length: number): string =>
  text.length > length ? text.slice(0, length) + ELLIPSIS : text;

export function expressionText(
  { expressionPreview, form }: HistoryRow,
  { locale }: NumberStyle,
): string {
  const text = cut(expressionPreview, LONGEST_TEXT);
  return form === 'text' ? text : localizeExpression(text, locale);
}

/** An exact result that its row shows only the start of. */
export const isLongNumber = ({ form, resultPreview }: HistoryRow): boolean =>
  (form === 'integer' || form === 'fraction') && resultPreview.length > LONGEST_NUMBER;

/** The start of a long number. Whole digits are grouped only if it is known where they end. */
function startOf(
  { resultPreview, form, digitCount }: HistoryRow,
  style: NumberStyle,
  kept: number,
): string {
  const [, sign, whole, mark, rest] = /^(-?)(\d+)([./]?)(\d*)/.exec(resultPreview) ?? [];
  const head = whole.slice(0, kept);
  const length = form === 'integer' ? digitCount : whole.length;
  const groupDigits = style.groupDigits && (form === 'integer' || mark !== '');
  const digits = formatDigits(head, { ...style, groupDigits }, length - head.length);
  const room = kept - whole.length - 1;
  const tail = room > 0 ? mark.replace('.', MARKS[style.locale].decimal) + rest.slice(0, room) : '';
  return (sign && MINUS) + digits + tail + ELLIPSIS;
}

const numberText = (row: HistoryRow, style: NumberStyle, longest = LONGEST_NUMBER): string =>
  row.resultPreview.length > longest
    ? startOf(row, style, longest - 2)
    : formatNumber(row.resultPreview, style);

/** A number is cut when its raw text has more than `longest` characters. */
export function resultText(row: HistoryRow, style: NumberStyle, longest?: number): string {
  if (row.form === 'text') return cut(row.resultPreview, LONGEST_TEXT);
  return `${row.form === 'approximation' ? '≈' : '='} ${numberText(row, style, longest)}`;
}

/** The result for a screen reader: a long one by its count and first digits. */
export function spokenResult(row: HistoryRow, style: NumberStyle, words: SpokenWords): string {
  if (row.form === 'text') return resultText(row, style);
  if (!isLongNumber(row)) {
    const about = row.form === 'approximation' ? `${words.about} ` : '';
    return about + numberText(row, style).replace('/', ` ${words.over} `);
  }
  const start = spell(row.resultPreview.slice(0, SPOKEN_START))
    .replace('-', words.minus)
    .replace('/', words.over);
  return words.long(row.digitCount, start);
}
