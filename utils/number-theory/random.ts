import * as Z from '@/utils/integer';

/** Fills its argument from a secure source. */
export type Random = (bytes: Uint8Array) => void;

/** Uniform in 0 ≤ x < 2^bits. */
export function randomBits(bits: number, random: Random): Z.Integer {
  const bytes = new Uint8Array(Math.ceil(bits / 8));
  random(bytes);
  bytes[0] &= 0xff >> (bytes.length * 8 - bits);
  return Z.fromBytes(bytes);
}

/** Uniform in low ≤ x ≤ high. */
export function randomBetween(low: Z.Integer, high: Z.Integer, random: Random): Z.Integer {
  const span = Z.sub(high, low);
  const bits = Z.bitLength(span);
  for (;;) {
    const offset = randomBits(bits, random);
    if (Z.compare(offset, span) <= 0) return Z.add(low, offset);
  }
}
