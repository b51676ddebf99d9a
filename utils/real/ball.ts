/**
 * Ball arithmetic in decimal floating point, after Johansson's Arb. Every operation returns a ball
 * that holds the true result for all points of its inputs, whatever the precision; precision, in
 * significant digits, decides only how tight it is.
 */
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { spend } from '@/utils/meter';

/** The numbers within 10^error of mid · 10^exp. An error of -Infinity means exact. */
export interface Ball {
  readonly mid: Integer;
  readonly exp: number;
  readonly error: number;
}

/** Says nothing, as after dividing by a ball around zero. More precision may help. */
export const UNBOUNDED: Ball = { mid: 0n, exp: 0, error: Infinity };

/** Exponents stay within this, where doubles hold logarithms to far better than SLACK. */
export const MAX_EXPONENT = 1e9;
export const NEGLIGIBLE: Ball = { mid: 0n, exp: -MAX_EXPONENT, error: -MAX_EXPONENT };

/** Added to every bound, to cover the rounding of the doubles that it was computed in. */
const SLACK = 1e-5;
/** Digits of `mid` kept below the error. */
const GUARD = 4;
const LOG_2 = Math.log10(2);

export const exact = (mid: Integer, exp = 0): Ball => ({ mid, exp, error: -Infinity });
export const ONE = exact(1n);

/** log10(10^a + 10^b), rounded up. */
function logSum(a: number, b: number): number {
  const high = Math.max(a, b);
  return Number.isFinite(high) ? high + Math.log10(1 + 10 ** -Math.abs(a - b)) + SLACK : high;
}

export const isBounded = (x: Ball): boolean => x.error < Infinity;
/** log10 of the magnitude of the middle. */
export const size = (x: Ball): number => Z.log10(x.mid) + x.exp;
/** log10 of a bound on the magnitude of every point. */
export const upperSize = (x: Ball): number => logSum(size(x), x.error);
/** Every point is within half of the middle, and so has its sign. */
export const excludesZero = (x: Ball): boolean => size(x) > x.error + LOG_2 + SLACK;
export const center = (x: Ball): Ball => exact(x.mid, x.exp);
export const neg = (x: Ball): Ball => ({ ...x, mid: Z.neg(x.mid) });
export const abs = (x: Ball): Ball => ({ ...x, mid: Z.abs(x.mid) });
export const widen = (x: Ball, error: number): Ball => ({ ...x, error: logSum(x.error, error) });

/** The same ball with `mid` counting units of 10^exp. */
export function rescale(x: Ball, exp: number): Ball {
  if (x.mid === 0n || exp === x.exp) return { ...x, exp };
  if (exp < x.exp) return { mid: Z.shiftDecimal(x.mid, x.exp - exp), exp, error: x.error };
  const mid = size(x) < exp - 1 ? 0n : Z.shiftDecimal(x.mid, x.exp - exp);
  return { mid, exp, error: logSum(x.error, exp) };
}

/** Drops the digits that are past the precision or lost in the error. */
export function trim(x: Ball, precision: number): Ball {
  const top = size(x);
  const digits = Math.max(top - x.exp, 0);
  spend(300 + (digits * Math.min(digits, 4000)) / 100);
  const reach = Math.max(top, x.error);
  if (reach > MAX_EXPONENT) {
    if (excludesZero(x)) throw new CalcError('tooLarge');
    return UNBOUNDED;
  }
  if (reach < -MAX_EXPONENT - 1 && reach > -Infinity) return NEGLIGIBLE;
  const exp = Math.floor(Math.max(top + 1 - precision, x.error - GUARD));
  return exp > x.exp ? rescale(x, exp) : x;
}

export function add(a: Ball, b: Ball, precision: number): Ball {
  if (!isBounded(a) || !isBounded(b)) return UNBOUNDED;
  const needed = Math.max(Math.max(size(a), size(b)) - precision, a.error - GUARD, b.error - GUARD);
  const exp = Math.max(Math.min(a.exp, b.exp), Math.floor(needed));
  const [x, y] = [rescale(a, exp), rescale(b, exp)];
  return trim({ mid: Z.add(x.mid, y.mid), exp, error: logSum(x.error, y.error) }, precision);
}

export const sub = (a: Ball, b: Ball, precision: number): Ball => add(a, neg(b), precision);

export function mul(a: Ball, b: Ball, precision: number): Ball {
  if (!isBounded(a) || !isBounded(b)) return UNBOUNDED;
  const error = logSum(upperSize(a) + b.error, size(b) + a.error);
  return trim({ mid: Z.mul(a.mid, b.mid), exp: a.exp + b.exp, error }, precision);
}

export function div(dividend: Ball, divisor: Ball, precision: number): Ball {
  const [a, b] = [trim(dividend, precision), trim(divisor, precision)];
  if (!isBounded(a) || !excludesZero(b)) return UNBOUNDED;
  // |a/b − A/B| ≤ (δa + |A/B|·δb) / (|B| − δb)
  const least = size(b) + Math.log10(1 - 10 ** (b.error - size(b) + SLACK));
  const error = logSum(a.error, size(a) - size(b) + b.error) - least + SLACK;
  if (a.mid === 0n) return trim({ mid: 0n, exp: a.exp - b.exp, error }, precision);
  const shift = Math.max(Math.ceil(precision + Z.log10(b.mid) - Z.log10(a.mid)), 0);
  const exp = a.exp - b.exp - shift;
  const mid = Z.div(Z.shiftDecimal(a.mid, shift), b.mid);
  return trim({ mid, exp, error: logSum(error, exp) }, precision);
}

/** For a whole `exponent` other than 0, below 2^31 in magnitude. */
export function pow(x: Ball, exponent: number, precision: number): Ball {
  if (exponent < 0) return pow(div(ONE, x, precision), -exponent, precision);
  if (exponent === 1) return x;
  const half = pow(x, exponent >> 1, precision);
  const square = mul(half, half, precision);
  return exponent % 2 === 0 ? square : mul(square, x, precision);
}

/** For x > 0 and a small degree. A root's relative error is no larger than its argument's. */
export function root(x: Ball, degree: number, precision: number): Ball {
  if (!excludesZero(x)) return UNBOUNDED;
  const exp = Math.floor(Math.min(size(x) / degree - precision, x.exp / degree));
  const mid = Z.iroot(rescale(x, exp * degree).mid, degree);
  const error = logSum(exp, size(x) / degree + x.error - size(x));
  return trim({ mid, exp, error }, precision);
}

/** The middle as a double, roughly. */
export const toNumber = (x: Ball): number => Z.sign(x.mid) * 10 ** size(x);
