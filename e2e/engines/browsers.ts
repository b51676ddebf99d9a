import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chromium, expect } from '@playwright/test';

import { chromiumOptions } from '../support/chromium';

/** A browser engine with one window, driven as a WebView's host drives it. */
export interface Browser {
  /** Opens an empty document on an ordinary origin, as `baseUrl` gives. */
  blank(): Promise<void>;
  /** Runs the body of a function in the window. */
  run<T>(body: string): Promise<T>;
  /** The script by which the phone with this engine delivers a message. */
  delivery(frame: string): string;
  close(): Promise<void>;
}

async function serveBlank(): Promise<{ port: number; url: string; close(): void }> {
  const server = createServer((_, response) =>
    response.setHeader('Content-Type', 'text/html').end(),
  );
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  return { port, url: `http://127.0.0.1:${port}/`, close: () => void server.close() };
}

const dispatchOn = (target: string) => (data: string) =>
  `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}));`;

export async function launchChromium(): Promise<
  Browser & { collectGarbage(): Promise<void>; errors: string[] }
> {
  const site = await serveBlank();
  const browser = await chromium.launch({
    ...chromiumOptions,
    args: [...chromiumOptions.args, '--js-flags=--expose-gc'],
  });
  const page = await browser.newPage();
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return {
    errors,
    blank: async () => void (await page.goto(site.url)),
    run: (body) => page.evaluate(`(() => {${body}})()`),
    delivery: dispatchOn('document'),
    async collectGarbage() {
      await page.evaluate('gc()');
      for (const worker of page.workers()) await worker.evaluate('gc()').catch(() => {});
    },
    async close() {
      await browser.close();
      site.close();
    },
  };
}

export async function launchWebKit(): Promise<Browser> {
  const [site, spare] = [await serveBlank(), await serveBlank()];
  spare.close();
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${spare.port}`], {
    detached: true,
    stdio: 'ignore',
  });

  async function call(path: string, body?: object, method = body ? 'POST' : 'GET') {
    const response = await fetch(spare.url + path, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKitWebDriver: ${value.error}: ${value.message}`);
    return value;
  }

  await expect(() => call('status')).toPass({ timeout: 30_000 });
  const session = `session/${(await call('session', { capabilities: {} })).sessionId}`;
  return {
    blank: () => call(`${session}/url`, { url: site.url }),
    run: (script) => call(`${session}/execute/sync`, { script, args: [] }),
    delivery: dispatchOn('window'),
    async close() {
      await call(session, undefined, 'DELETE').finally(() => process.kill(-driver.pid!));
      site.close();
    },
  };
}
