import type { CollatzJobs } from '@/types/collatz';
import { collatz, type PeakFormula } from '@/utils/collatz';
import * as Z from '@/utils/integer';
import { withProgress } from '@/utils/meter';

import { inField, type Handlers } from './context';
import { readLarge, showDerived } from './large-fields';

const written = ({ triplings, halvings, offset }: PeakFormula): string =>
  `floor(ans*3^${triplings}/2^${halvings})+${Z.toString(offset)}`;

export const collatzHandlers: Handlers<keyof CollatzJobs> = {
  collatz(input, context) {
    const start = readLarge(context, 'start', input.start, input.maxDigits);
    const { peak, peakFormula, ...path } = inField('start', () => collatz(start.n));
    const expression = peakFormula ? withProgress(() => written(peakFormula)) : 'ans';
    return { ...path, peak: showDerived(context, peak, expression, start) };
  },
};
