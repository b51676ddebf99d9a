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
  args: ['--disable-background-networking', '--disable-component-update'],
} satisfies LaunchOptions;
