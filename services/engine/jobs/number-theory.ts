import type { TypedExpression } from '@/types/calculator-jobs';
import type { Factor, Factors, NumberTheoryJobs, Primality } from '@/types/number-theory';
import type { Recipe, ShownValue } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { requireInteger } from '@/utils/expression';
import { LONGEST_PRIME, productExpression } from '@/utils/format';
import * as Z from '@/utils/integer';
import { withProgress } from '@/utils/meter';
import {
  factorize,
  MAX_ROUNDS,
  testPrimality,
  totient,
  type PartialFactorization,
  type PrimePower,
} from '@/utils/number-theory';
import * as Q from '@/utils/rational';

import { inField, type Handlers, type JobContext } from './context';
import { readTyped } from './read-value';
import { readSmall } from './small-fields';

type Context = JobContext<'numberTheory'>;

/** A remainder up to this long is its own recipe. */
const LITERAL_DIGITS = 1000;

const show = (context: Context, x: Z.Integer, recipe?: Recipe): ShownValue =>
  context.show(Q.fromInteger(x), 0, recipe);

function written(context: Context, n: Z.Integer, powers: PrimePower[]): Factors {
  const factors = powers.map(({ prime, exponent }): Factor => [Z.toString(prime), exponent]);
  const long = powers.filter((_, at) => factors[at][0].length > LONGEST_PRIME);
  const longPrimes = long.map(({ prime }) => show(context, prime));
  return { negative: Z.sign(n) < 0, factors, longPrimes };
}

function reporter(
  context: Context,
  n: Z.Integer,
  recipe: Recipe,
): (partial: PartialFactorization) => void {
  return ({ factors, remainder, composite }) => {
    const found = written(context, n, factors);
    const expression = `floor(ans/(${productExpression(found)}))`;
    const short =
      Z.log10(remainder) < LITERAL_DIGITS ? undefined : { ...recipe, expression, ans: recipe };
    context.partial({ ...found, remainder: show(context, remainder, short), composite });
  };
}

function readRounds(context: Context, typed: TypedExpression): number {
  return readSmall(context, 'rounds', 'roundsOutOfRange', (limited) => {
    const rounds = Z.toNumber(limited.integer(typed));
    if (rounds < 1 || rounds > MAX_ROUNDS) throw new CalcError('roundsOutOfRange');
    return rounds;
  });
}

function verdictOn(context: Context, n: Z.Integer, rounds: number): Primality<ShownValue> {
  const verdict = testPrimality(n, context.random, rounds);
  if (verdict.kind === 'hasFactor') return { ...verdict, factor: show(context, verdict.factor) };
  if (verdict.kind === 'hasWitness') return { ...verdict, witness: show(context, verdict.witness) };
  return verdict;
}

export const numberTheoryHandlers: Handlers<keyof NumberTheoryJobs> = {
  numberTheory({ action, maxDigits, ...typed }, context) {
    // Reading n is not the job, so it does not fill the progress bar.
    const { recipe, value } = inField('n', () =>
      withProgress(() => readTyped(context, typed.n, maxDigits)),
    );
    const n = inField('n', () => requireInteger(value));
    const { expression } = recipe;
    const onPartial = reporter(context, n, recipe);
    switch (action) {
      case 'factorize':
        if (n === 0n) throw new CalcError('factorsOfZero', { field: 'n' });
        return {
          action,
          expression,
          ...written(context, n, factorize(n, context.random, onPartial)),
        };
      case 'totient': {
        if (Z.sign(n) <= 0) throw new CalcError('totientBelowOne', { field: 'n' });
        const count = totient(n, context.random, onPartial);
        const call = { ...recipe, expression: `totient(${expression})` };
        return { action, expression, totient: show(context, count, call) };
      }
      case 'millerRabin': {
        const rounds = readRounds(context, typed.rounds);
        return { action, expression, verdict: verdictOn(context, n, rounds) };
      }
    }
  },
};
