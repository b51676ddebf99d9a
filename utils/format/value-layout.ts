import type { Base, ValueSummary } from '@/types/value';

import { ELLIPSIS, MINUS, type NumberStyle } from './digits';
import { allDigits, fitDecimal, fitDigits, fitEnds, fitFraction, wrapLines } from './fit';

/** Room for a number at one type size: characters across, and lines. */
export interface Box {
  width: number;
  lines: number;
}

export interface Fitted<B extends Box> {
  box: B;
  lines: string[];
  /** Some digits are left out. */
  cut: boolean;
}

/** Writes a number in at most this many characters, with an ellipsis for what is left out. */
export type Writer = (width: number) => string;

/** Breaking at a group can leave this much of a line empty. */
const RAGGED = 4;

function signOf(summary: ValueSummary): string {
  return summary.negative ? MINUS : '';
}

/** The exact form of a value: an integer in a base, or `p/q`. An approximation has none. */
export function exactWriter(
  summary: ValueSummary,
  base: Base,
  style: NumberStyle,
): Writer | undefined {
  const sign = signOf(summary);
  if (summary.kind === 'approximation') return undefined;
  return (width) =>
    sign +
    (summary.kind === 'integer'
      ? fitDigits(summary.digits[base], base, style, width - sign.length)
      : fitFraction(summary.numerator, summary.denominator, style, width - sign.length));
}

/** The value in decimal, after `≈` if it is not exact and otherwise after `exactPrefix`. */
export function decimalWriter(summary: ValueSummary, style: NumberStyle, exactPrefix = ''): Writer {
  if (summary.kind === 'integer') return exactWriter(summary, 10, style) as Writer;
  const inexact = summary.kind === 'approximation' || summary.decimal.rounded;
  const prefix = (inexact ? '≈\u00A0' : exactPrefix) + signOf(summary);
  return (width) => prefix + fitDecimal(summary.decimal, style, width - prefix.length);
}

function fill<B extends Box>(write: Writer, box: B): Fitted<B> {
  const most = box.width * box.lines;
  const least = most - RAGGED * (box.lines - 1);
  for (let width = most; ; width--) {
    const text = write(width);
    const lines = wrapLines(text, box.width);
    if (lines.length <= box.lines || width <= least) {
      return { box, lines, cut: text.includes(ELLIPSIS) };
    }
  }
}

/** Uses the first box that holds the whole number, or else cuts it to the last. */
export function fitBoxes<B extends Box>(write: Writer, boxes: readonly B[]): Fitted<B> {
  for (const box of boxes.slice(0, -1)) {
    const fitted = fill(write, box);
    if (!fitted.cut && fitted.lines.length <= box.lines) return fitted;
  }
  return fill(write, boxes[boxes.length - 1]);
}

/** An integer too long for every box has its first digits on one line and its last on the next. */
export function fitInteger<B extends Box>(
  summary: ValueSummary & { kind: 'integer' },
  base: Base,
  style: NumberStyle,
  boxes: readonly B[],
  endsBox: B,
): Fitted<B> {
  const digits = summary.digits[base];
  const sign = signOf(summary);
  const all = allDigits(digits, base, style);
  if (all !== undefined) {
    for (const box of boxes) {
      const lines = wrapLines(sign + all, box.width);
      if (lines.length <= box.lines) return { box, lines, cut: false };
    }
  }
  const room = endsBox.width - ELLIPSIS.length;
  const [head, tail] = fitEnds(digits, base, style, room - sign.length, () => room);
  return { box: endsBox, lines: [sign + head + ELLIPSIS, ELLIPSIS + tail], cut: true };
}
