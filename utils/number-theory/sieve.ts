import * as Z from '@/utils/integer';
import { spend } from '@/utils/meter';

import { TRIAL_DIVISION_LIMIT } from './small-primes';

/** How far to sieve: deeper pays while a remainder costs less than the powers that it saves. */
export function sieveLimit(bits: number): number {
  return Math.min(2 ** Math.ceil(Math.log2((bits * bits) / 4)), TRIAL_DIVISION_LIMIT);
}

/**
 * Entry i is the least of `primes` by which start + step·i leaves one of `residues`, or 0.
 * `step` divides 24 and none of the primes divides it, so each is its own inverse modulo `step`.
 */
export function sieveWindow(
  start: Z.Integer,
  step: number,
  size: number,
  primes: Uint32Array,
  residues = [0],
): Uint32Array {
  const remainders = Z.remainders(start, primes);
  const factors = new Uint32Array(size);
  spend(residues.length * (10 * primes.length + 5 * size));
  for (let at = primes.length - 1; at >= 0; at--) {
    const prime = primes[at];
    for (const residue of residues) {
      const gap = (prime + residue - remainders[at]) % prime;
      const laps = ((step - (gap % step)) * prime) % step;
      for (let i = (gap + laps * prime) / step; i < size; i += prime) factors[i] = prime;
    }
  }
  return factors;
}
