import { CalcError } from '@/utils/errors';
import { spend } from '@/utils/meter';

import { add, compare, div, divMod, mul, pow, sign, sub } from './arithmetic';
import { CLEAR_GAP, fromLarge, log10, toLarge, toNumber, type Integer } from './integer';
import { addShifted } from './large/add';
import { slice, type Large } from './large/large';
import { squareRootSchoolbook } from './large/root-schoolbook';
import { cheapBase, shift } from './shift';
import { thresholds } from './thresholds';

/** The root or one more, by a step of Newton's method from the root of the top half. */
function nearSmallRoot(x: bigint, bits: number): bigint {
  if (bits <= 98) return BigInt(Math.round(Math.sqrt(toNumber(x))));
  const low = (bits >> 2) - 2;
  const top = nearSmallRoot(x >> BigInt(2 * low), bits - 2 * low);
  return (top << BigInt(low - 1)) + (x >> BigInt(low + 1)) / top;
}

function smallRoot(x: bigint): bigint {
  const bits = Math.ceil(log10(x) * Math.log2(10));
  spend(10 * Math.max(bits, 20));
  let root = nearSmallRoot(x, bits);
  // Newton's step is never too small, so this ends on the right root from any estimate.
  while (root * root > x) root -= 1n;
  return root;
}

type RootAndRest = [root: Integer, rest: Integer];

/** For a root that is right or one too large. */
function settle([root, rest]: RootAndRest): RootAndRest {
  return sign(rest) >= 0 ? [root, rest] : [sub(root, 1n), sub(add(rest, add(root, root)), 1n)];
}

/**
 * The root or one more, and x − root² (Zimmermann, "Karatsuba square root"). For 54756:
 * √547 is 23 rest 18; 185 ÷ (2·23) is 4 rest 1; so the root is 234 and 16 − 4² is left.
 * With `signOnly`, the rest may be any number of the right sign.
 */
function nearRoot(x: Integer, signOnly = false): RootAndRest {
  if (typeof x === 'bigint') {
    const root = smallRoot(x);
    return [root, x - root * root];
  }
  const value = toLarge(x);
  if (value.limbs.length < 2 * thresholds.rootLimbs) {
    const [root, rest] = squareRootSchoolbook(value);
    return [fromLarge(root), fromLarge(rest)];
  }
  // Short enough that the root's top half is longer.
  const cut = (value.limbs.length - 2) >> 2;
  const join = (high: Integer, low: Large): Integer =>
    fromLarge(addShifted(toLarge(high), cut, low));
  const [top, topRest] = settle(nearRoot(slice(value, 2 * cut)));
  const [digit, left] = divMod(join(topRest, slice(value, cut, 2 * cut)), add(top, top));
  const root = join(top, toLarge(digit));
  if (signOnly && typeof left !== 'bigint') {
    const gap = log10(left) + cut * Math.log10(value.radix) - 2 * log10(digit);
    if (Math.abs(gap) > CLEAR_GAP) return [root, gap > 0 ? 1n : -1n];
  }
  return [root, sub(join(left, slice(value, 0, cut)), mul(digit, digit))];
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
  if (degree === 2) return isqrt(x);
  for (let root = rootFromAbove(x, degree); ;) {
    spend(100 * log10(x) + 500);
    const power = pow(root, degree - 1);
    if (compare(mul(power, root), x) <= 0) return root;
    root = div(add(mul(root, BigInt(degree - 1)), div(x, power)), BigInt(degree));
  }
}

/** floor(√x) for x ≥ 0, else `outOfDomain`. */
export function isqrt(x: Integer): Integer {
  if (sign(x) < 0) throw new CalcError('outOfDomain');
  if (typeof x === 'bigint') return smallRoot(x);
  const [root, rest] = nearRoot(x, true);
  return sign(rest) < 0 ? sub(root, 1n) : root;
}
