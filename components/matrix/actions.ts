import { notify } from '@/components/ui';
import { CLIPBOARD_LIMIT, copyText } from '@/services/device/clipboard';
import { shareFile } from '@/services/device/share';
import { i18n } from '@/services/i18n';
import type { Cells, MatrixName } from '@/types/matrix';

import { gridOf, updateGrid, useMatrices } from './store';

/** Overwrites a matrix, and offers Undo if anything was typed in it. */
export function replaceMatrix(name: MatrixName, cells: Cells, message: string): void {
  const before = useMatrices.getState()[name];
  updateGrid(name, gridOf(cells));
  const onPress = (): void => updateGrid(name, before);
  const undo = { label: i18n.t('common.undo'), testID: 'undo', onPress };
  notify(message, { action: before.texts.flat().some(Boolean) ? undo : undefined });
}

/** A line for each row and a tab between entries, as spreadsheets take it. */
export function copyMatrix(cells: Cells): void {
  const lines = cells.map((row) => `${row.join('\t')}\n`);
  const text = lines.join('').trimEnd();
  if (text.length > CLIPBOARD_LIMIT) {
    notify(i18n.t('number.sharedInstead'));
    shareFile({ name: 'matrix.txt', mimeType: 'text/plain', chunks: lines }).catch(() =>
      notify(i18n.t('number.shareFailed'), { kind: 'error' }),
    );
    return;
  }
  copyText(text).then(
    () => notify(i18n.t('number.copied'), { kind: 'success' }),
    () => notify(i18n.t('matrix.copyFailed'), { kind: 'error' }),
  );
}
