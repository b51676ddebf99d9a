import type { SequenceName, SequencesJobs } from '@/types/sequences';
import { summarize } from '@/utils/expression';
import { sequenceIndex } from '@/utils/sequences';

import type { Handlers } from './context';
import { readTyped } from './read-value';
import { readSmall } from './small-fields';

const EXPRESSIONS: Record<SequenceName, (n: number) => string> = {
  fibonacci: (n) => `fib(${n})`,
  catalan: (n) => `catalan(${n})`,
  bell: (n) => `bell(${n})`,
  factorial: (n) => `${n}!`,
};

export const sequencesHandlers: Handlers<keyof SequencesJobs> = {
  sequence({ name, index, maxDigits }, context) {
    const n = readSmall(context, 'index', 'indexOutOfRange', (limited) =>
      sequenceIndex(name, limited.integer(index)),
    );
    const term = { ...index, text: EXPRESSIONS[name](n) };
    const { recipe, value } = readTyped(context, term, maxDigits);
    return { recipe, summary: summarize(value, 0) };
  },
};
