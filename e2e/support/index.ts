import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { serializeSettings, STORAGE_KEY } from '@/services/settings/schema';
import type { Settings } from '@/types/settings';

export { expect };

interface Fixtures {
  /** Console errors that a test provokes on purpose: `test.use({ expectedErrors: /…/ })`. */
  expectedErrors: RegExp | undefined;
  cleanConsole: void;
}

/** Playwright's `test`, failing on any console error or uncaught exception. */
export const test = base.extend<Fixtures>({
  expectedErrors: [undefined, { option: true }],
  cleanConsole: [
    async ({ context, expectedErrors }, run) => {
      const errors: string[] = [];
      context.on('weberror', (thrown) => errors.push(String(thrown.error())));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await run();
      expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
    },
    { auto: true },
  ],
});

export interface AppOptions extends Partial<Settings> {
  /** 2 is the browser's font size at 200%. */
  textScale?: number;
}

/** Opens a route as if these settings had been saved earlier. */
export async function openApp(page: Page, path = '/', options: AppOptions = {}): Promise<void> {
  const { textScale, ...settings } = options;
  if (textScale) {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }
  if (Object.keys(settings).length > 0) {
    // Any file of the app's origin gives access to its storage before the app starts.
    await page.goto('/metadata.json');
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [STORAGE_KEY, serializeSettings(settings)],
    );
  }
  await page.goto(path);
  await page.getByRole('main').first().waitFor();
}

/** Fails on any serious or critical finding of axe. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(findings).toEqual([]);
}

export function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}
