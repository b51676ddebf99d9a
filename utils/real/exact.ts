/** Rational arithmetic that checks the size of each result before it works. */
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import { checkSize } from './size';

/** The size of a and b over a common denominator. */
function commonSize(a: Rational, b: Rational): number {
  if (Z.equals(a.den, b.den)) return Math.max(Q.height(a), Q.height(b));
  const [aDen, bDen] = [Z.log10(a.den), Z.log10(b.den)];
  return Math.max(Z.log10(a.num) + bDen, Z.log10(b.num) + aDen, aDen + bDen);
}

export function addExact(a: Rational, b: Rational): Rational {
  checkSize(commonSize(a, b));
  return Q.add(a, b);
}

export function mulExact(a: Rational, b: Rational): Rational {
  checkSize(Math.max(Z.log10(a.num) + Z.log10(b.num), Z.log10(a.den) + Z.log10(b.den)));
  return Q.mul(a, b);
}

export function modExact(a: Rational, b: Rational): Rational {
  if (!Q.isInteger(a) || !Q.isInteger(b)) checkSize(commonSize(a, b));
  return Q.mod(a, b);
}

export function powExact(x: Rational, exponent: Integer): Rational {
  if (exponent === 0n) return Q.ONE;
  if (Z.sign(exponent) < 0) return powExact(Q.reciprocal(x), Z.neg(exponent));
  const height = Q.height(x);
  if (height === 0) return Z.isEven(exponent) ? Q.abs(x) : x;
  const count = Z.toNumber(exponent);
  checkSize(height * count);
  return Q.pow(x, count);
}

const MAX_LOG_DENOMINATOR = 6;

/** The logarithm of x > 0 to a base other than 1, when it is a simple fraction. */
export function logExact(x: Rational, base: Rational): Rational | undefined {
  const estimate = Q.height(x) / Q.height(base);
  for (let den = 1; den <= MAX_LOG_DENOMINATOR; den++) {
    const size = Math.round(estimate * den);
    if (Math.abs(estimate * den - size) > 1e-6) continue;
    const num = Z.compare(x.num, x.den) === Z.compare(base.num, base.den) ? size : -size;
    const root = Q.root(base, den);
    const isMatch = root && Q.equals(Q.pow(root, num), x);
    return isMatch ? Q.of(Z.fromNumber(num), Z.fromNumber(den)) : undefined;
  }
  return undefined;
}
