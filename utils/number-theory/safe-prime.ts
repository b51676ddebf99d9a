/**
 * A safe prime is a prime p whose q = (p − 1)/2 is prime too. A small prime divides p when p
 * leaves 0, and divides q when p leaves 1, so one sieve strikes both kinds of candidate before any
 * modular power.
 */
import * as Z from '@/utils/integer';
import { withProgress } from '@/utils/meter';

import { DEFAULT_ROUNDS, findWitness } from './primality';
import { randomBits, type Random } from './random';
import { sieveLimit, sieveWindow } from './sieve';
import { smallPrimes } from './small-primes';

/** Candidates are 23 mod 24: then neither 2 nor 3 divides p or q, and 2 is a square mod p. */
const STEP = 24;

function isSafe(p: Z.Integer, random: Random): boolean {
  const passes = (n: Z.Integer, rounds: number): boolean =>
    findWitness(n, random, rounds) === undefined;
  return passes(p, 1) && passes(Z.div(p, 2n), DEFAULT_ROUNDS) && passes(p, DEFAULT_ROUNDS);
}

/**
 * A random safe prime of exactly `bits` bits, for 16 or more, modulo which 2 has order (p − 1)/2.
 * `onTest` hears how many candidates have got past the sieve.
 */
export function safePrime(
  bits: number,
  random: Random,
  onTest?: (tested: number) => void,
): Z.Integer {
  const primes = smallPrimes(sieveLimit(2 * bits)).subarray(2);
  // About the distance from one safe prime to the next.
  const size = Math.ceil((bits * bits) / 16);
  const [least, step] = [Z.pow(2n, bits - 1), Z.fromNumber(STEP)];
  let tested = 0;
  return withProgress(() => {
    for (;;) {
      const drawn = Z.add(least, randomBits(bits - 1, random));
      const start = Z.add(Z.sub(drawn, Z.mod(drawn, step)), Z.sub(step, 1n));
      const struck = sieveWindow(start, STEP, size, primes, [0, 1]);
      for (let i = struck.indexOf(0); i >= 0; i = struck.indexOf(0, i + 1)) {
        const p = Z.add(start, Z.fromNumber(STEP * i));
        onTest?.(++tested);
        if (Z.bitLength(p) === bits && isSafe(p, random)) return p;
      }
    }
  });
}
