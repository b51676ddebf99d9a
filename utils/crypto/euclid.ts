import * as Z from '@/utils/integer';
import { spend } from '@/utils/meter';

/** Every row holds r = x·modulus + y·value. */
export interface EuclidRow {
  /** How many times the row above was taken from the one before it; the first two have none. */
  k?: Z.Integer;
  r: Z.Integer;
  x: Z.Integer;
  y: Z.Integer;
}

/**
 * The extended Euclidean algorithm for modulus > value > 0, down to the row of their gcd. When
 * that is 1, its y is the inverse of `value`. For 3120 and 17 the last row is
 * 1 = 2·3120 − 367·17.
 */
export function euclidTable(modulus: Z.Integer, value: Z.Integer): EuclidRow[] {
  const rows: EuclidRow[] = [
    { r: modulus, x: 1n, y: 0n },
    { r: value, x: 0n, y: 1n },
  ];
  for (;;) {
    spend(2000);
    const [older, newer] = rows.slice(-2);
    const [k, r] = Z.divMod(older.r, newer.r);
    if (r === 0n) return rows;
    rows.push({ k, r, x: Z.sub(older.x, Z.mul(k, newer.x)), y: Z.sub(older.y, Z.mul(k, newer.y)) });
  }
}
