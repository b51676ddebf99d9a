import type { Base } from '@/types/value';
import { CalcError } from '@/utils/errors';

import { inRadix } from './large/convert';
import { largeFromBigInt, largeToBigInt, radixFor } from './large/digits';
import { DECIMAL, leadingValue, single, type Large, type Radix } from './large/large';
import { compileKernels, hasKernels, requireKernels } from './runtime';
import { thresholds } from './thresholds';

/**
 * A bigint always has at most `bigints.bits` bits, and a Large always more than 1,024. Between
 * the two a value may be either, which spares a conversion where results hover at the boundary.
 */
export type Integer = bigint | Large;

/** No Integer has more decimal digits than this; operations past it throw `tooLarge`. */
export const MAX_DIGITS = 100_000_000;

/** Two values of `log10` that differ by more than this are in the right order. */
export const CLEAR_GAP = 1e-6;

const MIN_LARGE_LIMBS = 66;
const EXACT_IN_DOUBLE = 1n << 53n;
const PAST_DOUBLES = 1n << 1024n;

type Bounds = { bits: number } & Record<'upper' | 'lower' | 'halfUpper' | 'halfLower', bigint>;

function boundsFor(bits: number): Bounds {
  const [upper, halfUpper] = [bits, bits / 2].map((count) => 1n << BigInt(count));
  return { bits, upper, lower: -upper, halfUpper, halfLower: -halfUpper };
}

/** Without kernels: the product of two still fits Hermes' cap of 65,536 bits. */
let bigints = boundsFor(32_000);
let workingRadix: Radix = DECIMAL;

/** Call once, before any arithmetic. Until then, large values throw `needsWebAssembly`. */
export function installKernels(wasm: BufferSource): void {
  compileKernels(wasm);
  bigints = boundsFor(thresholds.bigintBits);
}

/**
 * Runs `work` with large values computed in the radix that prints in `base` with no conversion.
 * The default is decimal. Only speed depends on it.
 */
export function workingInBase<T>(base: Base, work: () => T): T {
  const outer = workingRadix;
  workingRadix = radixFor(base);
  try {
    return work();
  } finally {
    workingRadix = outer;
  }
}

export function workingBase(): 2 | 10 {
  return workingRadix === DECIMAL ? 10 : 2;
}

export function fitsBigInt(bits: number): boolean {
  return bits <= bigints.bits;
}

/** Refuses, before any work, a result whose magnitude is about 10^log. */
export function checkSize(log: number): void {
  if (log >= MAX_DIGITS) throw new CalcError('tooLarge');
  if (!fitsBigInt(log * Math.log2(10))) requireKernels();
}

export function toLarge(x: Integer): Large {
  if (typeof x !== 'bigint') return inRadix(x, workingRadix);
  requireKernels();
  return x >= 0n && x < 65_536n
    ? single(workingRadix, Number(x))
    : inRadix(largeFromBigInt(x), workingRadix);
}

export function fromLarge(x: Large): Integer {
  return x.limbs.length < MIN_LARGE_LIMBS ? largeToBigInt(x) : x;
}

export function isSmall(x: bigint): boolean {
  return x < bigints.upper && x > bigints.lower;
}

/** Unless one factor is, their product is too long for a bigint. */
export function isHalfSize(x: bigint): boolean {
  return x < bigints.halfUpper && x > bigints.halfLower;
}

export function fromBigInt(x: bigint): Integer {
  return isSmall(x) ? x : toLarge(x);
}

/** For values known to fit the runtime's own BigInt. */
export function toBigInt(x: Integer): bigint {
  return typeof x === 'bigint' ? x : largeToBigInt(x);
}

export function fromNumber(n: number): Integer {
  return BigInt(n);
}

/** The nearest double, or ±Infinity. */
export function toNumber(x: Integer): number {
  if (typeof x !== 'bigint') return x.negative ? -Infinity : Infinity;
  // On Hermes 0.12, which has no kernels, Number(bigint) is wrong or crashes from 2^63 up.
  if (hasKernels()) return Number(x);
  const size = x < 0n ? -x : x;
  if (size < EXACT_IN_DOUBLE) return Number(x);
  const magnitude = size < PAST_DOUBLES ? Number(`0x${size.toString(16)}`) : Infinity;
  return x < 0n ? -magnitude : magnitude;
}

/** log10 of the magnitude, to about 14 digits; −Infinity for 0. Constant time on large values. */
export function log10(x: Integer): number {
  if (typeof x !== 'bigint') {
    return Math.log10(leadingValue(x, 5)) + (x.limbs.length - 5) * Math.log10(x.radix);
  }
  if (x === 1n) return 0;
  const near = Math.abs(toNumber(x));
  if (near < Infinity) return Math.log10(near);
  // Too long for a double: take away 960 bits at a time, or 15 times that.
  const shift = x >> 15_360n === (x < 0n ? -1n : 0n) ? 960 : 14_400;
  return log10(x >> BigInt(shift)) + shift * Math.log10(2);
}
