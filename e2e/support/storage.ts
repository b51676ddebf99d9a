import type { Page } from '@playwright/test';

/** Every byte that the origin has stored, as text. */
export async function storedText(page: Page): Promise<string> {
  const state = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => {
    async function read(folder: FileSystemDirectoryHandle): Promise<string> {
      let text = '';
      for await (const entry of folder.values()) {
        text += await (entry.kind === 'file' ? (await entry.getFile()).text() : read(entry));
      }
      return text;
    }
    const files = await read(await navigator.storage.getDirectory());
    return files + JSON.stringify([sessionStorage, history.state, location.href, document.title]);
  });
  return JSON.stringify(state) + rest;
}
