/** Moves the keyboard's focus between cells, with no render. */
import type { TextInput } from 'react-native';

import { cellId, operandNames, tabulate } from '@/utils/matrix';

import { useMatrices } from './store';

const mounted = new Map<string, TextInput | null>();

export const registerCell = (id: string, input: TextInput | null): void =>
  void mounted.set(id, input);
export const focusCell = (id: string): void => mounted.get(id)?.focus();

/** The next cell in reading order, through A and then B. */
export function cellAfter(id: string): string | undefined {
  const inputs = useMatrices.getState();
  const ids = operandNames(inputs.operation).flatMap((name) =>
    tabulate(inputs[name].rows, inputs[name].columns, (i, j) => cellId(name, i, j)).flat(),
  );
  return ids[ids.indexOf(id) + 1];
}
