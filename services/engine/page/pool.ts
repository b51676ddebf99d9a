import type { EngineEvent, JobInput, JobOutcome, JobRequest, JobType, Lane } from '@/types/jobs';

import { fingerprint } from '../recipes';
import type { Transport } from '../transport/types';
import { Runner } from './runner';

/** After this long with nothing to do, all workers but the calculator's are ended. */
const RETIRE_AFTER_MS = 60_000;

export interface Pool extends Transport {
  /** Starts the calculator's worker and warms it up, ahead of its first job. */
  open(): void;
}

function holdsValueOf(runner: Runner, job: JobRequest): boolean {
  if (job.type !== 'digits') return false;
  return runner.holds.includes(fingerprint((job.input as JobInput<'digits'>).recipe));
}

/**
 * Runs jobs on one worker per lane, each started when first needed. Digit windows are read where
 * their value is cached; the 'digits' worker computes it again only while that worker is busy.
 */
export function createPool(): Pool {
  const runners = new Map<Lane, Runner>();
  let queue: JobRequest[] = [];
  let listener: ((event: EngineEvent) => void) | undefined;
  let retirement: ReturnType<typeof setTimeout> | undefined;

  const emit = (event: EngineEvent): void => listener?.(event);
  const holders = (job: JobRequest): Runner[] =>
    [...runners.values()].filter((runner) => holdsValueOf(runner, job));

  function endQueued(matches: (job: JobRequest) => boolean, outcome: JobOutcome<JobType>): void {
    const ended = queue.filter(matches);
    queue = queue.filter((job) => !matches(job));
    for (const { id } of ended) emit({ kind: 'outcome', id, outcome });
  }

  function runnerOf(lane: Lane): Runner {
    const runner =
      runners.get(lane) ??
      new Runner({
        emit,
        idle: dispatch,
        gone(started) {
          runners.delete(lane);
          if (!started) {
            endQueued((job) => job.lane === lane, {
              state: 'failed',
              failure: { code: 'tooLarge' },
            });
          }
          dispatch();
        },
      });
    runners.set(lane, runner);
    return runner;
  }

  function runnerFor(job: JobRequest): Runner {
    const holding = holders(job);
    return (
      holding.find((runner) => runner.isIdle) ??
      holding.find((runner) => !runner.job || holdsValueOf(runner, runner.job)) ??
      runnerOf(job.lane)
    );
  }

  /** A value being computed again for its digits is dropped once its holder is free. */
  function takeOverRecomputation(): void {
    const reader = runners.get('digits');
    const job = reader?.job;
    if (!job || reader.isCancelling || holdsValueOf(reader, job)) return;
    const holder = holders(job).find((runner) => runner.isIdle);
    if (!holder) return;
    reader.abandon();
    holder.run(job);
  }

  function retire(): void {
    for (const [lane, runner] of runners) {
      if (lane !== 'calculator' && runner.isIdle) runner.terminate();
    }
  }

  function dispatch(): void {
    takeOverRecomputation();
    queue = queue.filter((job) => {
      const runner = runnerFor(job);
      if (!runner.isIdle) return true;
      runner.run(job);
      return false;
    });
    clearTimeout(retirement);
    retirement = setTimeout(retire, RETIRE_AFTER_MS);
  }

  return {
    open: () => runnerOf('calculator').warmUp(),
    listen: (next) => (listener = next),
    send(request) {
      if (request.kind === 'start') {
        queue.push(request.job);
        return dispatch();
      }
      endQueued((job) => job.id === request.id, { state: 'cancelled' });
      for (const runner of runners.values()) if (runner.job?.id === request.id) runner.cancel();
    },
  };
}
