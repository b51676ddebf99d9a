import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { calculate } from './calculator-support';
import { expect, openApp, type AppOptions } from './support';

/** Calculates each expression on a fresh install, then opens History. */
export async function openHistory(
  page: Page,
  expressions: string[],
  options?: AppOptions,
): Promise<void> {
  await openApp(page, '/', options);
  for (const expression of expressions) {
    await calculate(page, expression);
    await expect(page.getByTestId('caption')).toHaveText(/^(Result|Risultato)$/);
  }
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-row')).toHaveCount(expressions.length);
}

/** Rows count from 0, newest first. */
export const row = (page: Page, index: number): Locator =>
  page.getByTestId('history-row').nth(index);

/** Needs edit mode. */
export async function addTag(page: Page, index: number, name: string): Promise<void> {
  await row(page, index).getByTestId('add-tag').click();
  await page.getByTestId('tag-name').fill(name);
  await page.getByTestId('save-tag').click();
  await expect(page.getByTestId('tag-name')).toHaveCount(0);
}

/** The text of the file that pressing a control downloads. */
export async function downloaded(page: Page, testID: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId(testID).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

export async function exported(page: Page, format: 'csv' | 'json'): Promise<string> {
  await page.getByTestId('history-export').click();
  return downloaded(page, `export-${format}`);
}
