import { PixelRatio } from 'react-native';

import { MONO_ADVANCE, space } from '@/components/theme/tokens';
import type { WidgetSnapshot } from '@/types/widget';

/** Monospaced text that is already broken into lines. */
export interface TextBlock {
  text: string;
  lines: number;
  size: number;
}

export interface WidgetLayout extends Pick<WidgetSnapshot, 'note' | 'spoken'> {
  expression: TextBlock;
  result: TextBlock;
}

export const PADDING = space.md;
export const NOTE_SIZE = 12;
const NOTE_HEIGHT = 18;
const SMALLEST = 6;
/** A result shrinks this far to stay on one line. */
const SMALLEST_UNBROKEN = 14;

/** The face's line height, and the padding that Android adds to a text, both in ems. */
const heightOf = ({ text, lines, size }: TextBlock): number =>
  text ? size * (lines * 1.32 + 0.3) : 0;

/** Breaks after a space, a mark or an operator, if there is one near the end of the line. */
function wrap(text: string, width: number, size: number): TextBlock {
  // Glyphs are rounded to pixels, so a little room is kept.
  const columns = Math.max(1, Math.floor(width / (size * MONO_ADVANCE * 1.02)));
  const whole = `.{1,${columns}}$`;
  const atMark = `.{${Math.max(0, columns - 8)},${columns - 1}}[ ,.+−×÷/]`;
  const lines = text.match(new RegExp(`${whole}|${atMark}|.{${columns}}`, 'gu')) ?? [''];
  return { text: lines.map((line) => line.trimEnd()).join('\n'), lines: lines.length, size };
}

/**
 * The largest text that shows the whole snapshot in a widget of this size. Lines are broken here
 * because Android clips what overflows with no sign, and iOS may hyphenate a long run of digits.
 */
export function layOut(snapshot: WidgetSnapshot, width: number, height: number): WidgetLayout {
  const { note, spoken } = snapshot;
  const across = width - 2 * PADDING;
  const down = height - 2 * PADDING - (note ? NOTE_HEIGHT : 0);
  const largest = snapshot.expression ? 28 : 15;
  const oneLine = wrap(snapshot.resultPreview, across, SMALLEST_UNBROKEN).lines === 1;
  for (let size = Math.round(largest * PixelRatio.getFontScale()); ; size--) {
    const result = wrap(snapshot.resultPreview, across, size);
    const smaller = Math.min(size, Math.max(11, Math.round(size * 0.6)));
    const expression = wrap(snapshot.expression, across, smaller);
    const fits = heightOf(expression) + heightOf(result) <= down;
    const needlessBreak = oneLine && result.lines > 1;
    if ((fits && !needlessBreak) || size <= SMALLEST) return { expression, result, note, spoken };
  }
}
