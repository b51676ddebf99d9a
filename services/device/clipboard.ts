import { setStringAsync } from 'expo-clipboard';

/** In characters. Android passes a clip as UTF-16 through a 1 MB buffer that the app shares. */
export const CLIPBOARD_LIMIT = 200_000;

/** Call it straight from the press, even if the text is still on its way. Rejects on failure. */
export async function copyText(text: string | Promise<string>): Promise<void> {
  if (!(await setStringAsync(await text))) throw new Error('The clipboard refused the text');
}
