import type { RemainderState } from '@/types/number-theory';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import { withProgress } from '@/utils/meter';

import { divideOut } from './divide-out';
import { rhoDivisor } from './factor-rho';
import { perfectRoot } from './perfect-power';
import { isProbablePrime } from './primality';
import type { Random } from './random';
import { primesDividing, smallPrimes, TRIAL_DIVISION_LIMIT } from './small-primes';

/** Trial division goes by stages, so that a small or smooth n never pays for the long sieve. */
const TRIAL_STAGES = [1000, 32_000, TRIAL_DIVISION_LIMIT];
/** Up to this many digits, a primality test costs less than the next stage. */
const QUICK_TEST_DIGITS = 40;

/** From this many digits, a tree of long divisions beats one pass over n for each prime. */
const TREE_DIGITS = 20_000;

export interface PrimePower {
  prime: Z.Integer;
  exponent: number;
}

/** The factors times the remainder always make |n|. */
export interface PartialFactorization extends RemainderState {
  factors: PrimePower[];
  remainder: Z.Integer;
}

/** Some prime factor of an n that trial division has left. */
function largePrimeFactor(
  n: Z.Integer,
  random: Random,
  onComposite: (soughtDigits?: number) => void,
): Z.Integer {
  const root = perfectRoot(n);
  if (isProbablePrime(root, random)) return root;
  onComposite();
  const divisor = rhoDivisor(root, onComposite);
  const cofactor = Z.div(root, divisor);
  return largePrimeFactor(
    Z.compare(divisor, cofactor) < 0 ? divisor : cofactor,
    random,
    onComposite,
  );
}

/**
 * The prime factors of |n| in rising order: none for ±1, and `outOfDomain` for 0.
 * `onPartial` hears each advance, so that stopping the work loses nothing.
 */
export function factorize(
  n: Z.Integer,
  random: Random,
  onPartial?: (partial: PartialFactorization) => void,
): PrimePower[] {
  if (n === 0n) throw new CalcError('outOfDomain');
  let factors: PrimePower[] = [];
  let remainder = Z.abs(n);

  function report(state: RemainderState): void {
    if (remainder !== 1n) onPartial?.({ factors, remainder, ...state });
  }

  /** Moves those of `primes` that divide the remainder to the factors. */
  function take(primes: Z.Integer[]): void {
    if (!primes.length) return;
    const { rest, exponents } = divideOut(remainder, primes);
    factors = factors
      .concat(primes.map((prime, i) => ({ prime, exponent: exponents[i] })))
      .filter(({ exponent }) => exponent > 0)
      .sort((a, b) => Z.compare(a.prime, b.prime));
    remainder = rest;
    report({ composite: false });
  }

  return withProgress(() => {
    report({ composite: false });
    let tried = 0;
    for (const limit of TRIAL_STAGES) {
      if (remainder === 1n) break;
      const primes = smallPrimes(limit);
      const fresh = primes.subarray(tried);
      const isLong = tried > 0 && Z.log10(remainder) >= TREE_DIGITS;
      take(isLong ? Array.from(fresh, Z.fromNumber) : primesDividing(remainder, fresh));
      tried = primes.length;
      const worthTesting = Z.log10(remainder) < QUICK_TEST_DIGITS;
      if (worthTesting && isProbablePrime(remainder, random)) take([remainder]);
    }
    const reportComposite = (soughtDigits?: number): void =>
      report({ composite: true, soughtDigits });
    while (remainder !== 1n) take([largePrimeFactor(remainder, random, reportComposite)]);
    return factors;
  });
}

/** Euler's φ(n) for n ≥ 1, else `outOfDomain`. */
export function totient(
  n: Z.Integer,
  random: Random,
  onPartial?: (partial: PartialFactorization) => void,
): Z.Integer {
  if (Z.sign(n) <= 0) throw new CalcError('outOfDomain');
  const primes = factorize(n, random, onPartial).map(({ prime }) => prime);
  return Z.mul(Z.div(n, Z.product(primes)), Z.product(primes.map((prime) => Z.sub(prime, 1n))));
}
