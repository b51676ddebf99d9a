import type { Page } from '@playwright/test';

import { expectListed, field } from './calculator-support';
import { expect, expectAccessible, openApp, readClipboard, test } from './support';

async function compute(page: Page, name: string, index: string) {
  await page.getByTestId(`sequence-${name}`).click();
  await page.getByTestId('sequence-index').fill(index);
  await page.getByTestId('sequence-run').click();
}

test('terms are exact, have their digit count and are saved', async ({ page }) => {
  await openApp(page, '/tools');
  await page.getByTestId('tool-sequences').click();
  const result = page.getByTestId('sequence-result');
  await compute(page, 'fibonacci', '100');
  await page.getByTestId('sequence-value-copy').click();
  await expect.poll(() => readClipboard(page)).toBe('354224848179261915075');
  await compute(page, 'catalan', '10');
  await expect(page.getByTestId('sequence-value')).toHaveText('16,796');
  await compute(page, 'bell', '5,000');
  await expect(result).toContainText('12,544');
  await expectAccessible(page);
  await page.getByTestId('tab-history').click();
  await expectListed(page, ['bell(5000)', 'catalan(10)', 'fib(100)']);
});

test('1000000! asks first, and reaches the Calculator as its expression', async ({ page }) => {
  await openApp(page, '/tools/sequences');
  await compute(page, 'factorial', '1000000');
  await expect(page.getByTestId('confirm-dialog')).toContainText('5,565,709');
  await page.getByTestId('confirm-cancel').click();
  await expect(page.getByTestId('sequence-result')).toHaveCount(0);
  await page.getByTestId('sequence-run').click();
  await page.getByTestId('confirm').click();
  await page.getByTestId('sequence-send').click();
  await expect(field(page)).toHaveValue('1000000!');
  await expect(page.getByTestId('result')).toContainText('8,263,931,688');
});

test('a bad index gets its reason and stays as typed, here in Italian', async ({ page }) => {
  await openApp(page, '/tools/sequences', { language: 'it' });
  for (const [name, index, reason] of [
    ['bell', '5.001', 'tra 0 e 5.000'],
    ['fibonacci', '-1', 'tra 0 e 1.000.000'],
    ['factorial', '2,5', 'numero intero'],
    ['catalan', '', 'Inserisci un numero'],
  ]) {
    await compute(page, name, index);
    await expect(page.getByTestId('sequence-index-error')).toContainText(reason);
    await expect(page.getByTestId('sequence-index')).toHaveValue(index);
  }
});
