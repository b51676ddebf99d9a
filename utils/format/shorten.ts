import { ELLIPSIS, MINUS } from './digits';

/** An 84-bit number, and one line of a small phone. */
const LONGEST_WHOLE = 26;
const EDGE = 6;

export const isLong = (digits: string): boolean => digits.length > LONGEST_WHOLE;

/** A whole number for a formula or a table: never grouped, and cut to its ends when long. */
export function shorten(digits: string): string {
  if (digits.startsWith('-')) return MINUS + shorten(digits.slice(1));
  return isLong(digits) ? digits.slice(0, EDGE) + ELLIPSIS + digits.slice(-EDGE) : digits;
}
