import type { CalculatorJobs } from '@/types/calculator-jobs';
import { digitWindow, summarize } from '@/utils/expression';

import type { Handlers } from './context';
import { readRecipe, readTyped } from './read-value';

export const calculatorHandlers: Handlers<keyof CalculatorJobs> = {
  evaluate(input, context) {
    const { recipe, value, reading } = readTyped(context, input, input.maxDigits);
    return { recipe, summary: summarize(value, input.places), reading };
  },
  digits: ({ recipe, part, places, start, count }, context) =>
    digitWindow(readRecipe(context, recipe), part, places, start, count),
};
