/** Moves the keyboard's focus between cells, with no render. */
import { Platform, type TextInput } from 'react-native';

import type { MatrixName } from '@/types/matrix';
import { cellId, operandNames, tabulate } from '@/utils/matrix';

import { useMatrices } from './store';

interface Cell {
  input: TextInput;
  text: () => string;
}

const mounted = new Map<string, Cell>();

export function registerCell(
  name: MatrixName,
  row: number,
  column: number,
  input: TextInput | null,
): void {
  const id = cellId(name, row, column);
  if (input)
    mounted.set(id, { input, text: () => useMatrices.getState()[name].texts[row][column] });
  else mounted.delete(id);
}

export const focusCell = (id: string): void => mounted.get(id)?.input.focus();

/**
 * Focuses a cell with its text selected, so that typing replaces it. `selectTextOnFocus` selects
 * later, after a timer on the web and a layout on Android, and so can swallow the first keystrokes.
 */
export function stepToCell(id: string): void {
  const cell = mounted.get(id);
  cell?.input.focus();
  if (Platform.OS === 'web') (cell?.input as HTMLInputElement | undefined)?.select();
  else cell?.input.setSelection(0, cell.text().length);
}

/** The next cell in reading order, through A and then B. */
export function cellAfter(id: string): string | undefined {
  const inputs = useMatrices.getState();
  const ids = operandNames(inputs.operation).flatMap((name) =>
    tabulate(inputs[name].rows, inputs[name].columns, (i, j) => cellId(name, i, j)).flat(),
  );
  return ids[ids.indexOf(id) + 1];
}
