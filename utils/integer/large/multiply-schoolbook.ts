import { spend } from '@/utils/meter';

import { withWorkspace, type Workspace } from '../runtime';
import { MARGIN, readCoefficients, writeCoefficients } from './coefficients';
import { leadingValue, withSign, type Large } from './large';

function writeProduct(space: Workspace, long: Large, short: Large): number {
  const m = long.limbs.length;
  const n = short.limbs.length;
  if (n <= 2) return writeCoefficients(space, long, leadingValue(short, 2));
  const a = writeCoefficients(space, long);
  const product = space.zeros(m + n, MARGIN);
  if (long === short) space.kernels.convolveSquare(product, a, m);
  else space.kernels.convolve(product, a, m, writeCoefficients(space, short), n, 0, m + n - 1);
  return product;
}

/** Exact while the shorter factor has under 100,000 limbs: every column stays below 2^50. */
export function multiplySchoolbook(long: Large, short: Large): Large {
  const m = long.limbs.length;
  const n = short.limbs.length;
  spend(400 + (m * (n + 16)) / 8);
  return withWorkspace((space) => {
    const magnitude = readCoefficients(space, writeProduct(space, long, short), m + n, long.radix);
    return withSign(magnitude, long.negative !== short.negative);
  });
}
