/**
 * Fraction-free Gauss-Jordan elimination (Bareiss, 1968). Each row is first scaled to integers.
 * A step replaces an entry by (pivot · entry − row's lead · pivot row's entry) / previous pivot.
 * That division is exact, since every entry is then a minor of the scaled matrix. So entries grow
 * only linearly, and nothing is reduced to lowest terms until the end.
 */
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { mulModCost } from '@/utils/integer/power-mod';
import { spend, stage, withProgress } from '@/utils/meter';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import { commonDenominator, ENTRY_COST, requireSize, type Matrix } from './matrix';

interface Elimination {
  /** When reduced, these are the reduced row echelon form times `pivot`. */
  rows: Integer[][];
  pivotColumns: number[];
  /** The last pivot; 1 if there is none. */
  pivot: Integer;
  /** What scaling and swapping the rows multiplied the determinant by. */
  factor: Integer;
}

/** `reduced` clears above the pivots too, which the determinant and the rank can do without. */
function eliminate(matrix: Matrix, reduced: boolean): Elimination {
  return withProgress((report) => {
    const scales = matrix.map(commonDenominator);
    const rows = matrix.map((row, i) =>
      row.map(({ num, den }) => Z.mul(num, Z.div(scales[i], den))),
    );
    const pivotColumns: number[] = [];
    let factor = Z.product(scales);
    let previous: Integer = 1n;

    for (let column = 0; column < rows[0].length; column++) {
      const top = pivotColumns.length;
      const found = rows.findIndex((row, i) => i >= top && row[column] !== 0n);
      if (found < 0) continue;
      if (found !== top) {
        [rows[top], rows[found]] = [rows[found], rows[top]];
        factor = Z.neg(factor);
      }
      const pivot = rows[top][column];
      for (let i = reduced ? 0 : top; i < rows.length; i++) {
        if (i === top) continue;
        spend((ENTRY_COST + mulModCost(pivot)) * rows[i].length);
        const lead = rows[i][column];
        rows[i] = rows[i].map((entry, j) =>
          Z.div(Z.sub(Z.mul(pivot, entry), Z.mul(lead, rows[top][j])), previous),
        );
      }
      previous = pivot;
      report(pivotColumns.push(column) / rows.length);
    }
    return { rows, pivotColumns, pivot: previous, factor };
  });
}

/** The share of a reduction's time that goes before its entries are put in lowest terms. */
const ELIMINATING = 0.3;

const reduce = (a: Matrix): Elimination => stage(0, ELIMINATING, () => eliminate(a, true));

function reducedColumns({ rows, pivot }: Elimination, from: number): Matrix {
  return stage(ELIMINATING, 1, () =>
    withProgress((report) =>
      rows.map((row, i) => {
        report(i / rows.length);
        return row.slice(from).map((entry) => Q.of(entry, pivot));
      }),
    ),
  );
}

export const rank = (a: Matrix): number => eliminate(a, false).pivotColumns.length;
export const rref = (a: Matrix): Matrix => reducedColumns(reduce(a), 0);

export function determinant(a: Matrix): Rational {
  requireSize(a[0].length, a.length);
  const { pivotColumns, pivot, factor } = eliminate(a, false);
  return pivotColumns.length < a.length ? Q.ZERO : withProgress(() => Q.of(pivot, factor));
}

/** Reduces [A | I] to [I | A⁻¹]. Throws `singularMatrix`. */
export function inverse(a: Matrix): Matrix {
  const size = a.length;
  requireSize(a[0].length, size);
  const done = reduce(
    a.map((row, i) => [...row, ...row.map((_, j) => (i === j ? Q.ONE : Q.ZERO))]),
  );
  if (done.pivotColumns[size - 1] >= size) throw new CalcError('singularMatrix');
  return reducedColumns(done, size);
}
