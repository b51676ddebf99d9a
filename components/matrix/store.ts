/** What is typed in the Matrix tool. It outlives the screen, and each cell watches its own text. */
import { create } from 'zustand';

import type { Cells, MatrixName, MatrixOperation } from '@/types/matrix';
import type { Locale } from '@/types/value';
import { translateExpression } from '@/utils/expression';
import { MAX_SIZE, tabulate } from '@/utils/matrix';

export interface Grid {
  rows: number;
  columns: number;
  /** Always 8 × 8, so that a grid that shrinks and grows again has lost nothing. */
  texts: Cells;
}

type Inputs = Record<MatrixName, Grid> & {
  operation: MatrixOperation;
  /** The language whose marks the texts have. */
  locale?: Locale;
};

export const gridOf = (cells: Cells): Grid => ({
  rows: cells.length,
  columns: cells[0].length,
  texts: tabulate(MAX_SIZE, MAX_SIZE, (i, j) => cells[i]?.[j] ?? ''),
});

export const visibleCells = ({ rows, columns, texts }: Grid): Cells =>
  tabulate(rows, columns, (i, j) => texts[i][j]);

const BLANK = gridOf(tabulate(3, 3, () => ''));

export const useMatrices = create<Inputs>(() => ({ A: BLANK, B: BLANK, operation: 'determinant' }));

export function updateGrid(name: MatrixName, change: Partial<Grid>): void {
  useMatrices.setState((inputs) => ({ [name]: { ...inputs[name], ...change } }));
}

function mapTexts(name: MatrixName, next: (text: string, i: number, j: number) => string): void {
  const { texts } = useMatrices.getState()[name];
  updateGrid(name, { texts: texts.map((row, i) => row.map((text, j) => next(text, i, j))) });
}

export function setCell(name: MatrixName, row: number, column: number, typed: string): void {
  mapTexts(name, (text, i, j) => (i === row && j === column ? typed : text));
}

/** Rewrites the cells with another language's marks, in which 1.125 would be another number. */
export function followLocale(to: Locale): void {
  const { locale: from = to } = useMatrices.getState();
  useMatrices.setState({ locale: to });
  if (from === to) return;
  for (const name of ['A', 'B'] as const) {
    mapTexts(name, (text) => translateExpression(text, from, to) ?? text);
  }
}
