import type { EngineEvent, JobRequest } from '@/types/jobs';

import { secureRandom } from '@/services/device/random';
import { ValueCache } from '../jobs/value-cache';
import { serveJob } from '../worker/serve-job';
import type { Transport } from './types';

const cache = new ValueCache();
const queue = new Map<number, JobRequest>();
let listener: ((event: EngineEvent) => void) | undefined;
let paused = false;

const throughJson = <T>(message: T): T => JSON.parse(JSON.stringify(message));
const post = (event: EngineEvent): void => listener?.(throughJson(event));

function runQueue(): void {
  for (const [id, job] of queue) {
    if (paused) return;
    queue.delete(id);
    serveJob(job, { cache, post, random: secureRandom, isCancelled: () => false });
  }
}

/** For Jest: the real handlers, run on the test's own thread a moment after they are started. */
export const transport: Transport = {
  listen: (next) => (listener = next),
  send(request) {
    if (request.kind === 'start') {
      queue.set(request.job.id, throughJson(request.job));
      setTimeout(runQueue);
    } else if (queue.delete(request.id)) {
      post({ kind: 'outcome', id: request.id, outcome: { state: 'cancelled' } });
    }
  },
};

/** Keeps jobs running until the returned function is called, so that a test can see or cancel them. */
export function pauseEngine(): () => void {
  paused = true;
  return () => {
    paused = false;
    runQueue();
  };
}
