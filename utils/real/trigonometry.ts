import type { AngleUnit } from '@/types/value';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import { abs, div, isShort, mul, neg, sqrt, sub } from './arithmetic';
import * as B from './ball';
import * as elementary from './elementary';
import { modExact, mulExact } from './exact';
import * as series from './series';
import { checkSize } from './size';
import { atom, atomOf, formulaOf, isExact, scale, sign, type Value } from './value';

const integer = (n: number): Rational => Q.fromInteger(Z.fromNumber(n));
const HALF_TURN = integer(180);

/** The only rational angles of the first quadrant whose sine has a rational square (Niven). */
const SINE_SQUARED = new Map<number, Rational>([
  [0, Q.ZERO],
  [30, { num: 1n, den: 4n }],
  [45, { num: 1n, den: 2n }],
  [60, { num: 3n, den: 4n }],
  [90, Q.ONE],
]);

/** Below this size an angle's whole digits come out of the spare precision. */
const LARGE_ANGLE_DIGITS = 40;

export const pi = (): Value => atom('pi', [], (_, precision) => series.pi(precision));

const toRadians = (degrees: Value): Value => mul(scale(degrees, Q.reciprocal(HALF_TURN)), pi());
const fromRadians = (radians: Value, unit: AngleUnit): Value =>
  unit === 'rad' ? radians : scale(div(radians, pi()), HALF_TURN);
const fromDegrees = (degrees: number, unit: AngleUnit): Value =>
  unit === 'deg' ? integer(degrees) : toRadians(integer(degrees));

/** The angle in degrees, less whole turns, where that is rational. */
function exactDegrees(x: Value, unit: AngleUnit): Rational | undefined {
  if (isExact(x)) return unit === 'deg' || Q.isZero(x) ? reduce(x) : undefined;
  return unit === 'rad' && atomOf(x, 'pi') ? reduce(mulExact(x.factor, HALF_TURN)) : undefined;
}

/** Small negative angles stay as they are, since adding a turn would bury their digits. */
const reduce = (degrees: Rational): Rational =>
  modExact(degrees, integer(Q.sign(degrees) < 0 ? -360 : 360));

function exactSine(degrees: number): Value | undefined {
  const angle = (degrees + 360) % 360;
  const square = SINE_SQUARED.get(Math.min(angle % 180, 180 - (angle % 180)));
  return square && (angle > 180 ? neg(sqrt(square)) : sqrt(square));
}

function wave(name: 'sin' | 'cos', x: Value, unit: AngleUnit): Value {
  const degrees = exactDegrees(x, unit);
  if (degrees && Q.isInteger(degrees)) {
    const known = exactSine(Q.toNumber(degrees) + (name === 'cos' ? 90 : 0));
    if (known) return known;
  }
  const radians = degrees ? toRadians(degrees) : unit === 'deg' ? toRadians(x) : x;
  const ball = formulaOf(radians).enclose();
  const wholeDigits = B.excludesZero(ball) ? Math.ceil(B.size(ball)) : 0;
  checkSize(wholeDigits - 1);
  return atom(
    name,
    [radians],
    ([angle], precision) => elementary.sinCos(angle, precision)[name === 'sin' ? 0 : 1],
    wholeDigits > LARGE_ANGLE_DIGITS ? wholeDigits : 0,
  );
}

export const sin = (x: Value, unit: AngleUnit): Value => wave('sin', x, unit);
export const cos = (x: Value, unit: AngleUnit): Value => wave('cos', x, unit);

export function tan(x: Value, unit: AngleUnit): Value {
  const cosine = cos(x, unit);
  if (sign(cosine) === 0) throw new CalcError('outOfDomain');
  return div(sin(x, unit), cosine);
}

/** The angle in degrees whose sine has x's sign and this square, if it is one of the table's. */
function exactAngle(x: Value, sineSquared: (square: Rational) => Rational): number | undefined {
  const square = isExact(x) && !isShort(x) ? x : mul(x, x);
  if (!isShort(square)) return undefined;
  const wanted = sineSquared(square);
  const found = Array.from(SINE_SQUARED).find(([, known]) => Q.equals(known, wanted));
  return found && sign(x) * found[0];
}

const arctangent = (x: Value): Value =>
  atom('atan', [x], ([slope], precision) => elementary.atan(slope, precision));

export function atan(x: Value, unit: AngleUnit): Value {
  const degrees = exactAngle(x, (square) => Q.div(square, Q.add(square, Q.ONE)));
  return degrees === undefined ? fromRadians(arctangent(x), unit) : fromDegrees(degrees, unit);
}

export function asin(x: Value, unit: AngleUnit): Value {
  const degrees = exactAngle(x, (square) => square);
  if (degrees !== undefined) return fromDegrees(degrees, unit);
  if (sign(sub(Q.ONE, abs(x))) < 0) throw new CalcError('outOfDomain');
  return fromRadians(arctangent(div(x, sqrt(sub(Q.ONE, mul(x, x))))), unit);
}

export const acos = (x: Value, unit: AngleUnit): Value => sub(fromDegrees(90, unit), asin(x, unit));
