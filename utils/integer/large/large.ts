import { newLimbs } from './pool';

/** A limb is five decimal digits or sixteen bits: one coefficient of a transform either way. */
export const DECIMAL = 100_000;
export const BINARY = 65_536;
export type Radix = typeof DECIMAL | typeof BINARY;

/**
 * A sign and a magnitude. Limbs lie in [0, radix), least significant first, and the last is not
 * zero; zero has none and is not negative. Limbs are shared between values and never changed.
 * The functions in this folder take operands of one radix.
 */
export interface Large {
  readonly radix: Radix;
  readonly limbs: Int32Array;
  readonly negative: boolean;
}

/** Takes over `limbs`, which may have leading zeros. */
export function large(radix: Radix, limbs: Int32Array, negative = false): Large {
  let count = limbs.length;
  while (count > 0 && limbs[count - 1] === 0) count--;
  return {
    radix,
    limbs: count < limbs.length ? limbs.subarray(0, count) : limbs,
    negative: negative && count > 0,
  };
}

/** A whole number below the radix. */
export function single(radix: Radix, limb: number): Large {
  const limbs = newLimbs(limb === 0 ? 0 : 1);
  if (limb !== 0) limbs[0] = limb;
  return large(radix, limbs);
}

export function withSign(x: Large, negative: boolean): Large {
  return x.negative === negative ? x : large(x.radix, x.limbs, negative);
}

export function negate(x: Large): Large {
  return withSign(x, !x.negative);
}

/** Limbs `from` to `to` − 1 of x, with its sign. */
export function slice(x: Large, from: number, to = x.limbs.length): Large {
  return large(x.radix, x.limbs.subarray(from, to), x.negative);
}

/** x · radix^places, rounded toward zero. */
export function shiftLimbs(x: Large, places: number): Large {
  if (places === 0 || x.limbs.length === 0) return x;
  if (places < 0) return slice(x, -places);
  const limbs = newLimbs(x.limbs.length + places);
  limbs.set(x.limbs, places);
  return large(x.radix, limbs, x.negative);
}

/** How many of the lowest limbs of a non-zero x are zero. */
export function zeroLimbs({ limbs }: Large): number {
  let count = 0;
  while (limbs[count] === 0) count++;
  return count;
}

/** The top `count` limbs of the magnitude, as a double. */
export function leadingValue({ limbs, radix }: Large, count: number): number {
  let value = 0;
  for (let i = limbs.length - 1; i >= Math.max(0, limbs.length - count); i--) {
    value = value * radix + limbs[i];
  }
  return value;
}

export function compareMagnitudes({ limbs: a }: Large, { limbs: b }: Large): number {
  if (a.length !== b.length) return a.length - b.length;
  let i = a.length - 1;
  while (i >= 0 && a[i] === b[i]) i--;
  return i < 0 ? 0 : a[i] - b[i];
}
