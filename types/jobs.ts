import type { CalculatorJobs } from './calculator-jobs';
import type { CollatzJobs } from './collatz';
import type { DiffieHellmanJobs } from './diffie-hellman';
import type { ConverterJobs } from './converter';
import type { Failure } from './errors';
import type { FinanceJobs } from './finance';
import type { MatrixJobs } from './matrix';
import type { NumberTheoryJobs } from './number-theory';
import type { RsaJobs } from './rsa';
import type { SequencesJobs } from './sequences';

/** Every job the engine runs, by name. Inputs, partials and outputs are plain JSON. */
export type Jobs = CalculatorJobs &
  CollatzJobs &
  DiffieHellmanJobs &
  ConverterJobs &
  FinanceJobs &
  MatrixJobs &
  NumberTheoryJobs &
  RsaJobs &
  SequencesJobs;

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

/** Jobs in one lane run in order, on a worker of their own; lanes run side by side. */
export type Lane = 'calculator' | 'digits' | 'tools';

export interface JobRequest<T extends JobType = JobType> {
  id: number;
  lane: Lane;
  type: T;
  input: JobInput<T>;
}

/** From the app to the engine. */
export type EngineRequest = { kind: 'start'; job: JobRequest } | { kind: 'cancel'; id: number };

/** From the engine to the app. Every job that was started gets one `outcome`, cancelled or not. */
export type EngineEvent = { id: number } & (
  | { kind: 'progress'; fraction: number }
  | { kind: 'partial'; partial: JobPartial<JobType> }
  | { kind: 'outcome'; outcome: JobOutcome<JobType> }
);
