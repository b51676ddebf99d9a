import type { AngleUnit } from '@/types/value';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import { abs, add, div, isShort, mul, neg, sqrt, sub } from './arithmetic';
import * as B from './ball';
import * as elementary from './elementary';
import { addExact, mulExact } from './exact';
import * as series from './series';
import { checkSize } from './size';
import { atom, atomOf, formulaOf, isExact, scale, sign, type Value } from './value';

const integer = (n: number): Rational => Q.fromInteger(Z.fromNumber(n));
const RIGHT_ANGLE = integer(90);
const HALF_TURN = integer(180);

type Wave = 'sin' | 'cos';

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

/** The angle in degrees, where that is rational. */
function exactDegrees(x: Value, unit: AngleUnit): Rational | undefined {
  if (isExact(x)) return unit === 'deg' || Q.isZero(x) ? x : undefined;
  return unit === 'rad' && atomOf(x, 'pi') ? mulExact(x.factor, HALF_TURN) : undefined;
}

function waveOfRadians(name: Wave, radians: Value): Value {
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

/**
 * Brings the angle within 45° exactly. No digits then cancel beside a zero or a pole, and equal
 * values such as sin 160° and cos 70° have one shape.
 */
function waveOfDegrees(name: Wave, degrees: Rational): Value {
  const rightAngles = Q.round(Q.div(degrees, RIGHT_ANGLE));
  const rest = addExact(degrees, Q.fromInteger(Z.mul(rightAngles, -90n)));
  const quadrant = (Z.toNumber(Z.mod(rightAngles, 4n)) + (name === 'cos' ? 1 : 0)) % 4;
  const isSine = quadrant % 2 === 0;
  const acute = Q.abs(rest);
  const square =
    Q.isInteger(acute) && SINE_SQUARED.get(Q.toNumber(isSine ? acute : Q.sub(RIGHT_ANGLE, acute)));
  const size = square ? sqrt(square) : waveOfRadians(isSine ? 'sin' : 'cos', toRadians(acute));
  const ofRest = isSine && Q.sign(rest) < 0 ? neg(size) : size;
  return quadrant < 2 ? ofRest : neg(ofRest);
}

function wave(name: Wave, x: Value, unit: AngleUnit): Value {
  const degrees = exactDegrees(x, unit);
  if (degrees) return waveOfDegrees(name, degrees);
  return waveOfRadians(name, unit === 'deg' ? toRadians(x) : x);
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

function checkWithinOne(x: Value): void {
  if (sign(sub(Q.ONE, abs(x))) < 0) throw new CalcError('outOfDomain');
}

export function asin(x: Value, unit: AngleUnit): Value {
  const degrees = exactAngle(x, (square) => square);
  if (degrees !== undefined) return fromDegrees(degrees, unit);
  checkWithinOne(x);
  return fromRadians(arctangent(div(x, sqrt(sub(Q.ONE, mul(x, x))))), unit);
}

/** By the half angle's tangent, since 90° − asin x would cancel near 1. */
export function acos(x: Value, unit: AngleUnit): Value {
  const degrees = exactAngle(x, (square) => square);
  if (degrees !== undefined) return fromDegrees(90 - degrees, unit);
  checkWithinOne(x);
  const half = arctangent(div(sqrt(sub(Q.ONE, x)), sqrt(add(Q.ONE, x))));
  return fromRadians(scale(half, integer(2)), unit);
}
