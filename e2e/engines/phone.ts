import { setTimeout as sleep } from 'node:timers/promises';

import html from '@/build/engine-page';
import { createClient } from '@/services/engine/client';
import { WebViewLink, type Page } from '@/services/engine/transport/webview-link';

import type { Browser } from './browsers';

/** The WebView's bridge, and hooks by which a test sees and breaks the page's workers. */
const bridge = (workerPrelude: string) => `
  const outbox = (window.outbox = []);
  window.ReactNativeWebView = { postMessage: (frame) => outbox.push(frame) };
  window.workers = new Set();
  window.workersStarted = 0;
  window.Worker = class extends Worker {
    constructor(url) { super(url); workers.add(this); workersStarted++; }
    terminate() { super.terminate(); workers.delete(this); }
  };
  window.Blob = class extends Blob {
    constructor([source], options) { super([source && ${JSON.stringify(workerPrelude)} + source], options); }
  };`;

/** Plays `EngineHost`: the app's real client and link in Node, and the real page in a browser. */
export function startPhone(browser: Browser, workerPrelude = '') {
  const link = new WebViewLink();
  const traffic = { sent: 0, received: 0, longestFrame: 0 };
  let scripts: string[] = [];
  let mounted: Page | undefined;
  let running = true;
  let listening = true;

  function count(direction: 'sent' | 'received', frame: string) {
    traffic[direction] += frame.length;
    traffic.longestFrame = Math.max(traffic.longestFrame, frame.length);
  }

  async function mount(page: Page) {
    scripts = [];
    page.attach((frame) => {
      count('sent', frame);
      scripts.push(browser.delivery(frame));
    });
    await browser.blank();
    await browser.run(`${bridge(workerPrelude)}
      document.open(); document.write(${JSON.stringify(html)}); document.close();`);
  }

  async function carryFrames() {
    for (; running; await sleep(2)) {
      const page = link.page();
      if (!page || (!listening && scripts.length === 0)) continue;
      if (page !== mounted) await mount((mounted = page));
      const script = `${scripts.splice(0).join('')} return outbox.splice(0);`;
      for (const frame of await browser.run<string[]>(script)) {
        count('received', frame);
        page.receive(frame);
      }
    }
  }

  const carrying = carryFrames();
  return {
    startJob: createClient(link),
    traffic,
    /** Stops polling the page for a while, since polling alone keeps part of a core busy. */
    async withoutPolling<T>(measure: () => Promise<T>) {
      listening = false;
      return measure().finally(() => (listening = true));
    },
    workersStarted: () => browser.run<number>('return workersStarted'),
    killPage: () => link.page()?.died(),
    /** Ends the nth live worker as a crash would. */
    killWorker: (nth: number) =>
      scripts.push(
        `[...workers][${nth} % workers.size]?.dispatchEvent(new ErrorEvent('error', { cancelable: true }));`,
      ),
    async stop() {
      running = false;
      await carrying;
      link.close();
      await browser.blank();
    },
  };
}

export type Phone = ReturnType<typeof startPhone>;
