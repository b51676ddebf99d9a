import type { EngineEvent, JobInput, JobOutcome, JobPartial, JobType, Lane } from '@/types/jobs';

import type { Transport } from './transport/types';

export interface JobOptions<T extends JobType> {
  /** By default `evaluate` runs in 'calculator', `digits` in 'digits' and the rest in 'tools'. */
  lane?: Lane;
  onProgress?(fraction: number): void;
  /** A partial that was on its way at Cancel still arrives, just after the outcome. */
  onPartial?(partial: JobPartial<T>): void;
}

export interface RunningJob<T extends JobType> {
  /** Never rejects. */
  outcome: Promise<JobOutcome<T>>;
  /** Settles the outcome at once; does nothing to a job that has ended. */
  cancel(): void;
}

export type StartJob = <T extends JobType>(
  type: T,
  input: JobInput<T>,
  options?: JobOptions<T>,
) => RunningJob<T>;

interface OpenJob {
  options: JobOptions<JobType>;
  settle(outcome: JobOutcome<JobType>): void;
  cancelled: boolean;
}

const LANES: Partial<Record<JobType, Lane>> = { evaluate: 'calculator', digits: 'digits' };

/** The app's end of the protocol: numbers jobs and hands each its own events. */
export function createClient(transport: Transport): StartJob {
  const jobs = new Map<number, OpenJob>();
  let lastId = 0;

  transport.listen((event: EngineEvent) => {
    const job = jobs.get(event.id);
    if (event.kind === 'outcome') {
      jobs.delete(event.id);
      job?.settle(event.outcome);
    } else if (event.kind === 'partial') job?.options.onPartial?.(event.partial);
    else if (job && !job.cancelled) job.options.onProgress?.(event.fraction);
  });

  return <T extends JobType>(type: T, input: JobInput<T>, options: JobOptions<T> = {}) => {
    const id = ++lastId;
    const outcome = new Promise<JobOutcome<T>>((settle) => {
      jobs.set(id, { options, settle, cancelled: false } as OpenJob);
    });
    const lane = options.lane ?? LANES[type] ?? 'tools';
    transport.send({ kind: 'start', job: { id, lane, type, input } });

    function cancel(): void {
      const job = jobs.get(id);
      if (!job || job.cancelled) return;
      job.cancelled = true;
      job.settle({ state: 'cancelled' });
      transport.send({ kind: 'cancel', id });
    }
    return { outcome, cancel };
  };
}
