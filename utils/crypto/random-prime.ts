import * as Z from '@/utils/integer';
import { randomBits, searchPrime, type Fate, type Random } from '@/utils/number-theory';

/** The candidates were start, start + 2, …, and `fates` has one entry for each. */
export interface PrimeSearch {
  start: Z.Integer;
  fates: Fate[];
}

/**
 * A random prime of exactly `bits` bits, for 24 bits or more. Its top two bits are set, so it is
 * at least ¾·2^bits and the product of two such primes has exactly twice as many bits.
 * `onSearch` hears the search so far after each Miller-Rabin test.
 */
export function randomPrime(
  bits: number,
  random: Random,
  onSearch?: (search: PrimeSearch) => void,
): PrimeSearch & { prime: Z.Integer } {
  const topAndBottom = Z.add(Z.shiftBinary(3n, bits - 2), 1n);
  for (;;) {
    const start = Z.add(topAndBottom, Z.mul(randomBits(bits - 3, random), 2n));
    const fates: Fate[] = [];
    const prime = searchPrime(start, random, (fate) => {
      fates.push(fate);
      if (fate === 'prime' || 'witness' in fate) onSearch?.({ start, fates });
    });
    if (Z.bitLength(prime) === bits) return { start, fates, prime };
  }
}
