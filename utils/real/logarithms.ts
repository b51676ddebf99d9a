import { CalcError } from '@/utils/errors';
import * as Q from '@/utils/rational';

import { floor, mul, rationalPower } from './arithmetic';
import * as B from './ball';
import * as elementary from './elementary';
import { logExact } from './exact';
import { constant } from './series';
import { atom, atomOf, hasPositiveBase, isExact, monomial, scale, sign, type Value } from './value';

const TEN = Q.fromInteger(10n);
const lnTen = constant((precision) => elementary.ln(B.exact(10n), precision));

export const e = (): Value => atom('e', [], (_, precision) => elementary.exp(B.ONE, precision));

/** b^(k · log_b x) as x^k. */
function undoLogarithm(y: Value, name: 'ln' | 'log'): Value | undefined {
  const logarithm = atomOf(y, name);
  return logarithm && !isExact(y) ? rationalPower(logarithm.args[0], y.factor) : undefined;
}

export function exp(y: Value): Value {
  if (isExact(y)) return rationalPower(e(), y);
  return undoLogarithm(y, 'ln') ?? atom('exp', [y], ([x], digits) => elementary.exp(x, digits));
}

export function ln(x: Value): Value {
  if (sign(x) <= 0) throw new CalcError('outOfDomain');
  if (isExact(x)) {
    if (Q.isOne(x)) return Q.ZERO;
  } else if (Q.isOne(x.factor) && !isExact(x.base)) {
    if (x.base.name === 'e') return x.exponent;
    if (x.base.name === 'exp') return scale(x.base.args[0], x.exponent);
  }
  return ofPower(x, ln) ?? atom('ln', [x], ([ball], digits) => elementary.ln(ball, digits));
}

export function log(x: Value): Value {
  if (sign(x) <= 0) throw new CalcError('outOfDomain');
  return (
    (isExact(x) ? logExact(x, TEN) : ofPower(x, log)) ??
    atom('log', [x], ([ball], digits) => B.div(elementary.ln(ball, digits), lnTen(digits), digits))
  );
}

/** log(b^k) as k · log b. */
function ofPower(x: Value, logarithm: (base: Value) => Value): Value | undefined {
  if (isExact(x) || !Q.isOne(x.factor) || Q.isOne(x.exponent) || !hasPositiveBase(x)) {
    return undefined;
  }
  return scale(logarithm(monomial(x.base, Q.ONE)), x.exponent);
}

export function pow(x: Value, y: Value): Value {
  if (isExact(y)) return rationalPower(x, y);
  const side = sign(x);
  if (side === 0) return rationalPower(x, Q.fromInteger(BigInt(sign(y))));
  if (side < 0) {
    // An exponent that may be an integer in disguise makes this throw `undetermined`.
    if (!hasPositiveBase(y)) floor(y);
    throw new CalcError('outOfDomain');
  }
  const undone = isExact(x) && Q.equals(x, TEN) ? undoLogarithm(y, 'log') : undefined;
  return undone ?? exp(mul(y, ln(x)));
}
