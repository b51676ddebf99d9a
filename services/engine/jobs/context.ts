import type { TypedExpression } from '@/types/calculator-jobs';
import type { JobInput, JobOutput, JobPartial, JobType } from '@/types/jobs';
import type { Recipe, ShownValue } from '@/types/value';
import { CalcError } from '@/utils/errors';
import {
  amountText,
  requireExact,
  requireInteger,
  summarize,
  type Value,
} from '@/utils/expression';
import type { Integer } from '@/utils/integer';
import * as Q from '@/utils/rational';

import { readTyped, type Reader } from './read-value';

/** What the thread that runs a job gives it. */
export interface JobBasis<T extends JobType> extends Reader {
  /** Reports all that is known so far. A later partial replaces it, so never change it afterwards. */
  partial(partial: JobPartial<T>): void;
}

export interface JobContext<T extends JobType> extends JobBasis<T> {
  /** These read a field's text. A failure carries `field`. */
  read(typed: TypedExpression, field?: string): { recipe: Recipe; value: Value };
  rational(typed: TypedExpression, field?: string): Q.Rational;
  integer(typed: TypedExpression, field?: string): Integer;
  /** Money, with or without a currency sign or code: `$10,000.50`, `10.000,50 €`. */
  amount(typed: TypedExpression, field?: string): Q.Rational;
  /**
   * Makes a result ready for the screen. Its recipe is its own digits, unless a shorter one is
   * given, as it should be for a huge value.
   */
  show(value: Q.Rational, places: number, recipe?: Recipe): ShownValue;
}

/** The handlers of some jobs. Each is synchronous, and fails by throwing a CalcError. */
export type Handlers<Types extends JobType> = {
  [T in Types]: (input: JobInput<T>, context: JobContext<T>) => JobOutput<T>;
};

/** Lays any failure of `read` at a field's door. */
export function inField<T>(field: string | undefined, read: () => T): T {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof CalcError)) throw error;
    throw new CalcError(error.failure.code, { ...error.failure, field });
  }
}

export function createContext<T extends JobType>(basis: JobBasis<T>): JobContext<T> {
  return {
    ...basis,
    read: (typed, field) => inField(field, () => readTyped(basis, typed)),
    rational: (typed, field) => inField(field, () => requireExact(readTyped(basis, typed).value)),
    integer: (typed, field) => inField(field, () => requireInteger(readTyped(basis, typed).value)),
    amount: (typed, field) =>
      inField(field, () => {
        const text = amountText(typed.text, typed.locale);
        return requireExact(readTyped(basis, { ...typed, text }).value);
      }),
    show(value, places, recipe = { expression: Q.toString(value), angle: 'deg' }) {
      basis.cache.set(recipe, value);
      return { recipe, summary: summarize(value, places) };
    },
  };
}
