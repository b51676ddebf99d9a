import { CalcError } from '@/utils/errors';
import { spend } from '@/utils/meter';

import { add, compare, div, divMod, mul, pow, sign, sub } from './arithmetic';
import {
  CLEAR_GAP,
  fromLarge,
  log10,
  toLarge,
  toNumber,
  workingInBase,
  type Integer,
} from './integer';
import { squareRootSchoolbook } from './large/root-schoolbook';
import { hasKernels } from './runtime';
import { cheapBase, limbCut, shift } from './shift';
import { thresholds } from './thresholds';

/** Below this, Newton's steps on whole bigints are quickest. */
const NEWTON_BELOW = 1n << 1000n;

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
  const log = log10(x);
  spend(20 * log + 500);
  if (typeof x === 'bigint' && x < NEWTON_BELOW) {
    const root = sqrtNewton(x);
    return [root, x - root * root];
  }
  const base = cheapBase(x);
  if (hasKernels() && log < 10 * thresholds.rootLimbs) {
    const [root, rest] = squareRootSchoolbook(workingInBase(base, () => toLarge(x)));
    return [fromLarge(root), fromLarge(rest)];
  }
  // Short enough that the root's top half is longer.
  const { split, join, placeLog } = limbCut(base, log / Math.log10(base) / 4 - 1);
  const [upper, low] = split(x);
  const [high, middle] = split(upper);
  const [top, topRest] = settle(nearRoot(high));
  const [digit, left] = divMod(join(topRest, middle), add(top, top));
  const root = join(top, digit);
  if (signOnly && typeof left !== 'bigint') {
    const gap = log10(left) + placeLog - 2 * log10(digit);
    if (Math.abs(gap) > CLEAR_GAP) return [root, gap > 0 ? 1n : -1n];
  }
  return [root, sub(join(left, low), mul(digit, digit))];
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
  if (typeof x === 'bigint' && x < NEWTON_BELOW) return sqrtNewton(x);
  const [root, rest] = nearRoot(x, true);
  return sign(rest) < 0 ? sub(root, 1n) : root;
}
