import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import { spend, withProgress } from '@/utils/meter';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

/** Rows of one length; there is at least one entry. */
export type Matrix = readonly (readonly Rational[])[];

/** For the meter, which arithmetic on small integers does not report to. */
export const ENTRY_COST = 300;

export function requireSize(size: number, expected: number): void {
  if (size !== expected) throw new CalcError('dimensionMismatch');
}

export function commonDenominator(row: readonly Rational[]): Z.Integer {
  return row.reduce<Z.Integer>((all, { den }) => Z.lcm(all, den), 1n);
}

function entrywise(a: Matrix, b: Matrix, combine: typeof Q.add): Matrix {
  requireSize(a.length, b.length);
  requireSize(a[0].length, b[0].length);
  return withProgress(() => a.map((row, i) => row.map((entry, j) => combine(entry, b[i][j]))));
}

export const add = (a: Matrix, b: Matrix): Matrix => entrywise(a, b, Q.add);
export const subtract = (a: Matrix, b: Matrix): Matrix => entrywise(a, b, Q.sub);
export const transpose = (a: Matrix): Matrix => a[0].map((_, j) => a.map((row) => row[j]));

export function multiply(a: Matrix, b: Matrix): Matrix {
  requireSize(a[0].length, b.length);
  const columns = transpose(b);
  return withProgress((report) =>
    a.map((row, i) =>
      columns.map((column, j) => {
        spend(ENTRY_COST * row.length);
        report((i + j / columns.length) / a.length);
        return row.reduce((sum, entry, k) => Q.add(sum, Q.mul(entry, column[k])), Q.ZERO);
      }),
    ),
  );
}

/** `[[1, 2], [3, 4]]`, from the entries' texts. */
export const bracketed = (cells: readonly (readonly string[])[]): string =>
  `[${cells.map((row) => `[${row.join(', ')}]`).join(', ')}]`;
