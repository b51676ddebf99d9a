import type { CalculatorJobs } from './calculator-jobs';
import type { Failure } from './errors';
import type { RsaJobs } from './rsa';

/** Every job the engine runs, by name. Inputs, partials and outputs are plain JSON. */
export type Jobs = CalculatorJobs & RsaJobs;

export type JobType = keyof Jobs;
export type JobInput<T extends JobType> = Jobs[T]['input'];
export type JobPartial<T extends JobType> = Jobs[T]['partial'];
export type JobOutput<T extends JobType> = Jobs[T]['output'];

/** A job sends any number of progress and partial events, then exactly one of these. */
export type JobOutcome<T extends JobType> =
  | { state: 'done'; output: JobOutput<T>; ms: number }
  | { state: 'needsConfirmation'; estimatedDigits: number }
  | { state: 'cancelled' }
  | { state: 'failed'; failure: Failure };
