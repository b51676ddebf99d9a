import * as Z from '@/utils/integer';
import { factorize, type Random } from '@/utils/number-theory';

import { euclidTable, type EuclidRow } from './euclid';
import { randomPrime, type PrimeSearch } from './random-prime';

const STANDARD_EXPONENT = 65537n;
/** Rho finds a prime of this size in a couple of million steps. */
export const BREAKABLE_PRIME_BITS = 42;

export interface RsaKey {
  p: Z.Integer;
  q: Z.Integer;
  n: Z.Integer;
  phi: Z.Integer;
  e: Z.Integer;
  d: Z.Integer;
  /** The table that gave d. */
  euclid: EuclidRow[];
}

export interface GeneratedKey {
  key: RsaKey;
  searches: Record<'p' | 'q', PrimeSearch>;
  /** Pairs of primes thrown away because e divided their φ(n). */
  discardedPairs: number;
}

export const phiOf = (p: Z.Integer, q: Z.Integer): Z.Integer => Z.mul(Z.sub(p, 1n), Z.sub(q, 1n));

/** For distinct primes and an e that `exponentProblem` accepts. */
export function buildKey(p: Z.Integer, q: Z.Integer, e: Z.Integer): RsaKey {
  const phi = phiOf(p, q);
  const euclid = euclidTable(phi, e);
  return { p, q, n: Z.mul(p, q), phi, e, d: Z.mod(euclid[euclid.length - 1].y, phi), euclid };
}

/** A key whose n has exactly `bits` bits, an even number from 48 up. */
export function generateKey(
  bits: number,
  random: Random,
  onSearch?: (prime: 'p' | 'q', search: PrimeSearch) => void,
): GeneratedKey {
  const draw = (name: 'p' | 'q'): ReturnType<typeof randomPrime> =>
    randomPrime(bits / 2, random, (search) => onSearch?.(name, search));
  for (let discardedPairs = 0; ; discardedPairs++) {
    const p = draw('p');
    let q = draw('q');
    while (Z.equals(p.prime, q.prime)) q = draw('q');
    if (Z.gcd(STANDARD_EXPONENT, phiOf(p.prime, q.prime)) === 1n) {
      const key = buildKey(p.prime, q.prime, STANDARD_EXPONENT);
      return { key, searches: { p, q }, discardedPairs };
    }
  }
}

/** Carmichael's λ(n) and the least private exponent, which standards use in place of d. */
export function carmichael({ p, q, d }: RsaKey): { lambda: Z.Integer; dLambda: Z.Integer } {
  const lambda = Z.lcm(Z.sub(p, 1n), Z.sub(q, 1n));
  return { lambda, dLambda: Z.mod(d, lambda) };
}

/** Rebuilds a key from its public half alone; p is the smaller prime. */
export function breakKey(n: Z.Integer, e: Z.Integer, random: Random): RsaKey {
  const [p, q] = factorize(n, random);
  return buildKey(p.prime, q.prime, e);
}
