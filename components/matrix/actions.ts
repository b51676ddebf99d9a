import { copyWhole } from '@/components/number';
import { notify } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { i18n } from '@/services/i18n';
import type { Cells, MatrixName } from '@/types/matrix';

import { gridOf, updateGrid, useMatrices } from './store';

/** Overwrites a matrix, and offers Undo if anything was typed in it. */
export function replaceMatrix(name: MatrixName, cells: Cells, message: string): void {
  const before = useMatrices.getState()[name];
  updateGrid(name, gridOf(cells));
  const onPress = (): void => updateGrid(name, before);
  const undo = { label: i18n.t('common.undo'), testID: 'undo', onPress };
  if (before.texts.flat().some(Boolean)) notify(message, { action: undo });
  else announce(message);
}

/** A line for each row and a tab between entries, as spreadsheets take it. */
export function copyMatrix(cells: Cells): void {
  copyWhole(cells.map((row) => row.join('\t')).join('\n'), 'matrix.txt');
}
