import type { TypedExpression } from '@/types/calculator-jobs';
import type { JobType } from '@/types/jobs';
import type { Recipe, ShownValue } from '@/types/value';
import { requireInteger } from '@/utils/expression';
import * as Z from '@/utils/integer';
import { withProgress } from '@/utils/meter';
import * as Q from '@/utils/rational';

import { inField, type JobContext } from './context';
import { readTyped, type Reader } from './read-value';

/** A result up to this long is its own recipe. */
const LITERAL_DIGITS = 1000;

export interface LargeField {
  n: Z.Integer;
  recipe: Recipe;
}

/** Reads a field that takes an integer of any size. That is not the job, so it shows no progress. */
export function readLarge(
  reader: Reader,
  field: string,
  typed: TypedExpression,
  maxDigits?: number,
): LargeField {
  return inField(field, () => {
    const { recipe, value } = withProgress(() => readTyped(reader, typed, maxDigits));
    return { recipe, n: requireInteger(value) };
  });
}

/** Shows x, which `expression` makes from the field's value, called `ans` in it. */
export function showDerived(
  { show }: Pick<JobContext<JobType>, 'show'>,
  x: Z.Integer,
  expression: string,
  { recipe: ans }: LargeField,
): ShownValue {
  const recipe = Z.log10(x) < LITERAL_DIGITS ? undefined : { expression, angle: ans.angle, ans };
  return show(Q.fromInteger(x), 0, recipe);
}
