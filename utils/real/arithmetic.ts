import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import * as B from './ball';
import { addExact, logExact, modExact, mulExact, powExact } from './exact';
import { checkSize } from './size';
import {
  atom,
  hasPositiveBase,
  isExact,
  isSameBase,
  monomial,
  product,
  scale,
  sign,
} from './value';
import type { Atom, Real, Value } from './value';

/** Shapes are rewritten only while their rationals stay this short, so it is always cheap. */
const MAX_SHAPE_DIGITS = 1000;
const MINUS_ONE = Q.fromInteger(-1n);

export const isShort = (x: Value | Atom): x is Rational =>
  isExact(x) && Q.height(x) <= MAX_SHAPE_DIGITS;

/** ln a / ln b, or log a / log b, where that is rational. */
function logRatio(a: Real['base'], b: Real['base']): Rational | undefined {
  if (isExact(a) || isExact(b) || a.name !== b.name) return undefined;
  if (a.name !== 'ln' && a.name !== 'log') return undefined;
  const [x, base] = [a.args[0], b.args[0]];
  return isExact(x) && isExact(base) ? logExact(x, base) : undefined;
}

/** a's unit times base^exponent, where that has one base again. */
function mergeUnits(a: Real, base: Real['base'], exponent: Rational): Value | undefined {
  if (isSameBase(a.base, base)) return monomial(base, addExact(a.exponent, exponent));
  if (!Q.equals(Q.abs(a.exponent), Q.abs(exponent))) return undefined;
  const isQuotient = Q.sign(a.exponent) !== Q.sign(exponent);
  if (isShort(a.base) && isShort(base)) {
    return monomial(isQuotient ? Q.div(a.base, base) : Q.mul(a.base, base), a.exponent);
  }
  if (!isQuotient || !Q.isOne(Q.abs(exponent))) return undefined;
  return Q.isOne(exponent) ? logRatio(base, a.base) : logRatio(a.base, base);
}

/** a's unit over b's, where that is rational and cheap to find, as for √8 and √2. */
function unitRatio(a: Real, b: Real): Rational | undefined {
  if (isSameBase(a.base, b.base) && Q.equals(a.exponent, b.exponent)) return Q.ONE;
  if (Math.max(Q.log10(a.exponent), Q.log10(b.exponent)) > 1) return undefined;
  const ratio = mergeUnits(a, b.base, Q.neg(b.exponent));
  return ratio && isExact(ratio) ? ratio : undefined;
}

export const neg = (x: Value): Value => (isExact(x) ? Q.neg(x) : scale(x, MINUS_ONE));

export function add(a: Value, b: Value): Value {
  if (isExact(a) && isExact(b)) return addExact(a, b);
  if (isExact(a) && Q.isZero(a)) return b;
  if (isExact(b) && Q.isZero(b)) return a;
  if (!isExact(a) && !isExact(b)) {
    const ratio = unitRatio(a, b);
    if (ratio) return scale(b, Q.div(addExact(mulExact(a.factor, ratio), b.factor), b.factor));
  }
  return atom('add', [a, b], ([x, y], precision) => B.add(x, y, precision));
}

export const sub = (a: Value, b: Value): Value => add(a, neg(b));

export function mul(a: Value, b: Value): Value {
  if (isExact(b)) return scale(a, b);
  if (isExact(a)) return scale(b, a);
  const merged = mergeUnits(a, b.base, b.exponent);
  return merged ? scale(merged, mulExact(a.factor, b.factor)) : atom('mul', [a, b], product);
}

/** x as the base of a power that its own shape cannot take. */
const whole = (x: Real): Atom => ({ name: 'whole', args: [x], formula: x.formula });

function integerPower(x: Value, exponent: Integer): Value {
  if (isExact(x)) return powExact(x, exponent);
  if (Z.sign(exponent) < 0 && sign(x) === 0) throw new CalcError('divisionByZero');
  const count = Math.abs(Z.toNumber(exponent));
  const y = Q.fromInteger(exponent);
  if (count > 1 && Q.height(x.factor) * count > MAX_SHAPE_DIGITS) return monomial(whole(x), y);
  return scale(monomial(x.base, mulExact(x.exponent, y)), powExact(x.factor, exponent));
}

/** A negative x has the real roots of odd degree: (−8)^(2/3) is 4. */
export function rationalPower(x: Value, y: Rational): Value {
  if (Q.isInteger(y)) return integerPower(x, y.num);
  const side = sign(x);
  if (side === 0) return powExact(Q.ZERO, y.num);
  if (side < 0) {
    if (Z.isEven(y.den)) throw new CalcError('outOfDomain');
    const magnitude = rationalPower(neg(x), y);
    return Z.isEven(y.num) ? magnitude : neg(magnitude);
  }
  if (isExact(x)) return monomial(x, y);
  if (Q.isOne(x.factor) && hasPositiveBase(x)) return monomial(x.base, mulExact(x.exponent, y));
  return monomial(whole(x), y);
}

export const reciprocal = (x: Value): Value => integerPower(x, -1n);
export const div = (a: Value, b: Value): Value => mul(a, reciprocal(b));
export const sqrt = (x: Value): Value => rationalPower(x, { num: 1n, den: 2n });
export const cbrt = (x: Value): Value => rationalPower(x, { num: 1n, den: 3n });

export function abs(x: Value): Value {
  if (isExact(x) || hasPositiveBase(x) || B.excludesZero(x.formula.enclose())) {
    return sign(x) < 0 ? neg(x) : x;
  }
  return atom('abs', [x], ([ball]) => B.abs(ball));
}

export const floor = (x: Value): Integer =>
  isExact(x) ? Q.floor(x) : x.formula.toScaled(0, false);
export const ceil = (x: Value): Integer => Z.neg(floor(neg(x)));
export const round = (x: Value): Integer => (isExact(x) ? Q.round(x) : x.formula.toScaled(0, true));

export function mod(a: Value, b: Value): Value {
  if (isExact(a) && isExact(b)) return modExact(a, b);
  return sub(a, scale(b, Q.fromInteger(floor(div(a, b)))));
}

/** Throws `notInteger`, or `undetermined` for what may be an integer in disguise. */
export function requireInteger(x: Value): Integer {
  if (isExact(x) && Q.isInteger(x)) return x.num;
  if (!isExact(x) && !hasPositiveBase(x)) floor(x);
  throw new CalcError('notInteger');
}

/** Checks the size of a Real's whole part, whose digits are computed only when it is shown. */
export function checkMagnitude(x: Value): Value {
  if (isExact(x)) return x;
  const isClear = (ball: B.Ball): boolean => B.excludesZero(ball) || ball.error < 0;
  checkSize(x.formula.refine(0, (ball) => (isClear(ball) ? B.size(ball) : undefined)));
  return x;
}
