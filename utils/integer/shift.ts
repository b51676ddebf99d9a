import { div, mul, pow, sign, sub } from './arithmetic';
import {
  checkSize,
  fitsBigInt,
  fromLarge,
  log10,
  toLarge,
  workingBase,
  type Integer,
} from './integer';
import { shiftLimbs, single, zeroLimbs } from './large/large';
import { multiply } from './large/multiply';

const LIMB_DIGITS = { 2: 16, 10: 5 };

/** floor(x · base^places). Linear time on large values when `base` is the working one. */
export function shift(x: Integer, base: 2 | 10, places: number): Integer {
  if (places === 0 || x === 0n) return x;
  if (typeof x === 'bigint' && base === 2 && places < 0) return x >> BigInt(-places);
  const log = log10(x) + places * Math.log10(base);
  if (log < -1) return sign(x) < 0 ? -1n : 0n;
  checkSize(log);
  const small = typeof x === 'bigint' && (places < 0 || fitsBigInt(log * Math.log2(10) + 1));
  if (small && base === 2) return x << BigInt(places);
  if (small || base !== workingBase()) {
    const power = pow(BigInt(base), Math.abs(places));
    return places > 0 ? mul(x, power) : div(x, power);
  }
  const limbDigits = LIMB_DIGITS[base];
  const limbs = Math.floor(places / limbDigits);
  const extra = places - limbs * limbDigits;
  const value = toLarge(x);
  const scaled = extra === 0 ? value : multiply(value, single(value.radix, base ** extra));
  const truncated = fromLarge(shiftLimbs(scaled, limbs));
  return scaled.negative && zeroLimbs(scaled) < -limbs ? sub(truncated, 1n) : truncated;
}

/** floor(x · 10^places); `places` may be negative. */
export function shiftDecimal(x: Integer, places: number): Integer {
  return shift(x, 10, places);
}

/** floor(x · 2^bits); `bits` may be negative. */
export function shiftBinary(x: Integer, bits: number): Integer {
  return shift(x, 2, bits);
}

/** The base in which x shifts in linear time. */
export function cheapBase(x: Integer): 2 | 10 {
  return typeof x === 'bigint' ? 2 : workingBase();
}
