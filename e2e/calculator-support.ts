import type { Locator, Page } from '@playwright/test';

import { expect } from './support';

export const field = (page: Page): Locator => page.getByTestId('expression');

export async function calculate(page: Page, text: string): Promise<void> {
  await field(page).fill(text);
  await page.getByTestId('key-equals').click();
}

/** Presses keys by the ends of their testIDs: `press(page, '1 plus 2')`. */
export async function press(page: Page, keys: string): Promise<void> {
  for (const key of keys.split(' ')) await page.getByTestId(`key-${key}`).click();
}

export async function expectShown(page: Page, caption: string, result: string): Promise<void> {
  await expect(page.getByTestId('caption')).toHaveText(caption);
  await expect(page.getByTestId('result')).toHaveText(result);
}

/** Pastes through the real clipboard. `count` repeats the text, inside the browser. */
export async function paste(page: Page, text: string, count = 1): Promise<void> {
  await page.evaluate(([t, n]) => navigator.clipboard.writeText(t.repeat(n)), [
    text,
    count,
  ] as const);
  await page.keyboard.press('ControlOrMeta+V');
}

/** The History screen lists exactly these expressions, newest first, whatever their spaces. */
export async function expectListed(page: Page, expressions: string[]): Promise<void> {
  const listed = async (): Promise<string[]> =>
    (await page.getByTestId('history-expression').allTextContents()).map(withoutSpaces);
  await expect.poll(listed).toEqual(expressions.map(withoutSpaces));
}

const withoutSpaces = (text: string): string => text.replaceAll(' ', '');

/**
 * Visits History, which holds exactly these expressions, oldest first, and comes back. Entries are
 * saved in order, so to show that something was not saved, calculate something else after it.
 */
export async function expectSaved(page: Page, expressions: string[]): Promise<void> {
  await page.getByTestId('tab-history').click();
  await expectListed(page, [...expressions].reverse());
  await page.getByTestId('tab-calculator').click();
}
