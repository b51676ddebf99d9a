import { checkPrimeSync } from 'node:crypto';

import type { Page } from '@playwright/test';

import { calculate } from './calculator-support';
import { expect, expectAccessible, openApp, readClipboard, test } from './support';
import { storedText } from './support/storage';

const TEXTBOOK = { p: '23', g: '5', a: '6', b: '15' };

async function exchange(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) {
    await page.getByTestId(`dh-field-${name}`).fill(text);
  }
  await page.getByTestId('dh-run').click();
}

async function copied(page: Page, name: string) {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await page.getByTestId(`dh-value-${name}-copy`).dispatchEvent('click');
  await expect.poll(() => readClipboard(page)).not.toBe('');
  return readClipboard(page);
}

test('p = 23, g = 5, a = 6 and b = 15 give A = 8, B = 19 and K = 2', async ({ page }) => {
  await openApp(page, '/tools/diffie-hellman');
  await exchange(page, TEXTBOOK);
  const expected = { ...TEXTBOOK, A: '8', B: '19', aliceKey: '2', bobKey: '2' };
  for (const [name, text] of Object.entries(expected)) {
    await expect(page.getByTestId(`dh-value-${name}`)).toHaveText(text);
  }
  await expect(page.getByTestId('dh-step-6').getByRole('math')).toHaveAccessibleName(
    'K equals capital B to the power a modulo p. K equals 19 to the power 6 modulo 23 equals 2',
  );
  await expect(page.getByTestId('dh-agree')).toBeVisible();
  await expectAccessible(page);
});

test('a secret that gives the key away is worked through, with a warning', async ({ page }) => {
  await openApp(page, '/tools/diffie-hellman');
  await exchange(page, { p: '7', g: '3', a: '3', b: '5' });
  await expect(page.getByTestId('dh-value-bobKey')).toHaveText('6');
  await expect(page.getByTestId('dh-weak-A')).toContainText('anyone could tell the key');
  await expect(page.getByTestId('dh-weak-B')).toHaveCount(0);
  await page.getByTestId('dh-field-a').fill('2');
  await expect(page.getByTestId('dh-value-bobKey')).toHaveCount(0);
});

test('a generated p is a safe prime, and no secret reaches storage or a log', async ({ page }) => {
  let seen = '';
  page.on('console', (message) => (seen += message.text()));
  await openApp(page, '/');
  // A saved calculation shows that the search below does reach the history's files.
  await calculate(page, '987654321987+0');
  await expect.poll(() => storedText(page)).toContain('987654321987');
  await page.getByTestId('tab-tools').click();
  await page.getByTestId('tool-diffieHellman').click();

  await page.getByTestId('dh-generate').click();
  await expect(page.getByTestId('dh-field-g')).toHaveValue('2');
  const p = BigInt(await page.getByTestId('dh-field-p').inputValue());
  expect([p.toString(2).length, checkPrimeSync(p), checkPrimeSync(p / 2n)]).toEqual([
    256,
    true,
    true,
  ]);

  await exchange(page, { a: '31415926535897932384' });
  const secrets = [];
  for (const name of ['a', 'b', 'aliceKey', 'bobKey']) secrets.push(await copied(page, name));
  expect(secrets[2]).toBe(secrets[3]);
  await expect(page.getByTestId('dh-value-b-send')).toHaveCount(0);
  seen += await storedText(page);
  for (const secret of secrets) expect(seen).not.toContain(secret.slice(0, 16));
});

test('bad numbers get their reason and stay as typed, here in Italian', async ({ page }) => {
  await openApp(page, '/tools/diffie-hellman', { language: 'it' });
  for (const [name, text, reason] of [
    ['p', '561', 'non è primo'],
    ['p', '9^9^7', '8.192 bit'],
    ['g', '22', 'minore di p − 1'],
    ['a', '1', 'maggiore di 1'],
    ['b', '2,5', 'numero intero'],
  ]) {
    await exchange(page, { ...TEXTBOOK, [name]: text });
    await expect(page.getByTestId(`dh-field-${name}-error`)).toContainText(reason);
    await expect(page.getByTestId(`dh-field-${name}`)).toHaveValue(text);
  }
});
