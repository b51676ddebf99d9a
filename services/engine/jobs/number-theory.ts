import type { TypedExpression } from '@/types/calculator-jobs';
import type { Factor, Factors, NumberTheoryJobs, Primality } from '@/types/number-theory';
import type { Recipe, ShownValue } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { LONGEST_PRIME, productExpression } from '@/utils/format';
import * as Z from '@/utils/integer';
import {
  factorize,
  MAX_ROUNDS,
  testPrimality,
  totient,
  type PartialFactorization,
  type PrimePower,
} from '@/utils/number-theory';
import * as Q from '@/utils/rational';

import type { Handlers, JobContext } from './context';
import { readLarge, showDerived, type LargeField } from './large-fields';
import { readSmall } from './small-fields';

type Context = JobContext<'numberTheory'>;

const show = (context: Context, x: Z.Integer, recipe?: Recipe): ShownValue =>
  context.show(Q.fromInteger(x), 0, recipe);

function written(context: Context, n: Z.Integer, powers: PrimePower[]): Factors {
  const factors = powers.map(({ prime, exponent }): Factor => [Z.toString(prime), exponent]);
  const long = powers.filter((_, at) => factors[at][0].length > LONGEST_PRIME);
  const longPrimes = long.map(({ prime }) => show(context, prime));
  return { negative: Z.sign(n) < 0, factors, longPrimes };
}

function reporter(context: Context, given: LargeField): (partial: PartialFactorization) => void {
  return ({ factors, remainder, ...state }) => {
    const found = written(context, given.n, factors);
    const rest = showDerived(context, remainder, `floor(ans/(${productExpression(found)}))`, given);
    context.partial({ ...found, ...state, remainder: rest });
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
    const given = readLarge(context, 'n', typed.n, maxDigits);
    const { n, recipe } = given;
    const { expression } = recipe;
    const onPartial = reporter(context, given);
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
