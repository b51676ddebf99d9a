import type { Base } from '@/types/value';

import { abs, compare, pow } from './arithmetic';
import { checkSize, fitsBigInt, log10, type Integer } from './integer';
import { inRadix } from './large/convert';
import { countDigits, formatDigits, largeFromBigInt, parseDigits, radixFor } from './large/digits';
import { BINARY, slice, zeroLimbs } from './large/large';
import { hasKernels, requireKernels } from './runtime';

const PREFIXES: Record<Base, string> = { 2: '0b', 8: '0o', 10: '', 16: '0x' };
/** From here the kernel finds a bigint's decimal digits sooner than the runtime does. */
const REBASE_FROM = 1n << 1000n;
const DOUBLE_DIGITS = 15;

/** Twice as fast as the runtime's own reading. */
function shortValue(digits: string): number {
  let value = 0;
  for (let i = 0; i < digits.length; i++) value = value * 10 + (digits.charCodeAt(i) - 48);
  return value;
}

/** Clean digits with an optional leading "-". */
export function parse(text: string, base: Base = 10): Integer {
  const negative = text[0] === '-';
  if (base === 10 && text.length <= DOUBLE_DIGITS && !negative) return BigInt(shortValue(text));
  const digits = text[0] > '0' ? text : text.replace(/^-?0*(?=.)/, '');
  if (fitsBigInt(digits.length * Math.log2(base))) {
    const magnitude = BigInt(PREFIXES[base] + digits);
    return negative ? -magnitude : magnitude;
  }
  checkSize((digits.length - 1) * Math.log10(base));
  requireKernels();
  return parseDigits(digits, base, negative);
}

/** Big-endian, unsigned. */
export function fromBytes(bytes: Uint8Array): Integer {
  let hex = '0';
  for (const byte of bytes) hex += (byte + 256).toString(16).slice(1);
  return parse(hex, 16);
}

/** Upper case, no prefix, with "-" when negative. */
export function toString(x: Integer, base: Base = 10): string {
  if (typeof x === 'bigint' && (base !== 10 || x < REBASE_FROM || !hasKernels())) {
    return base === 16 ? x.toString(16).toUpperCase() : x.toString(base);
  }
  const value = inRadix(typeof x === 'bigint' ? largeFromBigInt(x) : x, radixFor(base));
  const digits = formatDigits(value, base);
  return value.negative ? `-${digits}` : digits;
}

/** Up to `count` digits of the magnitude from offset `start`; 0 is the most significant. */
export function digitWindow(x: Integer, base: Base, start: number, count: number): string {
  if (typeof x === 'bigint') return toString(abs(x), base).slice(start, start + count);
  return formatDigits(inRadix(x, radixFor(base)), base, start, count);
}

/** Digits of the magnitude; 1 for zero. It converts nothing. */
export function digitCount(x: Integer, base: Base = 10): number {
  if (x === 0n) return 1;
  if (typeof x !== 'bigint' && x.radix === radixFor(base)) return countDigits(x, base);
  const log = log10(x) / Math.log10(base);
  const nearest = Math.round(log);
  if (Math.abs(log - nearest) > 1e-12 * (1 + log)) return Math.floor(log) + 1;
  if (typeof x === 'bigint') return toString(abs(x), base).length;
  return compare(abs(x), pow(BigInt(base), nearest)) < 0 ? nearest : nearest + 1;
}

export function bitLength(x: Integer): number {
  return x === 0n ? 0 : digitCount(x, 2);
}

/** The exponent of 2 in a non-zero x. */
export function trailingZeroBits(x: Integer): number {
  if (typeof x === 'bigint') return bitLength(x & -x) - 1;
  // In either radix the lowest k limbs decide the lowest 5k bits, so try a few limbs first.
  for (let limbs = 16; ; limbs *= 8) {
    const low = inRadix(slice(x, 0, limbs), BINARY);
    const zeros = zeroLimbs(low);
    const lowest = low.limbs[zeros];
    const count = zeros * 16 + 31 - Math.clz32(lowest & -lowest);
    if (limbs >= x.limbs.length || (low.limbs.length > 0 && count < 5 * limbs)) return count;
  }
}
