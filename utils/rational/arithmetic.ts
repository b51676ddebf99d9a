import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';

/** Always in lowest terms with a positive denominator, so equal values have equal parts. */
export interface Rational {
  readonly num: Integer;
  readonly den: Integer;
}

export const fromInteger = (num: Integer): Rational => ({ num, den: 1n });
export const ZERO = fromInteger(0n);
export const ONE = fromInteger(1n);

/** num/den in lowest terms; an exact quotient costs one division. Throws `divisionByZero`. */
export function of(num: Integer, den: Integer): Rational {
  if (Z.sign(den) < 0) return of(Z.neg(num), Z.neg(den));
  if (den === 0n) throw new CalcError('divisionByZero');
  if (den === 1n || num === 1n) return { num, den };
  if (Z.sign(num) < 0) return neg(of(Z.neg(num), den));
  const [quotient, remainder] = Z.divMod(num, den);
  if (remainder === 0n) return fromInteger(quotient);
  const common = Z.gcd(den, remainder);
  return common === 1n ? { num, den } : { num: Z.div(num, common), den: Z.div(den, common) };
}

export const isInteger = (x: Rational): boolean => x.den === 1n;
export const isZero = (x: Rational): boolean => x.num === 0n;
export const isOne = (x: Rational): boolean => x.num === 1n && x.den === 1n;
export const sign = (x: Rational): -1 | 0 | 1 => Z.sign(x.num);
export const neg = (x: Rational): Rational => ({ num: Z.neg(x.num), den: x.den });
export const abs = (x: Rational): Rational => (sign(x) < 0 ? neg(x) : x);

export const equals = (a: Rational, b: Rational): boolean =>
  Z.equals(a.num, b.num) && Z.equals(a.den, b.den);

/** A product that does not copy a huge factor just to multiply it by one. */
const times = (a: Integer, b: Integer): Integer => (a === 1n ? b : b === 1n ? a : Z.mul(a, b));

export const compare = (a: Rational, b: Rational): -1 | 0 | 1 =>
  Z.compare(times(a.num, b.den), times(b.num, a.den));

/** Henrici's sum: only a factor that the denominators share can cancel (Knuth, TAOCP 4.5.1). */
export function add(a: Rational, b: Rational): Rational {
  if (Z.equals(a.den, b.den)) return of(Z.add(a.num, b.num), a.den);
  const shared = a.den === 1n || b.den === 1n ? 1n : Z.gcd(a.den, b.den);
  const aRest = shared === 1n ? a.den : Z.div(a.den, shared);
  const bRest = shared === 1n ? b.den : Z.div(b.den, shared);
  const { num, den } = of(Z.add(times(a.num, bRest), times(b.num, aRest)), shared);
  return { num, den: times(times(aRest, bRest), den) };
}

export const sub = (a: Rational, b: Rational): Rational => add(a, neg(b));

/** Henrici's product: cancels crosswise first, so no gcd sees a number larger than the inputs. */
export function mul(a: Rational, b: Rational): Rational {
  if (a.den === 1n && b.den === 1n) return fromInteger(Z.mul(a.num, b.num));
  if (a === b) return pow(a, 2);
  const left = of(a.num, b.den);
  const right = of(b.num, a.den);
  return { num: times(left.num, right.num), den: times(left.den, right.den) };
}

/** Throws `divisionByZero`. */
export function reciprocal(x: Rational): Rational {
  if (isZero(x)) throw new CalcError('divisionByZero');
  return sign(x) < 0 ? { num: Z.neg(x.den), den: Z.neg(x.num) } : { num: x.den, den: x.num };
}

export const div = (a: Rational, b: Rational): Rational => mul(a, reciprocal(b));

/** Floored: the result has the divisor's sign. */
export const mod = (a: Rational, b: Rational): Rational =>
  of(Z.mod(times(a.num, b.den), times(b.num, a.den)), times(a.den, b.den));

/** `exponent` is a whole number of either sign. */
export function pow(x: Rational, exponent: number): Rational {
  if (exponent < 0) return pow(reciprocal(x), -exponent);
  return { num: Z.pow(x.num, exponent), den: x.den === 1n ? 1n : Z.pow(x.den, exponent) };
}

function integerRoot(n: Integer, degree: number): Integer | undefined {
  if (n === 0n || n === 1n || degree === 1) return n;
  if (degree > Z.log10(n) / Math.log10(2) + 1) return undefined;
  const candidate = Z.iroot(n, degree);
  return Z.equals(Z.pow(candidate, degree), n) ? candidate : undefined;
}

/** The root of x ≥ 0, when it is rational. */
export function root(x: Rational, degree: number): Rational | undefined {
  const den = integerRoot(x.den, degree);
  if (den === undefined) return undefined;
  const num = integerRoot(x.num, degree);
  return num === undefined ? undefined : { num, den };
}

export const floor = (x: Rational): Integer => (isInteger(x) ? x.num : Z.div(x.num, x.den));
export const ceil = (x: Rational): Integer => (isInteger(x) ? x.num : Z.add(floor(x), 1n));

/** log10 of the magnitude; -Infinity for 0. */
export const log10 = (x: Rational): number => Z.log10(x.num) - Z.log10(x.den);

/** log10 of the larger of numerator and denominator: how long the fraction is to write. */
export const height = (x: Rational): number =>
  isInteger(x) ? Math.max(Z.log10(x.num), 0) : Math.max(Z.log10(x.num), Z.log10(x.den));
