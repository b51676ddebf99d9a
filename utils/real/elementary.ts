/**
 * Elementary functions on balls, in quasi-linear time. exp, sin and cos use Brent's bit-burst
 * method in decimal: 0.7182818… is cut into 0.7182 + 0.000081828459 + …, and each piece has
 * either few digits or a short series. ln and atan invert them by Newton's method.
 */
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';

import * as B from './ball';
import type { Ball } from './ball';
import { expSeries, pi, sinCosSeries } from './series';

/** Extra working digits, enough for arguments and logarithms up to B.MAX_EXPONENT · ln 10. */
const GUARD = 12;

/** Exact non-zero pieces whose sum is within 10^-places of the middle of x. */
function pieces(x: Ball, places: number): Ball[] {
  const found = [];
  let rest = Z.abs(B.rescale(B.center(B.abs(x)), -places).mid);
  for (let depth = 4; rest !== 0n; depth *= 3) {
    const below = Math.max(places - depth, 0);
    const head = Z.shiftDecimal(rest, -below);
    if (head === 0n) continue;
    found.push(B.exact(Z.sign(x.mid) < 0 ? Z.neg(head) : head, below - places));
    rest = Z.sub(rest, Z.shiftDecimal(head, below));
  }
  return found;
}

/** No use working to more places than the argument has right. */
const workingPlaces = (error: number, precision: number): number =>
  Math.ceil(Math.min(precision, -error)) + GUARD;

export function exp(x: Ball, precision: number): Ball {
  if (B.excludesZero(x) && B.size(x) > Math.log10(5 * B.MAX_EXPONENT)) {
    if (Z.sign(x.mid) < 0) return B.NEGLIGIBLE;
    throw new CalcError('tooLarge');
  }
  if (x.error > -1) return B.UNBOUNDED;
  const places = workingPlaces(x.error, precision);
  const halvings = Math.max(Math.ceil(B.size(x) / Math.log10(2)), 0);
  const reduced = B.exact(Z.mul(x.mid, Z.pow(5n, halvings)), x.exp - halvings);
  let result = B.widen(B.ONE, 1 - places);
  for (const piece of pieces(reduced, places)) {
    result = B.mul(result, expSeries(piece, places), places);
  }
  for (let i = 0; i < halvings; i++) result = B.mul(result, result, places);
  // e^δ is within 2δ of 1.
  return B.mul(result, B.widen(B.ONE, x.error + Math.log10(2)), precision);
}

/** x less a whole number of turns, in (−7, 7). */
function withinTurn(x: Ball, places: number): Ball {
  if (B.size(x) < 0.8) return x;
  const wholeDigits = Math.ceil(B.size(x));
  const precision = wholeDigits + places;
  const turn = B.mul(pi(precision), B.exact(2n), precision);
  const turns = B.center(B.rescale(B.div(B.center(x), turn, wholeDigits + GUARD), 0));
  return B.sub(x, B.mul(turns, turn, precision), precision);
}

export function sinCos(x: Ball, precision: number): [sin: Ball, cos: Ball] {
  const anywhere: Ball = { mid: 0n, exp: 0, error: 0 };
  if (x.error > -1) return [anywhere, anywhere];
  const bound = B.upperSize(x);
  if (2 * bound < -precision) return [B.widen(x, 3 * bound), B.widen(B.ONE, 2 * bound)];
  const places = workingPlaces(x.error, precision - Math.min(bound, 0));
  const angle = withinTurn(x, places);
  let [sin, cos] = [B.exact(0n), B.ONE];
  for (const piece of pieces(angle, places)) {
    const [s, c] = sinCosSeries(piece, places);
    [sin, cos] = [
      B.add(B.mul(sin, c, places), B.mul(cos, s, places), places),
      B.sub(B.mul(cos, c, places), B.mul(sin, s, places), places),
    ];
  }
  // Neither function changes faster than its argument.
  const { error } = B.widen(angle, -places);
  return [B.trim(B.widen(sin, error), precision), B.trim(B.widen(cos, error), precision)];
}

/**
 * `correct` takes any exact y and returns a ball around the answer, with three times as many
 * places right as y had. So only the last step needs to be rigorous, and it is.
 */
function newton(guess: number, places: number, correct: (y: Ball, digits: number) => Ball): Ball {
  const y =
    places <= 15
      ? B.exact(Z.fromNumber(Math.round(guess * 1e6)), -6)
      : B.center(newton(guess, Math.ceil(places / 3) + 2, correct));
  return correct(y, places + GUARD);
}

/** For x > 0. With t = x/e^y − 1, ln x is y + t − t²/2, give or take |t|³. */
export function ln(x: Ball, precision: number): Ball {
  if (!B.excludesZero(x)) return B.UNBOUNDED;
  const places = workingPlaces(x.error - B.size(x), precision) - GUARD;
  return newton(B.size(x) * Math.LN10, places, (y, digits) => {
    const t = B.sub(B.mul(B.trim(x, digits), exp(B.neg(y), digits), digits), B.ONE, digits);
    if (B.upperSize(t) > -1) return B.UNBOUNDED;
    const halfSquare = B.mul(B.mul(t, t, digits), B.exact(5n, -1), digits);
    return B.widen(B.add(y, B.sub(t, halfSquare, digits), digits), 3 * B.upperSize(t));
  });
}

/** With t = tan(atan x − y), atan x is y + t, give or take |t|³. */
export function atan(x: Ball, precision: number): Ball {
  return newton(Math.atan(B.toNumber(x)), precision, (y, digits) => {
    const [sin, cos] = sinCos(y, digits);
    const slope = B.trim(x, digits);
    const rise = B.sub(B.mul(slope, cos, digits), sin, digits);
    const t = B.div(rise, B.add(cos, B.mul(slope, sin, digits), digits), digits);
    if (B.upperSize(t) > -1) return B.UNBOUNDED;
    return B.widen(B.add(y, t, digits), 3 * B.upperSize(t));
  });
}
