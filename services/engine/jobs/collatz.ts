import type { CollatzJobs } from '@/types/collatz';
import type { Recipe } from '@/types/value';
import { collatz, type PeakFormula } from '@/utils/collatz';
import { requireInteger } from '@/utils/expression';
import * as Z from '@/utils/integer';
import * as Q from '@/utils/rational';

import { inField, type Handlers } from './context';
import { readTyped } from './read-value';

/** A peak up to this long is its own recipe. */
const LITERAL_DIGITS = 1000;

function recipeOf(start: Recipe, formula?: PeakFormula): Recipe {
  if (!formula) return start;
  const { triplings, halvings, offset } = formula;
  const expression = `floor(ans*3^${triplings}/2^${halvings})+${Z.toString(offset)}`;
  return { expression, angle: start.angle, ans: start };
}

export const collatzHandlers: Handlers<keyof CollatzJobs> = {
  collatz: ({ start, maxDigits }, context) =>
    inField('start', () => {
      const { recipe, value } = readTyped(context, start, maxDigits);
      const { peak, peakFormula, ...path } = collatz(requireInteger(value));
      const short = Z.log10(peak) < LITERAL_DIGITS ? undefined : recipeOf(recipe, peakFormula);
      return { ...path, peak: context.show(Q.fromInteger(peak), 0, short) };
    }),
};
