import { getStringAsync } from 'expo-clipboard';

import { notify } from '@/components/ui';
import { insertText } from '@/services/calculator';
import { i18n } from '@/services/i18n';

const readClipboard = (): Promise<string> => getStringAsync().catch(() => '');

export async function pasteClipboard(): Promise<void> {
  const text = (await readClipboard()).trim();
  if (text) insertText(text);
  else notify(i18n.t('calculator.nothingToPaste'));
}

/** The system pasted only `start`. Takes the whole from the clipboard, if it came from there. */
export async function completePaste(start: string): Promise<void> {
  const text = await readClipboard();
  if (start && text.startsWith(start)) insertText(text.trim());
  else notify(i18n.t('calculator.pasteTooLong'), { kind: 'error' });
}
