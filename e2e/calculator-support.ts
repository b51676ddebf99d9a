import type { Locator, Page } from '@playwright/test';
import initSqlJs from 'sql.js';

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

/** The bytes of the browser's history database, read as the app left them. */
function databaseBytes(page: Page): Promise<number[]> {
  return page.evaluate(async () => {
    const POOL_HEADER = 4096;
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    for await (const handle of (
      pool as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
    ).values()) {
      const file = await handle.getFile();
      if ((await file.slice(0, 12).text()) !== '/history.db\0') continue;
      return Array.from(new Uint8Array(await file.slice(POOL_HEADER).arrayBuffer()));
    }
    return [];
  });
}

async function savedExpressions(page: Page): Promise<string[]> {
  const { Database } = await initSqlJs();
  const database = new Database(await databaseBytes(page));
  const [rows] = database.exec('SELECT expression_preview FROM entries ORDER BY seq');
  return rows?.values.map(([expression]) => String(expression).replaceAll(' ', '')) ?? [];
}

/**
 * History holds exactly these expressions, oldest first. Entries are saved in order, so to show
 * that something was not saved, calculate something else after it.
 */
export async function expectSaved(page: Page, expressions: string[]): Promise<void> {
  await expect(async () => expect(await savedExpressions(page)).toEqual(expressions)).toPass({
    timeout: 15_000,
  });
}
