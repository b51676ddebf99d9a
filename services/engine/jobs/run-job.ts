import type { Failure } from '@/types/errors';
import type { JobInput, JobOutcome, JobType } from '@/types/jobs';
import { CalcError, NeedsConfirmation } from '@/utils/errors';
import { withMeter, type Meter } from '@/utils/meter';

import { createContext, type JobBasis } from './context';
import { handlers } from './index';

/** What a meter throws to stop its job. */
export class Interrupted extends Error {}

export interface JobSetting<T extends JobType> extends JobBasis<T> {
  meter: Meter;
}

/** Every engine reports a refused allocation as a RangeError. */
function isOutOfMemory(error: unknown): boolean {
  return (error as Error | undefined)?.name === 'RangeError';
}

/** What to tell the user about something that arithmetic threw. */
export function failureOf(error: unknown): Failure {
  if (error instanceof CalcError) return error.failure;
  return { code: isOutOfMemory(error) ? 'tooLarge' : 'internal' };
}

/** Runs a job's handler to its outcome, on whichever thread calls it. Never throws. */
export function runJob<T extends JobType>(
  type: T,
  input: JobInput<T>,
  setting: JobSetting<T>,
): JobOutcome<T> {
  const startedAt = performance.now();
  try {
    const output = withMeter(setting.meter, () => handlers[type](input, createContext(setting)));
    return { state: 'done', output, ms: performance.now() - startedAt };
  } catch (error) {
    if (error instanceof Interrupted) return { state: 'cancelled' };
    if (error instanceof NeedsConfirmation) {
      return { state: 'needsConfirmation', estimatedDigits: error.estimatedDigits };
    }
    if (isOutOfMemory(error)) setting.cache.clear();
    return { state: 'failed', failure: failureOf(error) };
  }
}
