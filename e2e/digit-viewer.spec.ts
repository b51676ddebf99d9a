import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, readClipboard, test, type AppOptions } from './support';

async function expand(page: Page, expression: string, options: AppOptions = {}) {
  await openApp(page, '/', { maxDigits: 10_000_000, ...options });
  await page.getByTestId('expression').fill(expression);
  await page.getByTestId('key-equals').click();
  await page.getByTestId('result-expand').click();
}

async function jump(page: Page, position: string) {
  await page.getByTestId('viewer-jump').fill(position);
  await page.getByTestId('viewer-go').click();
}

/** The rows in view: the offset of the first, and all their digits. */
function inView(page: Page) {
  return page.getByTestId('viewer-scroll').evaluate((view) => {
    const { top, bottom } = view.getBoundingClientRect();
    const rows = [...view.querySelectorAll('[data-testid=viewer-row]')].filter((row) => {
      const box = row.getBoundingClientRect();
      return box.bottom > top + 1 && box.top < bottom - 1;
    });
    const read = (row: Element | undefined, id: string) =>
      row?.querySelector(`[data-testid=${id}]`)?.textContent?.replace(/[^0-9A-F]/g, '') ?? '';
    return {
      start: Number(read(rows[0], 'viewer-position')) - 1,
      digits: rows.map((row) => read(row, 'viewer-digits')).join(''),
    };
  });
}

/** Waits for a screenful of digits that includes `offset`, and checks them against `all`. */
async function expectShown(page: Page, all: string, offset: number) {
  await expect(async () => {
    const { start, digits } = await inView(page);
    expect(offset).toBeGreaterThanOrEqual(start);
    expect(offset).toBeLessThan(start + digits.length);
    expect(digits).toBe(all.slice(start, start + digits.length));
  }).toPass({ timeout: 30_000 });
}

test('every base shows the right digits wherever it jumps', async ({ page }) => {
  const value = 3n ** 200_000n;
  await expand(page, '3^200000');
  for (const base of [10, 16, 2, 8]) {
    const all = value.toString(base).toUpperCase();
    await page.getByTestId(`viewer-${base}`).click();
    await expectShown(page, all, 0);
    await jump(page, '54,321');
    await expectShown(page, all, 54_320);
    await expect(page.getByTestId('viewer-mark')).toHaveText(all[54_320]);
    await page.getByTestId('viewer-last').click();
    await expectShown(page, all, all.length - 1);
  }
});

test('33 million bits scroll row by row, and from end to end', async ({ page }) => {
  const all = (7n ** 11_800_000n).toString(2);
  await expand(page, '7^11800000');
  await page.getByTestId('viewer-2').click();
  await jump(page, '20000000');
  await expectShown(page, all, 19_999_999);

  const view = page.getByTestId('viewer-scroll');
  const before = await inView(page);
  const height = (await view.boundingBox())!.height;
  await view.evaluate((element, by) => element.scrollBy(0, by), height * 0.75);
  await expectShown(page, all, before.start + before.digits.length);
  expect(await page.getByTestId('viewer-row').count()).toBeLessThan(60);

  await view.evaluate((element) => (element.scrollTop = element.scrollHeight));
  await expectShown(page, all, all.length - 1);
  await view.evaluate((element) => (element.scrollTop = 0));
  await expectShown(page, all, 0);
});

test('a rotation keeps the same digits in view', async ({ page }) => {
  const all = String(2n ** 100_000n);
  await expand(page, '2^100000');
  await jump(page, '20000');
  await expectShown(page, all, 19_999);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await inView(page)).digits.length).not.toBe(0);
  await page.waitForTimeout(200);
  await expectShown(page, all, 19_999);
});

test('a position outside the number gets its reason', async ({ page }) => {
  await expand(page, '2^100000');
  for (const position of ['0', '30104', '1.5', '']) {
    await jump(page, position);
    await expect(page.getByTestId('viewer-jump-error')).toHaveText(/from 1 to 30,103/);
  }
});

test('copy gives raw digits in the chosen base', async ({ page }) => {
  await expand(page, '-3^50000');
  await page.getByTestId('viewer-16').click();
  await page.getByTestId('viewer-copy').click();
  await expect(page.getByTestId('notification')).toHaveText('Copied');
  expect(await readClipboard(page)).toBe((-(3n ** 50_000n)).toString(16).toUpperCase());
});

test('a result too long for the clipboard is downloaded whole', async ({ page }) => {
  await expand(page, '3^2500000');
  const download = page.waitForEvent('download');
  await page.getByTestId('viewer-copy').click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text === String(3n ** 2_500_000n)).toBe(true);
});

test('a fraction shows all its places and both its terms', async ({ page }) => {
  await expand(page, '2^300/7', { decimalPlaces: 120 });
  await expectShown(page, String((2n ** 301n * 10n ** 120n + 7n) / 14n), 200);
  await page.getByTestId('viewer-numerator').click();
  await expectShown(page, String(2n ** 300n), 90);
});

for (const theme of ['light', 'dark'] as const) {
  test(`the ${theme} viewer passes axe, and Escape closes it`, async ({ page }) => {
    await expand(page, '1000!', { theme });
    await jump(page, '100');
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('digit-viewer')).toBeHidden();
  });
}
