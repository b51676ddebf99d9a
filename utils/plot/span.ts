/**
 * Interval arithmetic that also answers whether a function is continuous over a stretch of x.
 * Samples alone cannot tell a pole from a steep rise, or see a gap that lies between two of them.
 *
 * Plain intervals forget that both terms of x² − 2x are the same x, and so suspect poles that are
 * not there. Sums and products therefore also carry a line that the values stay close to (affine
 * arithmetic with one symbol), and take the tighter of the two bounds.
 */

/** The values of a function that is defined and continuous over the whole stretch. */
export interface Span {
  low: number;
  high: number;
  /** As t crosses the stretch from −1 to 1, the value is within `slack` of middle + slope·t. */
  middle: number;
  slope: number;
  slack: number;
}

/** `suspect` may hold a pole, a jump or a gap; `nowhere` is undefined throughout. */
export type Verdict = Span | 'suspect' | 'nowhere';

const ROUNDING = 4 * Number.EPSILON;
/** Higher powers take plain bounds. */
const LONGEST_PRODUCT = 8;

const sizeOf = (a: Span): number => Math.abs(a.middle) + Math.abs(a.slope) + a.slack;

export function between(a: number, b: number): Span {
  const middle = a / 2 + b / 2;
  const slack = a === b ? 0 : Math.abs(b - a) / 2 + ROUNDING * Math.abs(middle);
  return { low: Math.min(a, b), high: Math.max(a, b), middle, slope: 0, slack };
}

/** x itself. */
export function stretch(low: number, high: number): Span {
  const middle = (low + high) / 2;
  return { low, high, middle, slope: (high - low) / 2, slack: ROUNDING * Math.abs(middle) };
}

/** After an overflow the line is NaN, and the comparisons leave the plain bounds. */
function tighter(low: number, high: number, middle: number, slope: number, slack: number): Span {
  const reach = Math.abs(slope) + slack;
  return {
    low: middle - reach > low ? middle - reach : low,
    high: middle + reach < high ? middle + reach : high,
    middle,
    slope,
    slack,
  };
}

export function negate(a: Span): Span {
  return { low: -a.high, high: -a.low, middle: -a.middle, slope: -a.slope, slack: a.slack };
}

export function add(a: Span, b: Span): Span {
  const slack = a.slack + b.slack + ROUNDING * (sizeOf(a) + sizeOf(b));
  return tighter(a.low + b.low, a.high + b.high, a.middle + b.middle, a.slope + b.slope, slack);
}

export function multiply(a: Span, b: Span): Span {
  const p = a.low * b.low;
  const q = a.low * b.high;
  const r = a.high * b.low;
  const s = a.high * b.high;
  const sizeA = sizeOf(a);
  const sizeB = sizeOf(b);
  const slack =
    Math.abs(a.slope * b.slope) + a.slack * sizeB + b.slack * sizeA + ROUNDING * sizeA * sizeB;
  const slope = a.middle * b.slope + b.middle * a.slope;
  return tighter(Math.min(p, q, r, s), Math.max(p, q, r, s), a.middle * b.middle, slope, slack);
}

export function divide(a: Span, b: Span): Verdict {
  if (b.low === 0 && b.high === 0) return 'nowhere';
  if (!(b.low > 0 || b.high < 0)) return 'suspect';
  const p = a.low / b.low;
  const q = a.low / b.high;
  const r = a.high / b.low;
  const s = a.high / b.high;
  const low = Math.min(p, q, r, s);
  const high = Math.max(p, q, r, s);
  if (b.low !== b.high) return between(low, high);
  const slack = (a.slack + ROUNDING * sizeOf(a)) / Math.abs(b.low);
  return tighter(low, high, a.middle / b.low, a.slope / b.low, slack);
}

/** For an f that is monotonic on each side of 0, and there defined on one unbroken stretch from 0. */
export function aroundZero(a: Span, f: (x: number) => number): Verdict {
  const first = f(a.low);
  const last = f(a.high);
  const turn = a.low < 0 && a.high > 0 ? f(0) : first;
  const low = Math.min(first, turn, last);
  if (!Number.isNaN(low)) return between(low, Math.max(first, turn, last));
  return Number.isNaN(first) && Number.isNaN(turn) && Number.isNaN(last) ? 'nowhere' : 'suspect';
}

/** `f` raises to the constant `exponent`. */
export function power(a: Span, exponent: number, f: (x: number) => number): Verdict {
  const plain = aroundZero(a, f);
  const isShort = Number.isInteger(exponent) && exponent >= 1 && exponent <= LONGEST_PRODUCT;
  if (typeof plain === 'string' || !isShort) return plain;
  let product = a;
  for (let count = 1; count < exponent; count++) product = multiply(product, a);
  return tighter(plain.low, plain.high, product.middle, product.slope, product.slack);
}

/** Whether the stretch holds offset + k·period for some whole k. */
export function passes(a: Span, offset: number, period: number): boolean {
  return !(Math.ceil((a.low - offset) / period) > Math.floor((a.high - offset) / period));
}
