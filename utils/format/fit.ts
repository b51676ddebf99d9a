/** Fits numbers of any length into lines of a monospaced face. Widths are in characters. */

import type { Base, DecimalPreview, DigitsPreview } from '@/types/value';

import { ELLIPSIS, GROUP_SIZE, MARKS, splitGroups, type NumberStyle } from './digits';

/** Parts groups in bases other than ten. It is drawn as empty space, not as a character. */
export const GAP = ' ';
export const GAP_WIDTH = 0.75;

/** The places that still show after a whole part that is itself cut. */
const FEW_PLACES = 3;

export function textWidth(text: string): number {
  return text.length - (text.split(GAP).length - 1) * (1 - GAP_WIDTH);
}

function group(digits: string, base: Base, style: NumberStyle, following = 0): string {
  if (!style.groupDigits) return digits;
  const mark = base === 10 ? MARKS[style.locale].group : GAP;
  return splitGroups(digits, GROUP_SIZE[base], following).join(mark);
}

/** The first digits that fit a width, ending with a whole group where one fits. */
function fitHead(digits: DigitsPreview, base: Base, style: NumberStyle, width: number): string {
  const step = style.groupDigits ? GROUP_SIZE[base] : 1;
  const longest = Math.min(digits.head.length, digits.count - 1, Math.floor(width));
  for (let length = longest; length > 1; length--) {
    const following = digits.count - length;
    const text = group(digits.head.slice(0, length), base, style, following);
    if (following % step === 0 && textWidth(text) <= width) return text;
  }
  return digits.head[0];
}

/** The last digits that fit a width, never reaching back to the `shown` first ones. */
function fitTail(
  digits: DigitsPreview,
  base: Base,
  style: NumberStyle,
  width: number,
  shown: string,
): string {
  const step = style.groupDigits ? GROUP_SIZE[base] : 1;
  const known = digits.tail || digits.head;
  const unshown = digits.count - shown.replace(/[^0-9A-F]/g, '').length;
  for (let length = Math.min(known.length, unshown - 1, Math.floor(width)); length > 0; length--) {
    const text = group(known.slice(-length), base, style);
    if ((length % step === 0 || length < step) && textWidth(text) <= width) return text;
  }
  return '';
}

/** The first and the last digits, each within its width, with at least one left out between. */
export function fitEnds(
  digits: DigitsPreview,
  base: Base,
  style: NumberStyle,
  headWidth: number,
  tailWidth: (head: string) => number,
): [head: string, tail: string] {
  const head = fitHead(digits, base, style, headWidth);
  return [head, fitTail(digits, base, style, tailWidth(head), head)];
}

/** Every digit, grouped, or undefined if the preview does not hold them all. */
export function allDigits(
  digits: DigitsPreview,
  base: Base,
  style: NumberStyle,
): string | undefined {
  return digits.tail ? undefined : group(digits.head, base, style);
}

/** All the digits if they fit the width, or else `first…last`. */
export function fitDigits(
  digits: DigitsPreview,
  base: Base,
  style: NumberStyle,
  width: number,
): string {
  const all = allDigits(digits, base, style);
  if (all !== undefined && (textWidth(all) <= width || digits.count < 3)) return all;
  const room = width - ELLIPSIS.length;
  return fitEnds(digits, base, style, room * 0.6, (head) => room - textWidth(head)).join(ELLIPSIS);
}

/** A decimal within a width. Places that do not fit are cut off, never rounded again. */
export function fitDecimal(
  { whole, fraction }: DecimalPreview,
  style: NumberStyle,
  width: number,
): string {
  if (!fraction) return fitDigits(whole, 10, style, width);
  const leastPlaces = Math.min(fraction.length, FEW_PLACES + ELLIPSIS.length);
  const start = fitDigits(whole, 10, style, width - 1 - leastPlaces) + MARKS[style.locale].decimal;
  const room = Math.max(Math.floor(width) - start.length, leastPlaces);
  return start + (fraction.length <= room ? fraction : fraction.slice(0, room - 1) + ELLIPSIS);
}

/** `p/q` within a width; a short term leaves its room to the other. */
export function fitFraction(
  numerator: DigitsPreview,
  denominator: DigitsPreview,
  style: NumberStyle,
  width: number,
): string {
  const room = width - 1;
  const below = Math.min(allDigits(denominator, 10, style)?.length ?? room, room / 2);
  const above = fitDigits(numerator, 10, style, room - below);
  return `${above}/${fitDigits(denominator, 10, style, room - above.length)}`;
}

/** Breaks text into lines, after a group where one ends near the edge. */
export function wrapLines(text: string, width: number): string[] {
  const lines: string[] = [];
  let rest = text;
  while (textWidth(rest) > width && rest.length > 1) {
    let end = Math.max(1, Math.floor(width));
    while (textWidth(rest.slice(0, end + 1)) <= width) end++;
    const splitGroup = /[., /…]([0-9A-F]{1,4})$/.exec(rest.slice(0, end))?.[1].length ?? 0;
    lines.push(rest.slice(0, end - splitGroup).trimEnd());
    rest = rest.slice(end - splitGroup).trimStart();
  }
  return [...lines, rest];
}
