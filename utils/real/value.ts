/**
 * Balls can show that two numbers differ but never that they are equal. So a number that is not
 * known to be rational also keeps the shape factor · base^exponent, which is enough to see that
 * √2·√2 is 2, that π/2 is a right angle and that ln(e²) is 2.
 */
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import * as B from './ball';
import * as elementary from './elementary';
import { mulExact, powExact } from './exact';
import { Formula, type Compute } from './formula';

/** A function of values that is not simplified further. `whole` is its one argument. */
export interface Atom {
  readonly name:
    'pi' | 'e' | 'whole' | 'add' | 'mul' | 'abs' | 'exp' | 'ln' | 'log' | 'sin' | 'cos' | 'atan';
  readonly args: readonly Value[];
  readonly formula: Formula;
}

/** The base is positive if it is rational or the exponent is not whole. No part is zero. */
export interface Real {
  readonly factor: Rational;
  readonly base: Rational | Atom;
  readonly exponent: Rational;
  /** base^exponent. */
  readonly unit: Formula;
  readonly formula: Formula;
}

/** Exactness travels with the value. A Real can be refined to any number of places. */
export type Value = Rational | Real;

export const isExact = (x: Value | Atom): x is Rational => 'num' in x;
export const formulaOf = (x: Value | Atom): Formula => (isExact(x) ? Formula.of(x) : x.formula);

export const product: Compute = ([a, b], precision) => B.mul(a, b, precision);

function real(factor: Rational, base: Real['base'], exponent: Rational, unit: Formula): Real {
  const formula = Q.isOne(factor) ? unit : new Formula([Formula.of(factor), unit], product);
  return { factor, base, exponent, unit, formula };
}

export function atom(name: Atom['name'], args: Value[], compute: Compute, lostDigits = 0): Real {
  const formula = new Formula(args.map(formulaOf), compute, lostDigits);
  return real(Q.ONE, { name, args, formula }, Q.ONE, formula);
}

/** The atom that x is a rational multiple of, if it has this name. */
export const atomOf = (x: Value, name: Atom['name']): Atom | undefined =>
  !isExact(x) && !isExact(x.base) && x.base.name === name && Q.isOne(x.exponent)
    ? x.base
    : undefined;

export function scale(x: Value, by: Rational): Value {
  if (isExact(x)) return mulExact(x, by);
  return Q.isZero(by) ? by : real(mulExact(x.factor, by), x.base, x.exponent, x.unit);
}

const MAX_ROOT_DEGREE = 5;
const MAX_SQUARED_EXPONENT = 2 ** 30;

function powerFormula(base: Real['base'], exponent: Rational): Formula {
  if (Q.isOne(exponent)) return formulaOf(base);
  if (!isExact(base) && base.name === 'e') {
    return new Formula([Formula.of(exponent)], ([y], precision) => elementary.exp(y, precision));
  }
  const [count, degree] = [Z.toNumber(exponent.num), Z.toNumber(exponent.den)];
  if (degree <= MAX_ROOT_DEGREE && Math.abs(count) <= MAX_SQUARED_EXPONENT) {
    return new Formula([formulaOf(base)], ([x], precision) =>
      B.pow(degree === 1 ? x : B.root(x, degree, precision), count, precision),
    );
  }
  return new Formula([formulaOf(base), Formula.of(exponent)], ([x, y], precision) => {
    const logarithm = B.mul(y, elementary.ln(B.abs(x), precision), precision);
    const magnitude = elementary.exp(logarithm, precision);
    return Z.sign(x.mid) < 0 && !Z.isEven(exponent.num) ? B.neg(magnitude) : magnitude;
  });
}

/** base^exponent, as a rational where it is one. */
export function monomial(base: Real['base'], exponent: Rational): Value {
  if (Q.isZero(exponent)) return Q.ONE;
  if (isExact(base)) {
    const root = Q.root(base, Z.toNumber(exponent.den));
    if (root) return powExact(root, exponent.num);
  } else if (base.name === 'whole' && Q.isOne(exponent)) return base.args[0];
  return real(Q.ONE, base, exponent, powerFormula(base, exponent));
}

/** Whether two bases are written alike, looking no more than `depth` functions deep. */
export function isSameBase(a: Real['base'], b: Real['base'], depth = 6): boolean {
  if (isExact(a) || isExact(b)) return isExact(a) && isExact(b) && Q.equals(a, b);
  const isSame = (x: Value, y: Value): boolean =>
    isExact(x) || isExact(y)
      ? isExact(x) && isExact(y) && Q.equals(x, y)
      : Q.equals(x.factor, y.factor) &&
        Q.equals(x.exponent, y.exponent) &&
        isSameBase(x.base, y.base, depth - 1);
  return (
    a === b || (depth > 0 && a.name === b.name && a.args.every((x, i) => isSame(x, b.args[i])))
  );
}

export const hasPositiveBase = ({ base, exponent }: Real): boolean =>
  isExact(base) || !Q.isInteger(exponent) || ['pi', 'e', 'exp'].includes(base.name);

/** Throws `undetermined` for a zero that its shape does not reveal. */
export function sign(x: Value): -1 | 0 | 1 {
  if (isExact(x)) return Q.sign(x);
  if (hasPositiveBase(x)) return Q.sign(x.factor);
  return x.formula.refine(0, (ball) => (B.excludesZero(ball) ? Z.sign(ball.mid) : undefined));
}

export function requireExact(x: Value): Rational {
  if (!isExact(x)) throw new CalcError('notExact');
  return x;
}
