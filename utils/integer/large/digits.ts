// Text for limbs whose radix is a power of the base, or a power of two like it: linear time.
import type { Base } from '@/types/value';
import { spend } from '@/utils/meter';

import { withWorkspace } from '../runtime';
import { BINARY, DECIMAL, large, type Large, type Radix } from './large';
import { newLimbs } from './pool';

const LIMB_DIGITS = 5;
const LIMB_BITS = 16;
const ZERO = 48;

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

let decoder: TextDecoder | undefined;

/** Up to `count` digits of a non-zero magnitude, from the `start`th most significant. */
export function formatDigits(x: Large, base: Base, start = 0, count = Infinity): string {
  const high = countDigits(x, base) - start;
  const low = Math.max(0, high - count);
  if (high <= low) return '';
  spend(high - low);
  // Three limbs hold a whole number of digits in every base.
  const group = base === 10 ? 3 * LIMB_DIGITS : (3 * LIMB_BITS) / bitsPerDigit(base);
  const first = Math.floor(low / group);
  const last = Math.ceil(high / group);
  const size = 3 * (last - first);
  return withWorkspace((space) => {
    const limbs = space.allocate(size * 4);
    const codes = space.allocate((last - first) * group);
    space.ints[limbs / 4 + size - 1] = space.ints[limbs / 4 + size - 2] = 0;
    space.write(limbs, size < x.limbs.length ? x.limbs.subarray(3 * first, 3 * last) : x.limbs);
    if (base === 10) space.kernels.printDecimal(codes, limbs, size);
    else space.kernels.printBits(codes, limbs, size, bitsPerDigit(base));
    const digits = new Uint8Array(space.ints.buffer, codes + last * group - high, high - low);
    return (decoder ??= new TextDecoder()).decode(digits);
  });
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
