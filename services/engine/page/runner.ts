import workerSource from '@/build/engine-worker';
import type { EngineEvent, JobOutcome, JobRequest, JobType } from '@/types/jobs';

import { createPacker, createUnpacker, type Packed } from '../long-texts';
import type { CancelUrls, FromWorker, ToWorker } from '../worker/protocol';

/** A worker that has not stopped this long after a Cancel is terminated. */
const CANCEL_GRACE_MS = 500;

const scriptUrl = (source: string): string =>
  URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));

let sharedUrls: { worker: string; control: string } | undefined;

interface RunnerOwner {
  emit(event: EngineEvent): void;
  idle(): void;
  /** The worker is gone; `started` is false if it never ran. */
  gone(started: boolean): void;
}

/** One worker, from its start to its end, and the job that it is running. */
export class Runner {
  job?: JobRequest;
  /** Fingerprints of the values in the worker's cache. */
  holds: string[] = [];
  isIdle = false;

  private started = false;
  private readonly worker: Worker;
  private readonly pack = createPacker<ToWorker>();
  private cancelUrls?: CancelUrls;
  /** Set from a Cancel until the worker is idle again. */
  private grace?: ReturnType<typeof setTimeout>;

  constructor(private readonly owner: RunnerOwner) {
    sharedUrls ??= { worker: scriptUrl(workerSource), control: scriptUrl('') };
    this.cancelUrls = { live: scriptUrl(''), control: sharedUrls.control };
    const unpack = createUnpacker<FromWorker>();
    this.worker = new Worker(sharedUrls.worker);
    this.worker.onmessage = ({ data }: MessageEvent<Packed<FromWorker>>) =>
      this.receive(unpack(data));
    this.worker.onerror = (event) => {
      event.preventDefault();
      this.terminate({ state: 'failed', failure: { code: 'tooLarge' } });
    };
  }

  get isCancelling(): boolean {
    return this.grace !== undefined;
  }

  warmUp(): void {
    this.worker.postMessage(this.pack({ kind: 'warmUp' }));
  }

  run(job: JobRequest): void {
    this.job = job;
    this.isIdle = false;
    this.worker.postMessage(this.pack({ kind: 'run', job, cancelUrls: this.cancelUrls }));
  }

  cancel(): void {
    if (this.isCancelling) return;
    this.revoke();
    this.grace = setTimeout(() => this.terminate(), CANCEL_GRACE_MS);
  }

  /** Stops the job without a word to the app, so that another worker can take it. */
  abandon(): void {
    this.job = undefined;
    this.cancel();
  }

  terminate(outcome: JobOutcome<JobType> = { state: 'cancelled' }): void {
    clearTimeout(this.grace);
    this.revoke();
    this.worker.onmessage = this.worker.onerror = null;
    this.worker.terminate();
    if (this.job) this.owner.emit({ kind: 'outcome', id: this.job.id, outcome });
    this.owner.gone(this.started);
  }

  private revoke(): void {
    if (this.cancelUrls) URL.revokeObjectURL(this.cancelUrls.live);
  }

  private receive(message: FromWorker): void {
    if (message.kind !== 'idle') return this.relay(message);
    this.started = true;
    this.holds = message.holds;
    if (message.ended) this.relay(message.ended);
    this.becomeIdle();
  }

  private relay(event: EngineEvent): void {
    if (event.id !== this.job?.id) return;
    if (event.kind === 'outcome') {
      if (event.outcome.state === 'cancelled' && !this.isCancelling) {
        // Nobody cancelled, so polling is unreliable here: run the job again without it.
        this.revoke();
        this.cancelUrls = undefined;
        return;
      }
      this.job = undefined;
    }
    this.owner.emit(event);
  }

  private becomeIdle(): void {
    if (this.job) return this.run(this.job);
    if (this.isCancelling && this.cancelUrls) this.cancelUrls.live = scriptUrl('');
    clearTimeout(this.grace);
    this.grace = undefined;
    this.isIdle = true;
    this.owner.idle();
  }
}
