import { spend } from '@/utils/meter';

import { abs } from './arithmetic';
import { log10, type Integer } from './integer';
import { largeFromBigInt } from './large/digits';
import { hasKernels, withWorkspace } from './runtime';

const STEPS_A_CALL = 4_000_000;

/** The sieve of Eratosthenes, on odd numbers. */
export function primesUpTo(limit: number): Uint32Array {
  if (limit < 2) return new Uint32Array(0);
  spend(3 * limit);
  const composite = new Uint8Array((limit + 1) >> 1);
  for (let p = 3; p * p <= limit; p += 2) {
    if (composite[p >> 1]) continue;
    spend(limit / p);
    for (let i = (p * p) >> 1; i < composite.length; i += p) composite[i] = 1;
  }
  // Rosser and Schoenfeld's bound on the number of primes, and room for one trial write.
  const primes = new Uint32Array(Math.ceil((1.26 * limit) / Math.log(limit)) + 1);
  primes[0] = 2;
  let count = 1;
  for (let i = 1; i < composite.length; i++) {
    primes[count] = 2 * i + 1;
    count += 1 - composite[i];
  }
  return primes.subarray(0, count);
}

/** |x| mod each of `divisors` (all below 2^31), far faster than one `mod` each. */
export function remainders(x: Integer, divisors: Uint32Array): Uint32Array {
  if (typeof x === 'bigint' && (divisors.length < 16 || !hasKernels())) {
    spend(divisors.length * (60 + Math.max(0, log10(x))));
    const size = abs(x) as bigint;
    return divisors.map((divisor) => Number(size % BigInt(divisor)));
  }
  const { limbs, radix } = typeof x === 'bigint' ? largeFromBigInt(x) : x;
  return withWorkspace((space) => {
    const number = space.allocate(limbs.length * 4);
    const at = space.allocate(divisors.length * 4);
    space.write(number, limbs);
    space.ints.set(divisors, at / 4);
    const step = 8 * Math.ceil(STEPS_A_CALL / 8 / (limbs.length + 8));
    for (let from = 0; from < divisors.length; from += step) {
      const count = Math.min(step, divisors.length - from);
      spend(count * (limbs.length + 8));
      space.kernels.remainders(at + from * 4, count, number, limbs.length, radix);
    }
    return new Uint32Array(space.ints.slice(at / 4, at / 4 + divisors.length).buffer);
  });
}
