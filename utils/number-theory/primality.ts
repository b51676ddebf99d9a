/**
 * Miller-Rabin (Rabin, 1980). Write n − 1 = d·2^s with d odd. For a prime n and any base a, the
 * sequence a^d, a^2d, …, a^((n−1)/2) starts at 1 or passes through −1. A base for which it does
 * neither is a witness that n is composite, and at least three bases in four are witnesses.
 * The bases are random, so no composite can be built to pass.
 */
import type { Primality } from '@/types/number-theory';
import * as Z from '@/utils/integer';
import { mulModCost } from '@/utils/integer/power-mod';
import { spend, stage, withProgress } from '@/utils/meter';

import { randomBetween, type Random } from './random';
import { primesDividing, smallPrimes } from './small-primes';

export const DEFAULT_ROUNDS = 20;
export const MAX_ROUNDS = 1000;
const QUICK_TRIAL_LIMIT = 1000;
/** Trial division alone settles every n below this. */
export const PROVED_BELOW = QUICK_TRIAL_LIMIT ** 2;

/** For odd n ≥ 5: a base that proves n composite, or nothing when n passes every round. */
export function findWitness(n: Z.Integer, random: Random, rounds: number): Z.Integer | undefined {
  const minusOne = Z.sub(n, 1n);
  const twos = withProgress(() => Z.trailingZeroBits(minusOne));
  const odd = withProgress(() => Z.shiftBinary(minusOne, -twos));
  const cost = mulModCost(n);
  /** The power's share of a round: n = 2^s + 1 takes squarings alone. */
  const share = Z.log10(odd) / Z.log10(n);

  const reachesMinusOne = (x: Z.Integer): boolean =>
    withProgress((report) => {
      for (let i = 1; i < twos && x !== 1n && !Z.equals(x, minusOne); i++) {
        spend(cost);
        report(i / twos);
        x = Z.mod(Z.mul(x, x), n);
      }
      return Z.equals(x, minusOne);
    });

  function passes(base: Z.Integer): boolean {
    const x = stage(0, share, () => Z.powMod(base, odd, n));
    return x === 1n || stage(share, 1, () => reachesMinusOne(x));
  }

  for (let round = 0; round < rounds; round++) {
    const base = withProgress(() => randomBetween(2n, Z.sub(n, 2n), random));
    if (!stage(round / rounds, (round + 1) / rounds, () => passes(base))) return base;
  }
  return undefined;
}

export function testPrimality(
  n: Z.Integer,
  random: Random,
  rounds = DEFAULT_ROUNDS,
): Primality<Z.Integer> {
  if (Z.compare(n, 2n) < 0) return { kind: 'belowTwo' };
  const [factor] = primesDividing(n, smallPrimes(QUICK_TRIAL_LIMIT));
  if (factor !== undefined && !Z.equals(factor, n)) return { kind: 'hasFactor', factor };
  if (Z.toNumber(n) < PROVED_BELOW) return { kind: 'prime' };
  const witness = findWitness(n, random, rounds);
  return witness === undefined
    ? { kind: 'probablePrime', rounds }
    : { kind: 'hasWitness', witness };
}

export function isProbablePrime(n: Z.Integer, random: Random, rounds?: number): boolean {
  const { kind } = testPrimality(n, random, rounds);
  return kind === 'prime' || kind === 'probablePrime';
}
