/** Series summed exactly by binary splitting (Haible and Papanikolaou), then divided once. */
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { spend } from '@/utils/meter';

import * as B from './ball';
import type { Ball } from './ball';

/** Term n ≥ 1 is weight(n) times the product, for k from 1 to n, of num(k) / (den(k) · 10^shift). */
interface Series {
  num(k: number): Integer;
  den(k: number): Integer;
  weight?(n: number): Integer;
  shift: number;
}

/** Terms from..to−1 add up to sum / (den · 10^(shift · count)), relative to the term before. */
function split(series: Series, from: number, to: number): Record<'num' | 'den' | 'sum', Integer> {
  spend(400);
  if (to - from === 1) {
    const num = series.num(from);
    return { num, den: series.den(from), sum: Z.mul(num, series.weight?.(from) ?? 1n) };
  }
  const middle = (from + to) >> 1;
  const [left, right] = [split(series, from, middle), split(series, middle, to)];
  const leftSum = Z.shiftDecimal(Z.mul(left.sum, right.den), series.shift * (to - middle));
  return {
    num: Z.mul(left.num, right.num),
    den: Z.mul(left.den, right.den),
    sum: Z.add(leftSum, Z.mul(left.num, right.sum)),
  };
}

/** `first` plus terms 1 to `count`. The caller answers for the tail being under 10^-precision. */
function sumSeries(first: Ball, series: Series, count: number, precision: number): Ball {
  const { den, sum } = split(series, 1, count + 1);
  const terms = B.div(B.exact(sum, -series.shift * count), B.exact(den), precision);
  return B.widen(B.add(first, terms, precision), -precision);
}

/** A degree past which the Taylor terms xⁿ/n! of |x| < 10 add up to less than 10^-precision. */
function taylorDegree(x: Ball, precision: number): number {
  const size = B.size(x);
  let degree = 1;
  for (let term = size; term > -precision - 2; term += size - Math.log10(degree)) degree++;
  return degree;
}

/** For an exact x with few digits after the point and 0 < |x| < 10. */
export function expSeries(x: Ball, precision: number): Ball {
  const series = { num: () => x.mid, den: Z.fromNumber, shift: -x.exp };
  return sumSeries(B.ONE, series, taylorDegree(x, precision), precision);
}

/** As for expSeries. */
export function sinCosSeries(x: Ball, precision: number): [sin: Ball, cos: Ball] {
  const square = Z.neg(Z.mul(x.mid, x.mid));
  const count = Math.ceil(taylorDegree(x, precision) / 2);
  const sum = (offset: number): Ball => {
    const den = (k: number): Integer => Z.fromNumber(2 * k * (2 * k + offset));
    return sumSeries(B.ONE, { num: () => square, den, shift: -2 * x.exp }, count, precision);
  };
  return [B.mul(x, sum(1), precision), sum(-1)];
}

const CHUDNOVSKY: Series = {
  num: (k) => BigInt(5 - 6 * k) * BigInt(2 * k - 1) * BigInt(6 * k - 1),
  den: (k) => BigInt(k) * BigInt(k) * BigInt(k) * 10939058860032n,
  weight: (n) => 13591409n + 545140134n * BigInt(n),
  shift: 3,
};
const CHUDNOVSKY_DIGITS_PER_TERM = 14;

function computePi(precision: number): Ball {
  const count = Math.ceil(precision / CHUDNOVSKY_DIGITS_PER_TERM) + 2;
  const sum = sumSeries(B.exact(13591409n), CHUDNOVSKY, count, precision);
  return B.div(B.root(B.exact(426880n * 426880n * 10005n), 2, precision), sum, precision);
}

/** Enough for the default places. */
const KEPT_DIGITS = 120;

/** A constant that everyday calculations compute only once. */
export function constant(compute: (precision: number) => Ball): (precision: number) => Ball {
  let kept: Ball | undefined;
  return (precision) =>
    precision > KEPT_DIGITS
      ? compute(precision)
      : B.trim((kept ??= compute(KEPT_DIGITS)), precision);
}

export const pi = constant(computePi);
