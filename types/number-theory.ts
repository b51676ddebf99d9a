import type { TypedExpression } from './calculator-jobs';
import type { ShownValue } from './value';

export type NumberTheoryErrorCode = 'factorsOfZero' | 'totientBelowOne' | 'roundsOutOfRange';

export type NumberTheoryAction = 'factorize' | 'totient' | 'millerRabin';

/** A prime's decimal digits, and how often it divides. */
export type Factor = [prime: string, exponent: number];

export interface Factors {
  negative: boolean;
  /** In rising order. */
  factors: Factor[];
  /** Those of the primes that are too long to be written out in a product. */
  longPrimes: ShownValue[];
}

export interface RemainderState {
  /** False while the remainder has not been tested. */
  composite: boolean;
  /** About how long a prime rho has gone far enough to find. */
  soughtDigits?: number;
}

/** The factors times the remainder make |n|. */
export interface FactorsSoFar extends Factors, RemainderState {
  remainder: ShownValue;
}

export type Primality<Value> =
  | { kind: 'belowTwo' }
  /** Proved by trial division. */
  | { kind: 'prime' }
  /** A composite gets this far with probability at most 4^−rounds. */
  | { kind: 'probablePrime'; rounds: number }
  | { kind: 'hasFactor'; factor: Value }
  | { kind: 'hasWitness'; witness: Value };

/** `expression` is n's, in the form that a recipe has. */
export type NumberTheoryResult = { expression: string } & (
  | ({ action: 'factorize' } & Factors)
  | { action: 'totient'; totient: ShownValue }
  | { action: 'millerRabin'; verdict: Primality<ShownValue> }
);

export interface NumberTheoryJobs {
  numberTheory: {
    input: {
      action: NumberTheoryAction;
      n: TypedExpression;
      /** Read for Miller-Rabin only. */
      rounds: TypedExpression;
      /** A larger n ends in `needsConfirmation`. Left out once the user has confirmed. */
      maxDigits?: number;
    };
    partial: FactorsSoFar;
    output: NumberTheoryResult;
  };
}
