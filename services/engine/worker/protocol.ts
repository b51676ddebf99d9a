import type { EngineEvent, JobRequest } from '@/types/jobs';

/** Two blob URLs. Revoking `live` cancels the job; `control` is never revoked. */
export interface CancelUrls {
  live: string;
  control: string;
}

export type ToWorker =
  | { kind: 'run'; job: JobRequest; cancelUrls?: CancelUrls }
  /** Gets no answer. */
  | { kind: 'warmUp' };

export type FromWorker =
  | EngineEvent
  /**
   * Sent at start and after each job, with the fingerprints of the values in its cache. The job's
   * outcome comes with it, or the app would ask for digits that no worker is yet known to hold.
   */
  | { kind: 'idle'; holds: string[]; ended?: EngineEvent };
