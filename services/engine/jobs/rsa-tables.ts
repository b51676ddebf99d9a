import type { Digits, TableSource } from '@/types/rsa';
import { euclidTable, powerTrace } from '@/utils/crypto';
import { shorten } from '@/utils/format/shorten';
import * as Z from '@/utils/integer';

import type { Handlers } from './context';

const write = (cell: Z.Integer | undefined): Digits => (cell === undefined ? '' : Z.toString(cell));

/** Rows `start` to `end`: [k, r, x, y] or [bit, squared, multiplied]. */
function rowsOf(source: TableSource, start: number, end: number): (Z.Integer | undefined)[][] {
  const modulus = Z.parse(source.modulus);
  if (source.kind === 'euclid') {
    const rows = euclidTable(modulus, Z.parse(source.value));
    return rows.slice(start, end).map(({ k, r, x, y }) => [k, r, x, y]);
  }
  const rows = powerTrace(Z.parse(source.base), Z.parse(source.exponent), modulus, start, end);
  return rows.map(({ squared, multiplied }) => [
    multiplied === undefined ? 0n : 1n,
    squared,
    multiplied,
  ]);
}

export const tableHandlers: Handlers<'rsaTable' | 'rsaRows'> = {
  rsaTable: (source) =>
    rowsOf(source, 0, Infinity).map((row) => row.map((cell) => shorten(write(cell)))),
  rsaRows: ({ index, ...source }) =>
    rowsOf(source, Math.max(index - 2, 0), index + 1).map((row) => row.map(write)),
};
