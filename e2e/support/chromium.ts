import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  return NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** The system's Chromium, or Playwright's own where there is none. */
export const chromiumOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    // No other host resolves, so nothing that drives the app can reach the real rate service.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
  ],
} satisfies LaunchOptions;
