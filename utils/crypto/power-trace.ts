import * as Z from '@/utils/integer';
import { spend } from '@/utils/meter';

/** One bit of the exponent: square what came before, then multiply by the base if the bit is 1. */
export interface PowerRow {
  bit: 0 | 1;
  before: Z.Integer;
  squared: Z.Integer;
  after: Z.Integer;
}

/**
 * Rows `start` to `start + count` of left-to-right square-and-multiply. The value before a row
 * is the base raised to the bits above it, so any window costs one fast power and its own rows.
 */
export function powerTrace(
  base: Z.Integer,
  exponent: Z.Integer,
  modulus: Z.Integer,
  start: number,
  count: number,
): PowerRow[] {
  const bits = Z.toString(exponent, 2);
  let after = Z.powMod(base, Z.parse(`0${bits.slice(0, start)}`, 2), modulus);
  return Array.from(bits.slice(start, start + count), (digit) => {
    spend(20_000);
    const before = after;
    const squared = Z.mod(Z.mul(before, before), modulus);
    after = digit === '1' ? Z.mod(Z.mul(squared, base), modulus) : squared;
    return { bit: digit === '1' ? 1 : 0, before, squared, after };
  });
}
