import { defineConfig } from '@playwright/test';

/** Playwright is only the runner here: each test starts the engine that it needs. */
export default defineConfig({
  testMatch: '*.engine.ts',
  outputDir: '../../test-results/engines',
  timeout: 240_000,
  workers: 1,
  reporter: 'list',
});
