import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';

import { fromInteger, isInteger, log10, of, ZERO, type Rational } from './arithmetic';

/** gcd(n, prime^limit), looking only as far as the prime keeps dividing. */
function sharedPower(n: Integer, prime: Integer, limit: number): Integer {
  for (let count = 16; ; count *= 4) {
    const power = Z.pow(prime, Math.min(count, limit));
    const shared = Z.gcd(power, Z.mod(n, power));
    if (count >= limit || !Z.equals(shared, power)) return shared;
  }
}

/** digits · 10^exponent, for unsigned decimal digits. Only twos or fives can cancel. */
export function fromDigits(digits: string, exponent: number): Rational {
  if (exponent === 0) return fromInteger(Z.parse(digits));
  let end = digits.length;
  while (end > 0 && digits[end - 1] === '0') end--;
  if (end === 0) return ZERO;
  const num = Z.parse(digits.slice(0, end));
  const places = end - digits.length - exponent;
  if (places <= 0) return fromInteger(Z.shiftDecimal(num, -places));
  const den = Z.shiftDecimal(1n, places);
  const shared = sharedPower(num, digits[end - 1] === '5' ? 5n : 2n, places);
  return shared === 1n ? { num, den } : { num: Z.div(num, shared), den: Z.div(den, shared) };
}

/** Clean text as programs write it: `-12`, `3/4`, `1.25` or `1e-7`. */
export function parse(text: string): Rational {
  if (text[0] === '-') {
    const { num, den } = parse(text.slice(1));
    return { num: Z.neg(num), den };
  }
  const [top, bottom] = text.split('/');
  if (bottom !== undefined) return of(Z.parse(top), Z.parse(bottom));
  const [mantissa, exponent = '0'] = text.split(/e/i);
  const [whole, fraction = ''] = mantissa.split('.');
  return fromDigits(whole + fraction, Number(exponent) - fraction.length);
}

/** `p/q`, or just `p` for an integer. */
export const toString = (x: Rational): string =>
  isInteger(x) ? Z.toString(x.num) : `${Z.toString(x.num)}/${Z.toString(x.den)}`;

/** x · 10^places rounded half-even, and whether the rounding changed it. */
export function toScaled(x: Rational, places: number): { scaled: Integer; rounded: boolean } {
  const [below, remainder] = Z.divMod(Z.shiftDecimal(x.num, places), x.den);
  const side = Z.compare(Z.add(remainder, remainder), x.den);
  const up = side > 0 || (side === 0 && !Z.isEven(below));
  return { scaled: up ? Z.add(below, 1n) : below, rounded: remainder !== 0n };
}

/** Half-even. */
export const round = (x: Rational): Integer => (isInteger(x) ? x.num : toScaled(x, 0).scaled);

/** scaled / 10^places written with a point and exactly `places` decimals. */
export function scaledToString(scaled: Integer, places: number): string {
  if (places === 0) return Z.toString(scaled);
  const digits = Z.toString(Z.abs(scaled)).padStart(places + 1, '0');
  return `${Z.sign(scaled) < 0 ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** Rounded half-even to exactly `places` decimals; never "-0.00". */
export const toFixed = (x: Rational, places: number): string =>
  scaledToString(toScaled(x, places).scaled, places);

/** A double within one unit in the last place, or ±Infinity. */
export function toNumber(x: Rational): number {
  if (isInteger(x)) return Z.toNumber(x.num);
  const places = 20 - Math.floor(log10(x));
  return Number(`${Z.toString(Z.div(Z.shiftDecimal(x.num, places), x.den))}e${-places}`);
}
