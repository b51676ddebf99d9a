/** What each input of the finance tools may be. Each reader throws the code that says so. */
import type { ErrorCode } from '@/types/errors';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

const HUNDRED = Q.fromInteger(100n);
const MAX_AMOUNT = Q.parse('1e18');
const MAX_YEARS = HUNDRED;
const MAX_MONTHS = Q.fromInteger(1200n);
const MAX_COMPOUNDS = Q.fromInteger(1_000_000n);
/** Thirty decimal places. The length of a loan's exact payment grows with it. */
const MAX_DENOMINATOR = Z.shiftDecimal(1n, 30);

function check(holds: boolean, code: ErrorCode): void {
  if (!holds) throw new CalcError(code);
}

const isUpTo = (x: Rational, most: Rational): boolean => Q.sign(x) > 0 && Q.compare(x, most) <= 0;

function short(x: Rational): Rational {
  check(Z.compare(x.den, MAX_DENOMINATOR) <= 0, 'tooManyPlaces');
  return x;
}

function count(x: Rational, most: Rational, code: ErrorCode): number {
  check(Q.isInteger(x) && isUpTo(x, most), code);
  return Z.toNumber(x.num);
}

export function toCents(amount: Rational): Integer {
  check(isUpTo(amount, MAX_AMOUNT), 'amountOutOfRange');
  const cents = Q.mul(amount, HUNDRED);
  check(Q.isInteger(cents), 'fractionOfCent');
  return cents.num;
}

export function toPercent(percent: Rational): Rational {
  check(Q.isZero(percent) || isUpTo(percent, HUNDRED), 'rateOutOfRange');
  return short(percent);
}

export function toYears(years: Rational): Rational {
  check(isUpTo(years, MAX_YEARS), 'yearsOutOfRange');
  return short(years);
}

export const toMonths = (x: Rational): number => count(x, MAX_MONTHS, 'monthsOutOfRange');
export const toCompounds = (x: Rational): number => count(x, MAX_COMPOUNDS, 'compoundsOutOfRange');

/** The rate for one period, from the percentage for a year. */
export const periodRate = (percent: Rational, periodsPerYear: number): Rational =>
  Q.div(percent, Q.fromInteger(Z.fromNumber(100 * periodsPerYear)));
