import { CalcError } from '@/utils/errors';
import { spend } from '@/utils/meter';

import { add, compare, div, divMod, mul, pow, sign, sub } from './arithmetic';
import { log10, toNumber, type Integer } from './integer';
import { cheapBase, shift } from './shift';

/** Up to 10^this, Newton's steps on whole bigints beat splitting them. */
const NEWTON_LOG = 300;

/** Newton's method from a double's root. Each step doubles the bits that are right. */
function sqrtNewton(x: bigint): bigint {
  const near = toNumber(x);
  if (near < 2 ** 52) return BigInt(Math.floor(Math.sqrt(near)));
  let root = BigInt(Math.floor(Math.sqrt(near)));
  // After one step the root is never too small, so this ends on the right one from any estimate.
  do root = (root + x / root) >> 1n;
  while (root * root > x);
  return root;
}

/**
 * The root and x − root² (Zimmermann, "Karatsuba square root"). For 54756:
 * √547 is 23 rest 18; 185 ÷ (2·23) is 4 rest 1; so the root is 234 and 16 − 4² is left.
 */
function sqrtRem(x: Integer): [root: Integer, rest: Integer] {
  const log = log10(x);
  spend(20 * log + 500);
  if (typeof x === 'bigint' && log < NEWTON_LOG) {
    const root = sqrtNewton(x);
    return [root, x - root * root];
  }
  const base = cheapBase(x);
  // A whole number of limbs in either radix, and short enough that the root's top half is longer.
  const unit = base === 10 ? 5 : 16;
  const k = unit * Math.floor((log / Math.log10(base) / 4 - 1) / unit);
  const split = (y: Integer): [Integer, Integer] => {
    const high = shift(y, base, -k);
    return [high, sub(y, shift(high, base, k))];
  };
  const [upper, low] = split(x);
  const [high, middle] = split(upper);
  const [top, topRest] = sqrtRem(high);
  const [digit, left] = divMod(add(shift(topRest, base, k), middle), add(top, top));
  const root = add(shift(top, base, k), digit);
  const rest = sub(add(shift(left, base, k), low), mul(digit, digit));
  if (sign(rest) >= 0) return [root, rest];
  return [sub(root, 1n), sub(add(rest, add(root, root)), 1n)];
}

/** A value at or a little above the root. */
function rootFromAbove(x: Integer, degree: number): Integer {
  const log = log10(x) / degree;
  if (log < 9) return BigInt(Math.floor(10 ** log * (1 + 1e-11)));
  const base = cheapBase(x);
  const k = Math.max(1, Math.floor((log - Math.log10(degree) - 1) / 2 / Math.log10(base)));
  return shift(add(iroot(shift(x, base, -k * degree), degree), 1n), base, k);
}

/** floor(x^(1/degree)) for x ≥ 0, else `outOfDomain`. */
export function iroot(x: Integer, degree: number): Integer {
  if (sign(x) < 0) throw new CalcError('outOfDomain');
  if (x === 0n || degree === 1) return x;
  if (degree === 2) return sqrtRem(x)[0];
  for (let root = rootFromAbove(x, degree); ;) {
    spend(100 * log10(x) + 500);
    const power = pow(root, degree - 1);
    if (compare(mul(power, root), x) <= 0) return root;
    root = div(add(mul(root, BigInt(degree - 1)), div(x, power)), BigInt(degree));
  }
}

export function isqrt(x: Integer): Integer {
  return iroot(x, 2);
}
