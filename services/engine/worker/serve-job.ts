import type { EngineEvent, JobPartial, JobRequest, JobType } from '@/types/jobs';

import { Interrupted, runJob, type JobSetting } from '../jobs/run-job';

/** About half a millisecond of work on a desktop. */
const UNITS_PER_CLOCK_READ = 500_000;
/** How often a running job reports. */
const TICK_MS = 50;
/** Looking for a Cancel waits on another process for milliseconds, so it is done less often. */
const TICKS_PER_POLL = 3;

interface Surroundings extends Pick<JobSetting<JobType>, 'cache' | 'random'> {
  post(event: EngineEvent): void;
  isCancelled(): boolean;
}

/** Runs a job to its outcome. Each tick sends only the latest progress and partial. */
export function serveJob({ id, type, input }: JobRequest, around: Surroundings): void {
  const { cache, random, post, isCancelled } = around;
  let unitsLeft = UNITS_PER_CLOCK_READ;
  let nextTick = performance.now() + TICK_MS;
  let ticks = 0;
  let fraction: number | undefined;
  let unsent: { partial: JobPartial<JobType> } | undefined;

  function sendPartial(): void {
    if (unsent) post({ kind: 'partial', id, ...unsent });
    unsent = undefined;
  }

  function tickIfDue(): void {
    unitsLeft = UNITS_PER_CLOCK_READ;
    if (performance.now() < nextTick) return;
    sendPartial();
    if (fraction !== undefined) post({ kind: 'progress', id, fraction });
    fraction = undefined;
    if (++ticks % TICKS_PER_POLL === 0 && isCancelled()) throw new Interrupted();
    nextTick = performance.now() + TICK_MS;
  }

  const outcome = runJob(type, input, {
    cache,
    random,
    partial: (partial) => (unsent = { partial }),
    meter: {
      spend(units) {
        unitsLeft -= units;
        // Written so that a NaN cannot silence the meter.
        if (!(unitsLeft > 0)) tickIfDue();
      },
      progress: (next) => (fraction = next),
    },
  });
  sendPartial();
  post({ kind: 'outcome', id, outcome });
}
