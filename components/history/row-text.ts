import type { HistoryRow } from '@/types/history';
import { localizeExpression } from '@/utils/expression';
import { ELLIPSIS, formatDigits, formatNumber, MINUS, type NumberStyle } from '@/utils/format';

const LONGEST_RESULT = 40;
const LONGEST_EXPRESSION = 80;

const cut = (text: string, length: number): string =>
  text.length > length ? text.slice(0, length) + ELLIPSIS : text;

export function expressionText(
  { expressionPreview, form }: HistoryRow,
  { locale }: NumberStyle,
): string {
  const text = cut(expressionPreview, LONGEST_EXPRESSION);
  return form === 'text' ? text : localizeExpression(text, locale);
}

export const isResultCut = (row: HistoryRow): boolean => row.resultPreview.length > LONGEST_RESULT;

/** The start of the result, grouped only where the groups are known to fall. */
export function resultText(row: HistoryRow, style: NumberStyle): string {
  const text = cut(row.resultPreview, LONGEST_RESULT);
  if (row.form === 'text') return text;
  if (row.form === 'integer' && isResultCut(row)) {
    const digits = text.replace(/\D/g, '');
    const sign = text.startsWith('-') ? MINUS : '';
    return `= ${sign}${formatDigits(digits, style, row.digitCount - digits.length)}${ELLIPSIS}`;
  }
  const groupDigits = style.groupDigits && (!isResultCut(row) || text.includes('.'));
  return `${row.form === 'approximation' ? '≈' : '='} ${formatNumber(text, { ...style, groupDigits })}`;
}
