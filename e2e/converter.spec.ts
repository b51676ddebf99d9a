import type { Page } from '@playwright/test';

import config from '../app.config';
import { expect, expectAccessible, openApp, test } from './support';

const RATES_URL: string = config.extra?.ratesUrl;
const REPLY = { amount: 1, base: 'EUR', date: '2025-01-15', rates: { USD: 1.0312, IDR: 16829.5 } };

/** Answers in the rate service's place. */
async function mockRates(page: Page) {
  const service = { online: true, requests: 0 };
  await page.route(RATES_URL, (route) => {
    service.requests++;
    return service.online ? route.fulfill({ json: REPLY }) : route.abort('internetdisconnected');
  });
  return service;
}

async function choose(page: Page, picker: string, option: string) {
  await page.getByTestId(`converter-${picker}`).click();
  await page.getByTestId(`option-${option}`).click();
}

// West of Greenwich, where a date read as a moment falls on the day before.
test.use({ expectedErrors: /ERR_INTERNET_DISCONNECTED/, timezoneId: 'America/Los_Angeles' });

test('units convert while typing, and only the button saves', async ({ page }) => {
  const service = await mockRates(page);
  await openApp(page, '/tools');
  await page.getByTestId('tool-converter').click();
  const result = page.getByTestId('converter-result');
  await expect(result).toHaveText('= 2.54');
  await page.getByTestId('converter-value').fill('1,000');
  await expect(result).toHaveText('= 2,540');
  await page.getByTestId('converter-swap').click();
  await expect(result).toHaveText('≈ 393.700787402');
  await choose(page, 'to', 'lightYear');
  await expect(result).toHaveText('≈ 1.05700083402e−15');
  await expectAccessible(page);

  await page.getByTestId('converter-save').click();
  await expect(page.getByTestId('converter-save')).toBeDisabled();
  await page.getByTestId('tab-history').click();
  await expect(page.getByText(/ cm → /)).toHaveText(['1,000 cm → ly']);
  expect(service.requests).toBe(0);
});

test('a bad value gets its reason and stays as typed', async ({ page }) => {
  await openApp(page, '/tools/converter');
  await choose(page, 'category', 'temperature');
  for (const [value, reason] of [
    ['-273.16', 'below absolute zero'],
    ['36,6', 'For decimals use a point'],
    ['9^9^7', 'at most 20,000 digits'],
  ]) {
    await page.getByTestId('converter-value').fill(value);
    await expect(page.getByTestId('converter-value-error')).toContainText(reason);
    await expect(page.getByTestId('converter-value')).toHaveValue(value);
    await expect(page.getByTestId('converter-save')).toBeDisabled();
  }
  await page.getByTestId('converter-value').fill('10^5000');
  await expect(page.getByTestId('converter-result')).toHaveText('≈ 1.80000000000e5000');
});

test('acceptance 8: offline, the cached rates convert and give their date', async ({ page }) => {
  const service = await mockRates(page);
  await openApp(page, '/tools/converter');
  await page.getByTestId('converter-tab-currency').click();
  await expect(page.getByTestId('converter-note')).toBeVisible();

  service.online = false;
  await page.clock.setFixedTime(Date.now() + 13 * 3_600_000);
  await page.reload();
  await page.getByTestId('converter-tab-currency').click();
  await expect(page.getByTestId('rates-stale')).toBeVisible();
  await page.getByTestId('converter-value').fill('100');
  await expect(page.getByTestId('converter-result')).toHaveText('= 103.12');
  await expect(page.getByTestId('converter-note')).toHaveText('Rates from Jan 15, 2025');
  await expectAccessible(page);
  expect(service.requests).toBe(2);

  await page.getByTestId('converter-save').click();
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-entry')).toHaveText([/100.00 EUR → USD.*Jan 15.*103.12/]);
});

test('with no rates it asks to connect once, then converts, here in Italian', async ({ page }) => {
  const service = await mockRates(page);
  service.online = false;
  await openApp(page, '/tools/converter', { language: 'it' });
  await page.getByTestId('converter-tab-currency').click();
  await expect(page.getByTestId('rates-missing')).toContainText('Connettiti una volta');
  service.online = true;
  await page.getByTestId('rates-retry').click();
  await page.getByTestId('converter-value').fill('1.000,50 €');
  await expect(page.getByTestId('converter-result')).toHaveText('≈ 1.031,72');
  await choose(page, 'from', 'IDR');
  await expect(page.getByTestId('converter-value-error')).toContainText('un’altra valuta');
  await page.getByTestId('converter-value').fill('1');
  await expect(page.getByTestId('converter-result')).toHaveText('≈ 0,0000613');

  await page.getByTestId('converter-tab-units').click();
  await page.getByTestId('converter-tab-currency').click();
  await expect(page.getByTestId('converter-note')).toContainText('15 gen 2025');
  expect(service.requests).toBe(2);
});

test('in landscape the result is in view beside the value, which may carry its unit', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, '/tools/converter');
  await page.getByTestId('converter-value').fill('12 in');
  await expect(page.getByTestId('converter-result')).toHaveText('= 30.48');
  await expect(page.getByTestId('converter-result')).toBeInViewport({ ratio: 1 });
});
