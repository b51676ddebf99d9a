/**
 * Finds a prime by walking up the odd numbers. One remainder per small prime strikes all of its
 * multiples from a whole window of candidates, so only about one in ten costs a modular power.
 */
import * as Z from '@/utils/integer';
import { withProgress } from '@/utils/meter';

import { DEFAULT_ROUNDS, findWitness, isProbablePrime } from './primality';
import type { Random } from './random';
import { sieveLimit, sieveWindow } from './sieve';
import { smallPrimes, TRIAL_DIVISION_LIMIT } from './small-primes';

/** What became of a candidate: its least small factor, a witness against it, or neither. */
export type Fate = { factor: number } | { witness: Z.Integer } | 'prime';

/**
 * The least probable prime ≥ `start`, which is odd and above the trial division limit.
 * `observe` hears the fate of start, start + 2, … in turn.
 */
export function searchPrime(
  start: Z.Integer,
  random: Random,
  observe?: (fate: Fate) => void,
): Z.Integer {
  const bits = Z.bitLength(start);
  const primes = smallPrimes(sieveLimit(bits)).subarray(1);
  const size = 2 * bits;
  // The length of the search is not known, so the tests inside it report no progress.
  return withProgress(() => {
    for (let first = start; ; first = Z.add(first, Z.fromNumber(2 * size))) {
      const factors = sieveWindow(first, 2, size, primes);
      for (let i = 0; i < size; i++) {
        if (factors[i]) {
          observe?.({ factor: factors[i] });
          continue;
        }
        const candidate = Z.add(first, Z.fromNumber(2 * i));
        const witness = findWitness(candidate, random, DEFAULT_ROUNDS);
        observe?.(witness === undefined ? 'prime' : { witness });
        if (witness === undefined) return candidate;
      }
    }
  });
}

/** The least prime above n. */
export function nextPrime(n: Z.Integer, random: Random): Z.Integer {
  if (Z.compare(n, 2n) < 0) return 2n;
  let candidate = Z.add(n, Z.isEven(n) ? 1n : 2n);
  if (Z.toNumber(candidate) > TRIAL_DIVISION_LIMIT) return searchPrime(candidate, random);
  while (!isProbablePrime(candidate, random)) candidate = Z.add(candidate, 2n);
  return candidate;
}
