/** The grids that matrices are typed in. */
import type { MatrixName, MatrixOperation } from '@/types/matrix';

export const MAX_SIZE = 8;
/** In a cell's numerator, and in its denominator. */
export const MAX_ENTRY_DIGITS = 1000;

const BINARY: readonly MatrixOperation[] = ['add', 'subtract', 'multiply'];

export const operandNames = (operation: MatrixOperation): MatrixName[] =>
  BINARY.includes(operation) ? ['A', 'B'] : ['A'];

/** `A23` for row 2, column 3; the arguments count from 0. */
export const cellId = (name: MatrixName, row: number, column: number): string =>
  `${name}${row + 1}${column + 1}`;

export function tabulate<T>(
  rows: number,
  columns: number,
  entry: (row: number, column: number) => T,
): T[][] {
  return Array.from({ length: rows }, (_, i) =>
    Array.from({ length: columns }, (_, j) => entry(i, j)),
  );
}
