/**
 * Radix conversion, in either direction, with no division. The limbs are cut into leaves, and
 * neighbours are joined level by level as high · power + low in the arithmetic of the new radix.
 * All the products of a level share the power's transform.
 */
import { spend, withProgress } from '@/utils/meter';

import { withWorkspace } from '../runtime';
import { add } from './add';
import { MARGIN, readCoefficients } from './coefficients';
import { large, shiftLimbs, single, slice, withSign, type Large, type Radix } from './large';
import { multiply, sumsOfProducts } from './multiply';

/** The limbs of a magnitude in the other radix, for as long as it lives. */
const converted = new WeakMap<Int32Array, Int32Array>();

/** One fewer than the rows of the table in kernels/rebase.ts. */
const LEAF_LIMBS = 263;

function convertLeaf({ limbs, radix: from }: Large, radix: Radix): Large {
  const size = Math.ceil(limbs.length * 1.04);
  spend(300 + (size * size) / 16);
  return withWorkspace((space) => {
    const at = space.allocate(limbs.length * 4);
    const coefficients = space.zeros(size, MARGIN);
    space.write(at, limbs);
    space.kernels.rebase(coefficients, size, at, limbs.length, from, radix);
    return readCoefficients(space, coefficients, size, radix);
  });
}

function convertMagnitude(x: Large, radix: Radix): Large {
  const levels = Math.ceil(Math.log2(x.limbs.length / LEAF_LIMBS));
  const leaf = Math.ceil(x.limbs.length / (1 << levels));
  let parts = Array.from({ length: 1 << levels }, (_, i) =>
    convertLeaf(slice(x, i * leaf, (i + 1) * leaf), radix),
  );
  let power = convertLeaf(shiftLimbs(single(x.radix, 1), leaf), radix);
  return withProgress((report) => {
    for (let level = 1; level <= levels; level++) {
      if (level > 1) power = multiply(power, power);
      const lows = parts.filter((_, i) => i % 2 === 0);
      const highs = parts.filter((_, i) => i % 2 === 1);
      parts = sumsOfProducts(highs.map((high) => [[high, power]])).map((x, i) => add(x, lows[i]));
      report(level / levels);
    }
    return parts[0];
  });
}

export function inRadix(x: Large, radix: Radix): Large {
  if (x.radix === radix) return x;
  if (x.limbs.length <= LEAF_LIMBS) return withSign(convertLeaf(x, radix), x.negative);
  let limbs = converted.get(x.limbs);
  if (!limbs) {
    limbs = convertMagnitude(x, radix).limbs;
    converted.set(x.limbs, limbs);
    converted.set(limbs, x.limbs);
  }
  return large(radix, limbs, x.negative);
}
