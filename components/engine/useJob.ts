import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { runInline, startJob, type RunningJob } from '@/services/engine';
import type { Failure } from '@/types/errors';
import type { JobInput, JobOutcome, JobOutput, JobPartial, JobType, Lane } from '@/types/jobs';

export interface JobStatus<T extends JobType> {
  state: 'idle' | 'running' | JobOutcome<T>['state'];
  /** From 0 to 1; undefined until the job reports any. */
  progress?: number;
  /** The latest partial result. It is kept when the job ends, however it ends. */
  partial?: JobPartial<T>;
  output?: JobOutput<T>;
  failure?: Failure;
  estimatedDigits?: number;
  /** The time that the job took, once it has ended. */
  ms?: number;
}

export interface Job<T extends JobType> extends JobStatus<T> {
  /** Supersedes the job that is running, whose promise resolves as cancelled. */
  start(input: JobInput<T>): Promise<JobOutcome<T>>;
  cancel(): void;
  /** Cancels, and goes back to idle. */
  reset(): void;
}

interface Options {
  /** Try the app's own thread first, so that a small job is done in the same frame. */
  inline?: boolean;
  lane?: Lane;
}

/** Runs one job of a type at a time, and cancels it on unmount. The three functions are stable. */
export function useJob<T extends JobType>(type: T, { inline, lane }: Options = {}): Job<T> {
  const [status, setStatus] = useState<JobStatus<T>>({ state: 'idle' });
  const current = useRef<RunningJob<T>>(undefined);

  const cancel = useCallback(() => current.current?.cancel(), []);

  const forget = useCallback(() => {
    cancel();
    current.current = undefined;
  }, [cancel]);

  const reset = useCallback(() => {
    forget();
    setStatus({ state: 'idle' });
  }, [forget]);

  const start = useCallback(
    async (input: JobInput<T>): Promise<JobOutcome<T>> => {
      forget();
      const quick = inline ? runInline(type, input) : undefined;
      setStatus(quick ?? { state: 'running' });
      if (quick) return quick;

      const startedAt = performance.now();
      const job = startJob(type, input, {
        lane,
        onProgress: (progress) => update({ progress }),
        onPartial: (partial) => update({ partial }),
      });
      current.current = job;
      function update(change: Partial<JobStatus<T>>): void {
        if (current.current === job) setStatus((before) => ({ ...before, ...change }));
      }

      const outcome = await job.outcome;
      update({ ms: performance.now() - startedAt, ...outcome });
      return outcome;
    },
    [forget, inline, lane, type],
  );

  useEffect(() => forget, [forget]);

  return useMemo(() => ({ ...status, start, cancel, reset }), [status, start, cancel, reset]);
}
