import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, test } from './support';

async function compute(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByTestId(`finance-field-${name}`).fill(text);
  }
  await page.getByTestId('finance-compute').click();
}

const lastRow = (page: Page) => page.getByRole('row').last().getByRole('cell');

test('acceptance 7: a loan pays 860.66 and ends at 0.00', async ({ page }) => {
  await openApp(page, '/tools');
  await page.getByTestId('tool-finance').click();
  await page.getByTestId('finance-tab-loan').click();
  await compute(page, { principal: '10,000', rate: '6%', months: '12' });
  await expect(page.getByTestId('finance-payment')).toHaveText('860.66');
  await expect(page.getByTestId('finance-payment')).toBeInViewport();
  await expect(page.getByTestId('finance-interest')).toHaveText('327.96');
  await expect(lastRow(page)).toHaveText(['12', '4.28', '856.42', '0.00', '860.70']);
  await expectAccessible(page);

  await page.getByTestId('finance-field-months').fill('24');
  await expect(page.getByTestId('finance-result')).toBeHidden();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('history-entry')).toHaveText([
    /Loan of 10,000.00 at 6% over 12 months.*860.66/,
  ]);
});

test('a century of daily compounding, in Italian', async ({ page }) => {
  await openApp(page, '/tools/finance', { language: 'it' });
  await compute(page, { principal: '10.000,00 €', rate: '5', compounds: '365', years: '100' });
  await expect(page.getByTestId('finance-amount')).toHaveText('1.483.623,46');
  await expect(page.getByRole('table', { name: 'Anno per anno' })).toHaveAttribute(
    'aria-rowcount',
    '101',
  );
  await expectAccessible(page);
});

test('bad input keeps its text and gets its reason beside the field', async ({ page }) => {
  await openApp(page, '/tools/finance');
  await page.getByTestId('finance-tab-loan').click();
  const good = { principal: '$427,500', rate: '3.875', months: '360' };
  for (const [name, text, reason] of [
    ['principal', '0', 'Enter an amount above 0'],
    ['principal', '10.000 €', 'thousands or decimals'],
    ['rate', '101', 'from 0 to 100'],
    ['months', '10^9', 'from 1 to 1,200'],
  ]) {
    await compute(page, { ...good, [name]: text });
    await expect(page.getByTestId(`finance-field-${name}-error`)).toContainText(reason);
    await expect(page.getByTestId(`finance-field-${name}`)).toHaveValue(text);
    await expect(page.getByTestId(`finance-field-${name}`)).toBeFocused();
  }
  await compute(page, good);
  await expect(page.getByTestId('finance-lastPayment')).toHaveText('2,012.53');
});

test('terms keep their values in another language, and the result one line at 200%', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/tools/finance', { textScale: 2 });
  await compute(page, { principal: '$10,000', rate: '3.875%', compounds: '1', years: '1' });
  await page.getByTestId('tab-settings').click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await page.getByTestId('tab-tools').click();
  await expect(page.getByTestId('finance-field-rate')).toHaveValue('3,875%');
  await compute(page, {});
  const amount = page.getByTestId('finance-amount');
  await expect(amount).toHaveText('10.387,50');
  await expect(amount).toHaveCSS('line-height', `${(await amount.boundingBox())!.height}px`);
});
