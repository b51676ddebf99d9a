import { secureRandom } from '@/services/device/random';
import type { JobInput, JobOutcome, JobType } from '@/types/jobs';

import { runWithinBudget } from './jobs/run-within-budget';

/**
 * Runs a small job on the app's own thread, at once. Returns undefined when the job proves too
 * large or too long for that; start it with `startJob` then. Partials are not reported.
 */
export function runInline<T extends JobType>(
  type: T,
  input: JobInput<T>,
): JobOutcome<T> | undefined {
  return runWithinBudget(type, input, secureRandom);
}
