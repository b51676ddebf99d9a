import type { TypedExpression } from '@/types/calculator-jobs';
import type { JobInput, JobOutcome, JobType } from '@/types/jobs';
import type { Locale, ShownValue } from '@/types/value';
import { rawText } from '@/utils/expression';
import type { Meter } from '@/utils/meter';
import { seededRandom } from '@/utils/number-theory/random.test-support';

import type { JobBasis } from './context';
import { readRecipe, type Reader } from './read-value';
import { runJob } from './run-job';
import { ValueCache } from './value-cache';

const ignore = (): void => {};
const random = seededRandom();
const freshReader = (): Reader => ({ cache: new ValueCache(), random });

export const typed = (text: string, locale: Locale = 'en'): TypedExpression => ({
  text,
  locale,
  angle: 'deg',
});

/** Runs a job's handler with an empty cache. */
export function runFresh<T extends JobType>(
  type: T,
  input: JobInput<T>,
  {
    partial = ignore,
    spend = ignore,
    progress = ignore,
  }: Partial<Meter & Pick<JobBasis<T>, 'partial'>> = {},
): JobOutcome<T> {
  return runJob(type, input, { ...freshReader(), partial, meter: { spend, progress } });
}

/** A value's digits, as an engine that never held it makes them from its recipe. */
export const remade = ({ recipe }: ShownValue): string =>
  rawText(readRecipe(freshReader(), recipe), 10, 0);
