import { notify } from '@/components/ui';
import { CLIPBOARD_LIMIT, copyText } from '@/services/device/clipboard';
import { shareFile } from '@/services/device/share';
import { i18n } from '@/services/i18n';

/** Copies a result's text and says so. Text too long for the clipboard is shared as a file. */
export function copyWhole(text: string, fileName: string): void {
  if (text.length > CLIPBOARD_LIMIT) {
    notify(i18n.t('number.sharedInstead'));
    shareFile({ name: fileName, mimeType: 'text/plain', chunks: [text] }).catch(() =>
      notify(i18n.t('number.shareFailed'), { kind: 'error' }),
    );
    return;
  }
  copyText(text).then(
    () => notify(i18n.t('number.copied'), { kind: 'success' }),
    () => notify(i18n.t('number.copyRefused'), { kind: 'error' }),
  );
}
