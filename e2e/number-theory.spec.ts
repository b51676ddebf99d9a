import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, readClipboard, test } from './support';

async function run(page: Page, action: string, n?: string) {
  await page.getByTestId(`action-${action}`).click();
  if (n !== undefined) await page.getByTestId('number-theory-n').fill(n);
  await page.getByTestId('number-theory-run').click();
}

test('acceptance 4 and 5: factors, totient and Miller-Rabin, each saved once', async ({ page }) => {
  await openApp(page, '/tools');
  await page.getByTestId('tool-numberTheory').click();
  await run(page, 'factorize', '1001');
  await expect(page.getByTestId('factors')).toHaveText('7·11·13');
  await expect(page.getByRole('img', { name: '7 times 11 times 13' })).toBeVisible();
  await expect(page.getByTestId('time-taken')).toBeVisible();
  await expectAccessible(page);
  await run(page, 'totient');
  await expect(page.getByTestId('totient')).toHaveText('720');
  await run(page, 'totient');
  await run(page, 'millerRabin', '561');
  await expect(page.getByTestId('verdict')).toHaveText('Composite');
  await expect(page.getByTestId('number-theory-rounds')).toHaveValue('20');

  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-result')).toHaveText([/^Composite/, '= 720', '7·11·13']);
});

test('a probable prime states its error bound, here in Italian', async ({ page }) => {
  await openApp(page, '/tools/number-theory', { language: 'it' });
  await run(page, 'millerRabin', '2^127-1');
  await expect(page.getByTestId('verdict')).toHaveText('Probabilmente primo');
  await expect(page.getByTestId('error-bound')).toHaveText('4⁻²⁰');
  await page.getByTestId('number-theory-rounds').fill('7');
  await run(page, 'millerRabin');
  await expect(page.getByTestId('error-bound')).toHaveText('4⁻⁷');
  await expectAccessible(page);
  await run(page, 'millerRabin', '-7');
  await expect(page.getByTestId('verdict')).toHaveText('Non primo');
});

test('Cancel leaves the factors so far and the composite remainder, and saves nothing', async ({
  page,
}) => {
  await openApp(page, '/tools/number-theory');
  await run(page, 'factorize', '12*1000003*(2^107-1)*(2^127-1)');
  await expect(page.getByTestId('factors')).toHaveText('2²·3·1,000,003');
  await expect(page.getByTestId('remainder-label')).toHaveText('Composite remainder');
  await expect(page.getByRole('progressbar')).toHaveAccessibleName(/^Trying \d+-digit factors/);
  await page.getByTestId('cancel').click();
  await expect(page.getByTestId('cancelled')).toBeVisible();
  await expect(page.getByTestId('factors')).toHaveText('2²·3·1,000,003');
  await page.getByTestId('remainder-copy').click();
  await expect.poll(() => readClipboard(page)).toBe(String((2n ** 107n - 1n) * (2n ** 127n - 1n)));

  await run(page, 'factorize', '2^67-1');
  await expect(page.getByTestId('factors')).toHaveText('193,707,721·761,838,257,287');
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-expression')).toHaveText(['Prime factors of 2^67-1']);
});

test('huge smooth numbers and long primes fit a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/tools/number-theory', { maxDigits: 100_000 });
  await run(page, 'factorize', '2^1000000');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('factors')).toHaveText('2¹⁰⁰⁰⁰⁰⁰');

  await run(page, 'factorize', '10000!');
  await expect(page.getByRole('table')).toHaveAttribute('aria-rowcount', '1230');
  await page.getByTestId('factors-copy').click();
  await expect.poll(() => readClipboard(page)).toMatch(/^2\^9995\*3\^4996\*.*\*9973$/);

  await run(page, 'factorize', '(10^29+319)^2');
  const prime = page.getByTestId('factors').getByText('319²');
  expect(await prime.evaluate((text) => text.getBoundingClientRect().right)).toBeLessThan(360);
});

test('bad input gets its reason and stays as typed', async ({ page }) => {
  await openApp(page, '/tools/number-theory');
  for (const [action, n, reason] of [
    ['factorize', '0', 'every prime divides it'],
    ['factorize', '2.5', 'whole number'],
    ['totient', '-4', '1 or more'],
    ['millerRabin', '3+*4', 'position 2'],
  ]) {
    await run(page, action, n);
    await expect(page.getByTestId('number-theory-n-error')).toContainText(reason);
    await expect(page.getByTestId('number-theory-n')).toHaveValue(n);
  }
  await page.getByTestId('number-theory-rounds').fill('0');
  await run(page, 'millerRabin', '7');
  await expect(page.getByTestId('number-theory-rounds-error')).toContainText('1 to 1,000');
});
