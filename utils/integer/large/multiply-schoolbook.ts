import { spend } from '@/utils/meter';

import { withWorkspace } from '../runtime';
import { MARGIN, readCoefficients, writeCoefficients } from './coefficients';
import { withSign, type Large } from './large';

/** Exact while the shorter factor has under 100,000 limbs: every column stays below 2^50. */
export function multiplySchoolbook(long: Large, short: Large): Large {
  const m = long.limbs.length;
  const n = short.limbs.length;
  spend(400 + (m * (n + 16)) / 8);
  return withWorkspace((space) => {
    const a = writeCoefficients(space, long);
    const b = writeCoefficients(space, short);
    const product = space.zeros(m + n, MARGIN);
    space.kernels.convolve(product, a, m, b, n, 0, m + n - 1);
    const magnitude = readCoefficients(space, product, m + n, long.radix);
    return withSign(magnitude, long.negative !== short.negative);
  });
}
