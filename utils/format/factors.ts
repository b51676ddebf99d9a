import type { Factors } from '@/types/number-theory';
import { SUPERSCRIPT_DIGITS } from '@/utils/expression/characters';

/** A prime of more digits is cut to its ends in a product, and shown on its own. */
export const LONGEST_PRIME = 60;

export const superscript = (exponent: number): string =>
  String(exponent).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);

/** `-1*2^3*5`, which the Calculator reads in either language. With no factors, 1 or -1. */
export function productExpression({ negative, factors }: Factors, times = '*'): string {
  const powers = factors.map(([prime, exponent]) =>
    exponent > 1 ? `${prime}^${exponent}` : prime,
  );
  return (negative ? ['-1', ...powers] : powers).join(times) || '1';
}
