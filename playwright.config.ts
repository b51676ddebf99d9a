import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/support/chromium';

const dist = process.env.E2E_DIST ?? 'dist';
const port = Number(process.env.E2E_PORT ?? 8090);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'engines/**',
  forbidOnly: Boolean(process.env.CI),
  // The engine keeps a core busy, and some tests watch the main thread for long tasks.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: chromiumOptions,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx serve -s "${dist}" -l tcp://127.0.0.1:${port} --no-clipboard --no-request-logging`,
    url: baseURL,
    env: { NO_UPDATE_CHECK: '1' },
    reuseExistingServer: !process.env.CI,
  },
});
