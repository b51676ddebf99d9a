import * as Z from '@/utils/integer';
import { mulModCost } from '@/utils/integer/power-mod';
import { spend } from '@/utils/meter';

export const TRIAL_DIVISION_LIMIT = 1_000_000;

const sieved = new Map<number, Uint32Array>();

/** The primes up to `limit`, kept for the next caller: use few distinct limits. */
export function smallPrimes(limit: number): Uint32Array {
  const primes = sieved.get(limit) ?? Z.primesUpTo(limit);
  sieved.set(limit, primes);
  return primes;
}

/** Those of `primes` that divide n. */
export function primesDividing(n: Z.Integer, primes: Uint32Array): Z.Integer[] {
  spend(primes.length * mulModCost(n));
  const remainders = Z.remainders(n, primes);
  const found: Z.Integer[] = [];
  for (let at = remainders.indexOf(0); at >= 0; at = remainders.indexOf(0, at + 1)) {
    found.push(Z.fromNumber(primes[at]));
  }
  return found;
}
