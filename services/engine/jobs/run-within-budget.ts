import type { JobInput, JobOutcome, JobType } from '@/types/jobs';
import { keystrokeMeter } from '@/utils/meter';
import type { Random } from '@/utils/number-theory/random';

import { Interrupted, runJob } from './run-job';
import { ValueCache } from './value-cache';

/** About 10,000 bits, far below Hermes' cap of 65,536. */
const DIGIT_LIMIT = 3000;

const cache = new ValueCache();

/** The job's outcome, or undefined if it is too large or too long for the app's own thread. */
export function runWithinBudget<T extends JobType>(
  type: T,
  input: JobInput<T>,
  random: Random,
): JobOutcome<T> | undefined {
  const meter = keystrokeMeter(() => new Interrupted());
  const setting = { cache, random, meter, partial: () => {}, digitLimit: DIGIT_LIMIT };
  const outcome = runJob(type, input, setting);
  if (outcome.state === 'done') return outcome;
  if (outcome.state !== 'failed') return undefined;
  // These may be limits of this thread alone, so the engine has the last word.
  const { code } = outcome.failure;
  return ['needsWebAssembly', 'tooLarge', 'internal'].includes(code) ? undefined : outcome;
}
