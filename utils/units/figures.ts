/** How many digits a conversion shows. Only zero is ever written as zero. */
import type { Figure } from '@/types/converter';
import * as Z from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

const EXACT_DIGITS = 30;
const ROUNDED_DIGITS = 12;
const SMALL_MONEY_DIGITS = 3;
/** Outside these powers of ten a figure takes an exponent. */
const PLAIN = { lowest: -6, highest: 20 };

/** x · 10^places, only to compare or round: lowest terms would cost a gcd of the whole length. */
const shift = ({ num, den }: Rational, places: number): Rational => ({
  num: Z.shiftDecimal(num, Math.max(places, 0)),
  den: Z.shiftDecimal(den, Math.max(-places, 0)),
});

/** The power of ten of the first digit of x ≠ 0. */
function magnitude(x: Rational): number {
  const nearest = Math.round(Q.log10(x));
  return Q.compare(Q.abs(x), shift(Q.ONE, nearest)) < 0 ? nearest - 1 : nearest;
}

function toPlaces(x: Rational, places: number): Figure {
  const { scaled, rounded } = Q.toScaled(x, places);
  return { raw: Q.scaledToString(scaled, places), rounded };
}

/** Half-even. A rounded figure keeps its trailing zeros, and a plain one all its whole digits. */
function toDigits(x: Rational, digits: number): Figure {
  const first = magnitude(x);
  const { scaled, rounded } = Q.toScaled(shift(x, -first), digits - 1);
  const carry = Z.digitCount(scaled, 10) - digits;
  const power = first + carry;
  if (power >= PLAIN.lowest && power <= PLAIN.highest) {
    return trim(toPlaces(x, Math.max(digits - 1 - power, 0)));
  }
  const raw = Q.scaledToString(Z.div(scaled, carry ? 10n : 1n), digits - 1);
  return { raw: `${trim({ raw, rounded }).raw}e${power}`, rounded };
}

const trim = ({ raw, rounded }: Figure): Figure => ({
  raw: rounded || !raw.includes('.') ? raw : raw.replace(/\.?0*$/, ''),
  rounded,
});

/** Exact where 30 digits are enough, and otherwise rounded to 12. */
export function measureFigure(x: Rational): Figure {
  if (Q.isZero(x)) return { raw: '0', rounded: false };
  const whole = toDigits(x, EXACT_DIGITS);
  return whole.rounded ? toDigits(x, ROUNDED_DIGITS) : whole;
}

/** To the cent, or to three digits below 0.1. */
export function moneyFigure(x: Rational): Figure {
  const power = Q.isZero(x) ? 0 : magnitude(x);
  if (power > PLAIN.highest) return measureFigure(x);
  return power < -1 ? toDigits(x, SMALL_MONEY_DIGITS) : toPlaces(x, 2);
}
