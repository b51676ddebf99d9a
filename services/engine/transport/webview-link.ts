import type { EngineErrorCode } from '@/types/errors';
import type { EngineEvent, EngineRequest, JobOutcome, JobRequest, JobType } from '@/types/jobs';

import { createFrameReader, createFrameWriter, type FromPage, type ToPage } from './frames';
import type { Transport } from './types';

const LOAD_TIMEOUT_MS = 20_000;
const PING_TIMEOUT_MS = 4_000;

/** One life of the WebView's page. The host mounts a WebView for it and reports what happens. */
export interface Page {
  readonly key: number;
  /** Gives the page the WebView's `postMessage`. */
  attach(post: (frame: string) => void): void;
  receive(frame: string): void;
  died(): void;
}

interface LivePage extends Page {
  write(message: ToPage): void;
  /** It has answered at least once. */
  loaded: boolean;
}

/**
 * The phones' transport. Jobs wait until the page is ready. A dead page is replaced only when a
 * job needs one, and takes its jobs with it, so a page that keeps dying is not remounted for ever.
 */
export class WebViewLink implements Transport {
  private listener?: (event: EngineEvent) => void;
  private readonly watchers = new Set<() => void>();
  private current?: LivePage;
  private pagesOpened = 0;
  private ready = false;
  private deadline?: ReturnType<typeof setTimeout>;
  private readonly waiting = new Map<number, JobRequest>();
  private readonly sent = new Set<number>();

  /** The page that should be mounted now, if any. */
  readonly page = (): Page | undefined => this.current;

  readonly watchPage = (watcher: () => void): (() => void) => {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  };

  listen(listener: (event: EngineEvent) => void): void {
    this.listener = listener;
  }

  send(request: EngineRequest): void {
    if (request.kind === 'start') {
      this.waiting.set(request.job.id, request.job);
      this.open();
      this.flush();
    } else if (this.waiting.has(request.id)) this.end(request.id, { state: 'cancelled' });
    else if (this.sent.has(request.id)) this.current?.write(request);
  }

  /** Asks for a page ahead of the first job. */
  open(): void {
    if (this.current) return;
    let post: ((frame: string) => void) | undefined;
    const page: LivePage = {
      key: ++this.pagesOpened,
      loaded: false,
      attach: (next) => (post = next),
      write: createFrameWriter((frame) => post?.(frame)),
      receive: createFrameReader<FromPage>((message) => {
        if (this.current === page) this.receive(page, message);
      }),
      died: () => {
        if (this.current === page) this.close();
      },
    };
    this.awaitReady(LOAD_TIMEOUT_MS);
    this.show(page);
  }

  /** The system freezes or kills the page in the background, not always with notice. */
  suspend(): void {
    clearTimeout(this.deadline);
  }

  /** Back in the foreground: new jobs wait until the page has shown that it is alive. */
  resume(): void {
    if (!this.current) return this.open();
    this.awaitReady(this.current.loaded ? PING_TIMEOUT_MS : LOAD_TIMEOUT_MS);
    this.current.write({ kind: 'ping' });
  }

  /** Gives up the page. Jobs that it never received get a new one, unless it never loaded. */
  close(): void {
    const loaded = this.current?.loaded;
    clearTimeout(this.deadline);
    this.ready = false;
    this.show(undefined);
    this.fail([...this.sent], 'tooLarge');
    if (!loaded) this.fail([...this.waiting.keys()], 'internal');
    if (this.waiting.size > 0) this.open();
  }

  private show(page: LivePage | undefined): void {
    this.current = page;
    this.watchers.forEach((watcher) => watcher());
  }

  private awaitReady(timeoutMs: number): void {
    this.ready = false;
    clearTimeout(this.deadline);
    this.deadline = setTimeout(() => this.close(), timeoutMs);
  }

  private receive(page: LivePage, message: FromPage): void {
    if (message.kind === 'ready') {
      clearTimeout(this.deadline);
      page.loaded = this.ready = true;
      this.flush();
    } else if (message.kind === 'outcome') this.end(message.id, message.outcome);
    else this.listener?.(message);
  }

  private flush(): void {
    if (!this.ready) return;
    for (const [id, job] of this.waiting) {
      this.waiting.delete(id);
      this.sent.add(id);
      this.current?.write({ kind: 'start', job });
    }
  }

  private fail(ids: number[], code: EngineErrorCode): void {
    for (const id of ids) this.end(id, { state: 'failed', failure: { code } });
  }

  private end(id: number, outcome: JobOutcome<JobType>): void {
    this.waiting.delete(id);
    this.sent.delete(id);
    this.listener?.({ kind: 'outcome', id, outcome });
  }
}
