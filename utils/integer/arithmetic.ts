import { CalcError } from '@/utils/errors';
import { spend } from '@/utils/meter';

import {
  checkSize,
  CLEAR_GAP,
  fitsBigInt,
  fromBigInt,
  fromLarge,
  isHalfSize,
  isSmall,
  log10,
  toLarge,
  toNumber,
  type Integer,
} from './integer';
import { add as addLarge, subtract } from './large/add';
import { divide } from './large/divide';
import { compareMagnitudes, negate, withSign } from './large/large';
import { multiply } from './large/multiply';

export function sign(x: Integer): -1 | 0 | 1 {
  if (typeof x !== 'bigint') return x.negative ? -1 : 1;
  return x > 0n ? 1 : x === 0n ? 0 : -1;
}

export function compare(a: Integer, b: Integer): -1 | 0 | 1 {
  if (typeof a === 'bigint' && typeof b === 'bigint') return a < b ? -1 : a === b ? 0 : 1;
  const side = sign(a);
  if (side !== sign(b)) return side > sign(b) ? 1 : -1;
  const gap = log10(a) - log10(b);
  const order =
    side * (Math.abs(gap) > CLEAR_GAP ? gap : compareMagnitudes(toLarge(a), toLarge(b)));
  return order > 0 ? 1 : order < 0 ? -1 : 0;
}

export function equals(a: Integer, b: Integer): boolean {
  return a === b || ((typeof a !== 'bigint' || typeof b !== 'bigint') && compare(a, b) === 0);
}

export function isEven(x: Integer): boolean {
  return typeof x === 'bigint' ? (x & 1n) === 0n : x.limbs[0] % 2 === 0;
}

export function neg(x: Integer): Integer {
  return typeof x === 'bigint' ? -x : negate(x);
}

export function abs(x: Integer): Integer {
  return sign(x) < 0 ? neg(x) : x;
}

export function add(a: Integer, b: Integer): Integer {
  if (typeof a === 'bigint' && typeof b === 'bigint') return fromBigInt(a + b);
  return fromLarge(addLarge(toLarge(a), toLarge(b)));
}

export function sub(a: Integer, b: Integer): Integer {
  if (typeof a === 'bigint' && typeof b === 'bigint') return fromBigInt(a - b);
  return fromLarge(subtract(toLarge(a), toLarge(b)));
}

export function mul(a: Integer, b: Integer): Integer {
  if (typeof a === 'bigint' && typeof b === 'bigint' && (isHalfSize(a) || isHalfSize(b))) {
    const product = a * b;
    // Otherwise the factors are converted, which is less work than converting their product.
    if (isSmall(product)) return product;
  }
  if (a === 1n) return b;
  if (b === 1n) return a;
  checkSize(log10(a) + log10(b));
  const left = toLarge(a);
  return fromLarge(multiply(left, a === b ? left : toLarge(b)));
}

function divideLarge(a: Integer, b: Integer): [quotient: Integer, remainder: Integer] {
  if (b === 1n) return [a, 0n];
  const [x, y] = [toLarge(a), toLarge(b)];
  const [quotient, rest] = divide(withSign(x, false), withSign(y, false)).map(fromLarge);
  const signed = x.negative ? neg(rest) : rest;
  if (x.negative === y.negative) return [quotient, signed];
  return rest === 0n ? [neg(quotient), 0n] : [sub(-1n, quotient), add(signed, b)];
}

/** Floored: the remainder has the divisor's sign. Throws `divisionByZero`. */
export function divMod(a: Integer, b: Integer): [quotient: Integer, remainder: Integer] {
  if (b === 0n) throw new CalcError('divisionByZero');
  if (typeof a !== 'bigint' || typeof b !== 'bigint') return divideLarge(a, b);
  const quotient = a / b;
  const rest = a - quotient * b;
  return rest !== 0n && rest < 0n !== b < 0n ? [quotient - 1n, rest + b] : [quotient, rest];
}

export function div(a: Integer, b: Integer): Integer {
  if (typeof a === 'bigint' && typeof b === 'bigint' && a >= 0n && b > 0n) return a / b;
  if (sign(a) < 0 || sign(b) <= 0 || b === 1n) return divMod(a, b)[0];
  return fromLarge(divide(toLarge(a), toLarge(b))[0]);
}

export function mod(a: Integer, b: Integer): Integer {
  if (typeof a === 'bigint' && typeof b === 'bigint' && a >= 0n && b > 0n) return a % b;
  return divMod(a, b)[1];
}

function timesSmall(a: Integer, b: Integer): Integer {
  return (a as bigint) * (b as bigint);
}

/** `exponent` is a whole number ≥ 0. */
export function pow(x: Integer, exponent: number): Integer {
  if (exponent === 0) return 1n;
  const base = toNumber(x);
  if (Math.abs(base) <= 1) return exponent % 2 === 0 ? abs(x) : x;
  const log = (Number.isFinite(base) ? Math.log10(Math.abs(base)) : log10(x)) * exponent;
  checkSize(log);
  let bit = 30 - Math.clz32(exponent);
  // The first steps fit a double.
  let start = base;
  for (; bit >= 0; bit--) {
    const next = start * start * ((exponent >> bit) & 1 ? base : 1);
    if (Math.abs(next) > Number.MAX_SAFE_INTEGER) break;
    start = next;
  }
  const times = typeof x === 'bigint' && fitsBigInt(log * Math.log2(10) + 1) ? timesSmall : mul;
  let result = start === base ? x : BigInt(start);
  for (; bit >= 0; bit--) {
    result = times(result, result);
    if ((exponent >> bit) & 1) result = times(result, x);
  }
  return result;
}

/** By a balanced tree, so that the factors of each product are of like size. */
export function product(factors: readonly Integer[], from = 0, to = factors.length): Integer {
  if (to - from < 2) return to > from ? factors[from] : 1n;
  spend(200);
  const middle = (from + to) >> 1;
  return mul(product(factors, from, middle), product(factors, middle, to));
}
