import { setStringAsync } from 'expo-clipboard';

/** Browsers take more, but stall while they do, and so does whatever it is pasted into. */
export const CLIPBOARD_LIMIT = 1_000_000;

export async function copyText(text: string | Promise<string>): Promise<void> {
  // A page served over plain HTTP has no ClipboardItem; expo-clipboard can still copy there.
  if (typeof ClipboardItem === 'undefined') {
    if (!(await setStringAsync(await text))) throw new Error('The clipboard refused the text');
    return;
  }
  // Safari allows a write only during the press, but lets the item's content arrive later.
  const blob = Promise.resolve(text).then((ready) => new Blob([ready], { type: 'text/plain' }));
  await Promise.all([blob, navigator.clipboard.write([new ClipboardItem({ 'text/plain': blob })])]);
}
