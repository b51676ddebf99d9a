import workerSource from '@/build/engine-worker';
import type { JobOutcome, JobType } from '@/types/jobs';
import { seededRandom } from '@/utils/number-theory/random.test-support';

import type { AnyJob } from './jobs';
import { runInShell } from './shell';
import { TEXT_DECODER } from './text-decoder';
import { TEXT_ENCODER } from './text-encoder';

const PRELUDES = { jsc: `${TEXT_DECODER}; ${TEXT_ENCODER}`, node: 'var print = console.log' };

/** Runs jobs through the phones' own worker script. Each draws the same random bytes everywhere. */
export function runInWorker<T extends JobType>(
  shell: keyof typeof PRELUDES,
  jobs: AnyJob<T>[],
): JobOutcome<T>[] {
  return runInShell(
    shell,
    [],
    `${PRELUDES[shell]};
    var self = { postMessage: ({ body }) => body.ended && print(JSON.stringify(body.ended.outcome)) };
    var crypto = {};
    ${workerSource};
    ${JSON.stringify(jobs)}.forEach((job, id) => {
      crypto.getRandomValues = (${seededRandom})();
      self.onmessage({ data: { body: { kind: 'run', job: { ...job, id, lane: 'tools' } }, texts: [] } });
    });`,
  );
}
