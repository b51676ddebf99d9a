// Text for limbs whose radix is a power of the base, or a power of two like it: linear time.
import type { Base } from '@/types/value';
import { spend } from '@/utils/meter';

import { BINARY, DECIMAL, large, type Large, type Radix } from './large';
import { newLimbs } from './pool';

const LIMB_DIGITS = 5;
const LIMB_BITS = 16;
const ZERO = 48;
const DIGIT_CODES = Uint8Array.from('0123456789ABCDEF', (digit) => digit.charCodeAt(0));

export function radixFor(base: Base): Radix {
  return base === 10 ? DECIMAL : BINARY;
}

export function bitsPerDigit(base: Base): number {
  return 31 - Math.clz32(base);
}

/** Digits of the magnitude, in a base that suits its radix. */
export function countDigits({ limbs }: Large, base: Base): number {
  const rest = limbs.length - 1;
  if (base === 10) return rest * LIMB_DIGITS + String(limbs[rest]).length;
  return Math.ceil((rest * LIMB_BITS + 32 - Math.clz32(limbs[rest])) / bitsPerDigit(base));
}

function parseDecimal(text: string): Int32Array {
  const limbs = newLimbs(Math.ceil(text.length / LIMB_DIGITS));
  let end = text.length;
  for (let i = 0; end >= LIMB_DIGITS; i++, end -= LIMB_DIGITS) {
    limbs[i] =
      text.charCodeAt(end - 5) * 10_000 +
      text.charCodeAt(end - 4) * 1000 +
      text.charCodeAt(end - 3) * 100 +
      text.charCodeAt(end - 2) * 10 +
      text.charCodeAt(end - 1) -
      ZERO * 11_111;
  }
  if (end > 0) limbs[limbs.length - 1] = Number(text.slice(0, end));
  return limbs;
}

/** Letters, in either case, have bit 6 set and count from 1 in their low four bits. */
function digitAt(text: string, index: number): number {
  const code = text.charCodeAt(index);
  return (code & 15) + (code >> 6) * 9;
}

function parseBits(text: string, width: number): Int32Array {
  const limbs = newLimbs(Math.ceil((text.length * width) / LIMB_BITS));
  let pending = 0;
  let bits = 0;
  let count = 0;
  let i = text.length - 1;
  for (; width === 4 && i >= 3; i -= 4) {
    const high = (digitAt(text, i - 3) << 12) | (digitAt(text, i - 2) << 8);
    limbs[count++] = high | (digitAt(text, i - 1) << 4) | digitAt(text, i);
  }
  for (; i >= 0; i--) {
    pending |= digitAt(text, i) << bits;
    bits += width;
    if (bits >= LIMB_BITS) {
      limbs[count++] = pending & (BINARY - 1);
      pending >>= LIMB_BITS;
      bits -= LIMB_BITS;
    }
  }
  if (bits > 0) limbs[count] = pending;
  return limbs;
}

/** `text` is digits alone. */
export function parseDigits(text: string, base: Base, negative: boolean): Large {
  spend(text.length);
  const limbs = base === 10 ? parseDecimal(text) : parseBits(text, bitsPerDigit(base));
  return large(radixFor(base), limbs, negative);
}

const shortCodes = new Uint8Array(16_384);

/** Room for `count` character codes, valid until the next call. */
function codesFor(count: number): Uint8Array {
  return count <= shortCodes.length ? shortCodes.subarray(0, count) : new Uint8Array(count);
}

function decimalCodes(limbs: Int32Array, low: number, high: number): Uint8Array {
  const first = Math.floor(low / LIMB_DIGITS);
  const last = Math.ceil(high / LIMB_DIGITS);
  const codes = codesFor((last - first) * LIMB_DIGITS);
  for (let i = last - 1, at = 0; i >= first; i--, at += LIMB_DIGITS) {
    const limb = limbs[i];
    const tens = (limb / 10) | 0;
    const hundreds = (limb / 100) | 0;
    const thousands = (limb / 1000) | 0;
    const top = (limb / 10_000) | 0;
    codes[at] = ZERO + top;
    codes[at + 1] = ZERO + thousands - top * 10;
    codes[at + 2] = ZERO + hundreds - thousands * 10;
    codes[at + 3] = ZERO + tens - hundreds * 10;
    codes[at + 4] = ZERO + limb - tens * 10;
  }
  return codes.subarray(last * LIMB_DIGITS - high, last * LIMB_DIGITS - low);
}

function bitCodes(limbs: Int32Array, low: number, high: number, width: number): Uint8Array {
  const codes = codesFor(high - low);
  const mask = (1 << width) - 1;
  let next = Math.floor((low * width) / LIMB_BITS);
  let bits = LIMB_BITS - ((low * width) % LIMB_BITS);
  let pending = limbs[next++] >> (LIMB_BITS - bits);
  for (let at = codes.length - 1; at >= 0; at--) {
    // Whole limbs of hexadecimal digits, by far the commonest case, need no bookkeeping.
    for (; width === 4 && bits === 0 && at > 3; at -= 4) {
      const limb = limbs[next++];
      codes[at] = DIGIT_CODES[limb & 15];
      codes[at - 1] = DIGIT_CODES[(limb >> 4) & 15];
      codes[at - 2] = DIGIT_CODES[(limb >> 8) & 15];
      codes[at - 3] = DIGIT_CODES[limb >> 12];
    }
    if (bits < width) {
      if (next < limbs.length) pending |= limbs[next++] << bits;
      bits += LIMB_BITS;
    }
    codes[at] = DIGIT_CODES[pending & mask];
    pending >>= width;
    bits -= width;
  }
  return codes;
}

let decoder: TextDecoder | undefined;

/** Up to `count` digits of a non-zero magnitude, from the `start`th most significant. */
export function formatDigits(x: Large, base: Base, start = 0, count = Infinity): string {
  const high = countDigits(x, base) - start;
  const low = Math.max(0, high - count);
  if (high <= low) return '';
  spend(high - low);
  return (decoder ??= new TextDecoder()).decode(
    base === 10
      ? decimalCodes(x.limbs, low, high)
      : bitCodes(x.limbs, low, high, bitsPerDigit(base)),
  );
}

/** In the binary radix, which is linear time. */
export function largeFromBigInt(x: bigint): Large {
  const negative = x < 0n;
  return parseDigits((negative ? -x : x).toString(16), 16, negative);
}

export function largeToBigInt(x: Large): bigint {
  if (x.limbs.length === 0) return 0n;
  const magnitude = BigInt(x.radix === DECIMAL ? formatDigits(x, 10) : `0x${formatDigits(x, 16)}`);
  return x.negative ? -magnitude : magnitude;
}
