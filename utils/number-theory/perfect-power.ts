/**
 * Modulo a prime q = 1 + jk, only one non-zero number in k is a k-th power: those x with x^j = 1.
 * So one remainder rules out nearly every degree, and few roots of a long number are taken.
 */
import * as Z from '@/utils/integer';
import { spend } from '@/utils/meter';

import { smallPrimes, TRIAL_DIVISION_LIMIT } from './small-primes';

/** `Z.remainders` takes divisors below this. */
const MODULUS_LIMIT = 2 ** 31;

/** The least odd prime that is 1 mod `degree`, or 1, which rules nothing out, if it is too large. */
function modulusFor(degree: number): number {
  const primes = smallPrimes(TRIAL_DIVISION_LIMIT);
  for (let q = 1 + 2 * degree; q < MODULUS_LIMIT; q += 2 * degree) {
    spend(1000);
    const stop = primes.find((prime) => q % prime === 0 || prime * prime > q) ?? q;
    if (stop * stop > q) return q;
  }
  return 1;
}

/** The least r with r^k = n, for an n with no factor below the trial division limit. */
export function perfectRoot(n: Z.Integer): Z.Integer {
  const degrees = Z.primesUpTo(Math.floor(Z.log10(n) / Math.log10(TRIAL_DIVISION_LIMIT)));
  const moduli = degrees.map(modulusFor);
  const remainders = Z.remainders(n, moduli);
  for (const [at, degree] of degrees.entries()) {
    const [x, j, q] = [remainders[at], (moduli[at] - 1) / degree, moduli[at]].map(Z.fromNumber);
    if (x !== 0n && Z.powMod(x, j, q) !== 1n) continue;
    const root = Z.iroot(n, degree);
    if (Z.equals(Z.pow(root, degree), n)) return perfectRoot(root);
  }
  return n;
}
