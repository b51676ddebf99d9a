/**
 * Scrolls through content taller than a scroll view can be. 33 million bits are 40 million points
 * of rows; browsers stop near 17 million, and a phone's 32-bit floats blur long before that.
 *
 * The view gets a shorter range, and the content is drawn `shift` points up. Ordinary scrolling
 * keeps the shift, so rows move with the finger. A leap, as from dragging the scroll bar, lands at
 * the proportional place. Both ends map one to one, so the first and last rows can be reached.
 */

export const MAX_RANGE = 2_000_000;
const END_ZONE = 100_000;
/** Further than a fling travels between two scroll events. */
const LEAP = 3_000;

export interface ScrollPosition {
  /** The scroll view's own offset. The content's is `top + shift`. */
  top: number;
  shift: number;
}

function rescale(offset: number, from: number, to: number): number {
  if (offset <= END_ZONE || from === to) return offset;
  if (offset >= from - END_ZONE) return offset - from + to;
  return END_ZONE + ((offset - END_ZONE) * (to - 2 * END_ZONE)) / (from - 2 * END_ZONE);
}

/** Where to put the view to show the content at `offset`, out of a content `range`. */
export function positionAt(offset: number, range: number): ScrollPosition {
  const within = Math.round(Math.max(0, Math.min(offset, range)));
  const top = Math.round(rescale(within, range, Math.min(range, MAX_RANGE)));
  return { top, shift: within - top };
}

/** The position after the view reports `top`. If its `top` differs, the view must be moved there. */
export function scrolledTo(top: number, before: ScrollPosition, range: number): ScrollPosition {
  if (range <= MAX_RANGE) return { top, shift: 0 };
  if (Math.abs(top - before.top) > LEAP) {
    return { top, shift: Math.round(rescale(top, MAX_RANGE, range) - top) };
  }
  const offset = top + before.shift;
  const ideal = positionAt(offset, range);
  const nearEnd = offset <= END_ZONE || offset >= range - END_ZONE;
  const drifted = Math.abs(ideal.shift - before.shift) > (nearEnd ? 0 : END_ZONE / 2);
  return drifted ? ideal : { top, shift: before.shift };
}
