import { spend, withProgress } from '@/utils/meter';

import { abs, mod, mul, neg, sign } from './arithmetic';
import { invMod } from './gcd';
import { fromBigInt, log10, toBigInt, type Integer } from './integer';
import { Montgomery, suitsMontgomery } from './montgomery';
import { withWorkspace } from './runtime';
import { toString } from './text';

/** A shorter exponent does not repay the way into and out of Montgomery's form. */
const MONTGOMERY_FROM_BITS = 24;

/** Returns a·b. It may overwrite `spent` with the result, when that is given. */
type Times<T> = (a: T, b: T, spent?: T) => T;

/**
 * Meter units for a product and a division by n. Large values meter themselves. Bigints are charged
 * for Hermes, which divides them far more slowly than it does anything else.
 */
export const mulModCost = (n: Integer): number =>
  typeof n === 'bigint' ? 200 + log10(n) ** 2 / 20 : 0;

type Report = (fraction: number) => void;

/** base^exponent by sliding windows, for an exponent above 0 written in binary. */
function slidingWindows<T>(
  base: T,
  bits: string,
  cost: number,
  report: Report,
  times: Times<T>,
): T {
  const width = Math.max(1, Math.min(7, Math.floor(Math.log2(bits.length) * 0.72 - 1.2)));
  spend(cost * 2 ** (width - 1));
  const oddPowers = [base];
  const square = width > 1 ? times(base, base) : base;
  for (let i = 1; i < 1 << (width - 1); i++) oddPowers.push(times(oddPowers[i - 1], square));
  let result = base;
  for (let at = 1; at < bits.length;) {
    spend(cost * width);
    report(at / bits.length);
    const end = bits[at] === '0' ? at + 1 : bits.lastIndexOf('1', at + width - 1) + 1;
    let window = 0;
    for (; at < end; at++) {
      result = times(result, result, at > 1 ? result : undefined);
      window = 2 * window + (bits.charCodeAt(at) & 1);
    }
    if (window > 0) result = times(result, oddPowers[window >> 1], result);
  }
  return result;
}

function powerMontgomery(base: Integer, bits: string, modulus: Integer, report: Report): Integer {
  const ring = new Montgomery(modulus);
  const start = ring.enter(toBigInt(base));
  const result = withWorkspace((space) => {
    ring.open(space);
    const { montgomeryMultiply } = space.kernels;
    const times: Times<number> = (a, b, out = ring.place(space)) => {
      montgomeryMultiply(out, a, b);
      return out;
    };
    const power = slidingWindows(ring.place(space, start), bits, ring.cost, report, times);
    return ring.take(space, times(power, ring.place(space, ring.digitsOf(1n))));
  });
  return fromBigInt(ring.numberIn(result));
}

function powerByDivision(base: Integer, bits: string, modulus: Integer, report: Report): Integer {
  const cost = mulModCost(modulus);
  // Every runtime holds the product of two bigints, so it needs no trip through limbs.
  return typeof modulus === 'bigint'
    ? slidingWindows(toBigInt(base), bits, cost, report, (a, b) => (a * b) % modulus)
    : slidingWindows(base, bits, cost, report, (a, b) => mod(mul(a, b), modulus));
}

/** base^exponent reduced as `mod` would; a negative exponent uses the inverse. */
export function powMod(base: Integer, exponent: Integer, modulus: Integer): Integer {
  if (sign(exponent) < 0) return powMod(invMod(base, modulus), neg(exponent), modulus);
  if (exponent === 0n) return mod(1n, modulus);
  return withProgress((report) => {
    const size = abs(modulus);
    const reduced = mod(base, size);
    const bits = toString(exponent, 2);
    const isLong = bits.length >= MONTGOMERY_FROM_BITS;
    const power = isLong && suitsMontgomery(size) ? powerMontgomery : powerByDivision;
    return mod(power(reduced, bits, size, report), modulus);
  });
}
