import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, readClipboard, test } from './support';

async function follow(page: Page, start: string) {
  await page.getByTestId('collatz-start').fill(start);
  await page.getByTestId('collatz-run').click();
}

test('27 takes 111 steps and peaks at 9232, and its path plays, pauses and speeds up', async ({
  page,
}) => {
  await openApp(page, '/tools');
  await page.getByTestId('tool-collatz').click();
  await follow(page, '27');
  await expect(page.getByTestId('collatz-steps')).toHaveText('111');
  await expect(page.getByTestId('collatz-peak')).toHaveText('9,232');

  const step = page.getByTestId('collatz-step');
  await expect(step).not.toHaveText('Step 0 of 111');
  await page.getByRole('button', { name: 'Pause' }).click();
  const paused = await step.innerText();
  await expectAccessible(page);
  await page.waitForTimeout(300);
  expect(await step.innerText()).toBe(paused);

  await page.getByTestId('collatz-speed-16').click();
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(step).toHaveText('Step 111 of 111');
  await expect(page.getByTestId('collatz-value')).toHaveText('1');
});

test('a huge start stops at a million steps, with its exact peak', async ({ page }) => {
  await openApp(page, '/tools/collatz');
  await follow(page, '2^100000-1');
  await expect(page.getByTestId('collatz-stopped')).toContainText('1,000,000 steps');
  await expect(page.getByTestId('collatz-log')).toBeVisible();
  await page.getByTestId('collatz-peak-copy').click();
  await expect.poll(() => readClipboard(page)).toBe(String(2n * (3n ** 100_000n - 1n)));
});

test('a start above the maximum digits asks first, and can be cancelled', async ({ page }) => {
  await openApp(page, '/tools/collatz');
  await follow(page, '7^50000000');
  await page.getByTestId('confirm').click();
  await page.getByTestId('job-status').getByTestId('cancel').click();
  await expect(page.getByTestId('cancelled')).toBeVisible();
  await follow(page, '1');
  await expect(page.getByTestId('collatz-steps')).toHaveText('0');
});

test('with reduced motion the whole path is shown at rest, here in Italian', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/tools/collatz', { language: 'it' });
  await follow(page, '837.799');
  expect(await page.getByTestId('collatz-step').textContent()).toBe('Passo 524 di 524');
  await expect(page.getByTestId('collatz-peak')).toHaveText('2.974.984.576');
  await expect(page.getByRole('button', { name: 'Riproduci' })).toBeVisible();
});

test('a bad start gets its reason and stays as typed', async ({ page }) => {
  await openApp(page, '/tools/collatz');
  for (const [start, reason] of [
    ['0', 'must be 1 or more'],
    ['-7', 'must be 1 or more'],
    ['2.5', 'whole number'],
    ['3+*4', 'position 2'],
    ['', 'Enter a number'],
  ]) {
    await follow(page, start);
    await expect(page.getByTestId('collatz-start-error')).toContainText(reason);
    await expect(page.getByTestId('collatz-start')).toHaveValue(start);
  }
});
