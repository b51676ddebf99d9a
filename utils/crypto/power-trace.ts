import * as Z from '@/utils/integer';
import { spend } from '@/utils/meter';

/** One bit of the exponent: square what came before, then multiply by the base if the bit is 1. */
export interface PowerRow {
  squared: Z.Integer;
  multiplied?: Z.Integer;
}

/**
 * Rows `start` to `end` of left-to-right square-and-multiply. The value before a row
 * is the base raised to the bits above it, so any window costs one fast power and its own rows.
 */
export function powerTrace(
  base: Z.Integer,
  exponent: Z.Integer,
  modulus: Z.Integer,
  start: number,
  end: number,
): PowerRow[] {
  const bits = Z.toString(exponent, 2);
  let value = Z.powMod(base, Z.parse(`0${bits.slice(0, start)}`, 2), modulus);
  return Array.from(bits.slice(start, end), (digit) => {
    spend(20_000);
    const squared = Z.mod(Z.mul(value, value), modulus);
    const multiplied = digit === '1' ? Z.mod(Z.mul(squared, base), modulus) : undefined;
    value = multiplied ?? squared;
    return { squared, multiplied };
  });
}
