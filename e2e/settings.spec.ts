import type { Page } from '@playwright/test';

import { calculate, expectListed, expectShown } from './calculator-support';
import { downloaded, openHistory } from './history-support';
import { expect, expectAccessible, openApp, test } from './support';

async function press(page: Page, ...testIDs: string[]): Promise<void> {
  for (const testID of testIDs) await page.getByTestId(testID).click();
}

test('theme, accent and language apply at once and outlive a reload', async ({ page }) => {
  await openApp(page, '/settings');
  await expectAccessible(page);
  await press(page, 'theme-dark', 'accent-teal');
  await expect(page.getByTestId('accent-hex')).toHaveValue('#22C3C3');
  await page.getByTestId('accent-hex').fill(' 12ab9f');
  await press(page, 'language-it');
  async function expectApplied(): Promise<void> {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Impostazioni');
    await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(10, 33, 64)');
    await expect(page.getByTestId('theme-dark')).toHaveCSS('background-color', 'rgb(18, 171, 159)');
  }
  await expectApplied();
  await page.reload();
  await expectApplied();
  await expectAccessible(page);
});

test('the Calculator follows the settings for numbers', async ({ page }) => {
  await openApp(page, '/settings');
  await press(page, 'groupDigits', 'angleUnit-rad');
  await page.getByTestId('decimalPlaces').fill('3');
  await page.getByTestId('maxDigits').fill('10,000');
  await press(page, 'tab-calculator');
  await calculate(page, '1234567');
  await expectShown(page, 'Result', '1234567');
  await calculate(page, 'sin(90)');
  await expect(page.getByTestId('result')).toHaveText(/0\.894$/);
  await calculate(page, '2^100000');
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

test('a typed value that is refused changes nothing', async ({ page }) => {
  await openApp(page, '/settings', { decimalPlaces: 12 });
  await page.getByTestId('decimalPlaces').clear();
  await page.getByTestId('decimalPlaces').pressSequentially('501');
  await expect(page.getByTestId('decimalPlaces-error')).toContainText('still 12');
  await page.getByTestId('accent-hex').fill('#12345');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('accent-hex-error')).toBeVisible();
  await press(page, 'accent-red');
  await expect(page.getByTestId('accent-hex-error')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('decimalPlaces')).toHaveValue('12');
});

test('clearing history asks first', async ({ page }) => {
  await openHistory(page, ['1', '2']);
  await press(page, 'tab-settings', 'clear-history', 'confirm-cancel', 'tab-history');
  await expectListed(page, ['2', '1']);
  await press(page, 'tab-settings', 'clear-history', 'confirm', 'tab-history');
  await expect(page.getByTestId('history-empty')).toBeVisible();
});

test.describe('crash reporting', () => {
  const SECRET = '31415926535';
  test.use({ expectedErrors: new RegExp(SECRET) });

  const throwUncaught = (page: Page) =>
    Promise.all([
      page.waitForEvent('pageerror'),
      page.evaluate((text) => void setTimeout(() => BigInt(`${text}+1`)), SECRET),
    ]);

  test('keeps an uncaught error only while it is on', async ({ page }) => {
    await openApp(page, '/settings');
    await throwUncaught(page);
    await press(page, 'crashReportingOptIn');
    await expect(page.getByTestId('last-crash')).toHaveText('No crash has been recorded.');

    await throwUncaught(page);
    await page.reload();
    const text = await downloaded(page, 'share-crash');
    expect(JSON.parse(text)).toMatchObject({ source: 'uncaught', error: 'SyntaxError' });
    expect(text).not.toContain(SECRET);

    await press(page, 'crashReportingOptIn');
    await expect(page.getByTestId('share-crash')).toHaveCount(0);
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['settings']);
  });

  test('a screen that fails offers its report, and recovers', async ({ page }) => {
    await openApp(page, '/', { crashReportingOptIn: true });
    await calculate(page, SECRET);
    const repair = await page.evaluateHandle((text) => {
      const { DateTimeFormat } = Intl;
      Intl.DateTimeFormat = function () {
        throw new RangeError(text);
      } as never;
      return () => (Intl.DateTimeFormat = DateTimeFormat);
    }, SECRET);
    await press(page, 'tab-history');
    await expect(page.getByText('Something went wrong')).toBeVisible();
    const text = await downloaded(page, 'share-crash');
    expect(JSON.parse(text)).toMatchObject({
      source: 'render',
      error: 'RangeError',
      frames: expect.arrayContaining([expect.stringMatching(/\(entry-\w+\.js:\d+:\d+\)$/)]),
    });
    expect(text).not.toContain(SECRET);

    await repair.evaluate((run) => void run());
    await page.getByRole('button', { name: 'Try again' }).click();
    await press(page, 'tab-history');
    await expectListed(page, [SECRET]);
  });
});
