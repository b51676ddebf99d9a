import { spend } from '@/utils/meter';

import { withWorkspace } from '../runtime';
import { MARGIN, readCoefficients, writeCoefficients } from './coefficients';
import { large, leadingValue, type Large } from './large';
import { newLimbs } from './pool';

const PRODUCTS_A_CALL = 4_000_000;

/** For a ≥ 0 and a divisor of one or two limbs, so that every step stays below 2^50. */
export function divideShort({ limbs, radix }: Large, b: Large): [Large, Large] {
  spend(300 + 8 * limbs.length);
  const divisor = leadingValue(b, 2);
  const inverse = 1 / divisor;
  const quotient = newLimbs(limbs.length);
  let rest = 0;
  for (let i = limbs.length - 1; i >= 0; i--) {
    rest = rest * radix + limbs[i];
    const digit = Math.floor((rest + 0.5) * inverse);
    quotient[i] = digit;
    rest -= digit * divisor;
  }
  return [large(radix, quotient), large(radix, Int32Array.of(rest % radix, rest / radix))];
}

/** For a ≥ b > 0. The quotient is the nearest or next to it, so the remainder may be negative. */
export function divideSchoolbook(a: Large, b: Large): [Large, Large] {
  const count = b.limbs.length;
  const rows = (a.limbs.length - count + 2) & ~1;
  return withWorkspace((space) => {
    const rest = writeCoefficients(space, a);
    const divisor = writeCoefficients(space, b);
    const quotient = space.zeros(rows, MARGIN);
    const step = 2 * Math.ceil(PRODUCTS_A_CALL / 2 / (count + 64));
    for (let from = rows; from > 0; from -= step) {
      const to = Math.max(0, from - step);
      spend(600 + ((from - to) * (count + 64)) / 4);
      space.kernels.divideRows(quotient, rest, divisor, count, from, to, a.radix);
    }
    return [
      readCoefficients(space, quotient, rows + 1, a.radix),
      readCoefficients(space, rest, count + 1, a.radix),
    ];
  });
}
