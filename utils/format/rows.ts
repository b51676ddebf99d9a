/** Sets a long run of digits in rows. Offsets count digits from 0. */

import { GROUP_SIZE, MARKS, MINUS, type NumberStyle } from './digits';
import { lengthOf, type Written } from './pieces';

export interface RowPlan {
  count: number;
  rowCount: number;
  perRow: number;
  /** Blanks before the first digit, so that groups line up from the units digit. */
  indent: number;
  /** 0 when digits are not grouped. */
  groupSize: number;
  negative: boolean;
  point?: number;
  decimalMark: string;
}

/** A column for the sign and one for a decimal mark. */
const MARGIN = 2;
const UNGROUPED_STEP = 5;

export function planRows(written: Written, style: NumberStyle, width: number): RowPlan {
  const { negative, point, base } = written;
  const count = lengthOf(written.pieces);
  const groupSize = style.groupDigits ? GROUP_SIZE[base] : 0;
  const room = width - MARGIN;
  const perRow = groupSize
    ? groupSize * Math.max(1, Math.floor((room + 1) / (groupSize + 1)))
    : UNGROUPED_STEP * Math.max(1, Math.floor(room / UNGROUPED_STEP));
  const indent = groupSize && (groupSize - ((point ?? count) % groupSize)) % groupSize;
  const rowCount = Math.ceil((count + indent) / perRow);
  const decimalMark = MARKS[style.locale].decimal;
  return { count, rowCount, perRow, indent, groupSize, negative, point, decimalMark };
}

export function rowOf(plan: RowPlan, offset: number): number {
  return Math.floor((offset + plan.indent) / plan.perRow);
}

/** The offset of a row's first digit; for the row after the last, the count. */
export function rowStart(plan: RowPlan, row: number): number {
  return Math.min(plan.count, Math.max(0, row * plan.perRow - plan.indent));
}

/** A row's text. Given only its first digits, it gives the text that comes before the next. */
export function writeRow(plan: RowPlan, row: number, digits: string): string {
  const { groupSize, indent, point } = plan;
  const start = rowStart(plan, row);
  let text = row === 0 ? ' '.repeat(indent) + (plan.negative ? MINUS : ' ') : ' ';
  for (let at = 0; at < digits.length; at++) {
    const next = start + at + 1;
    text += digits[at];
    if (next === point) text += plan.decimalMark;
    else if (groupSize && (next + indent) % groupSize === 0) text += ' ';
  }
  return text;
}
