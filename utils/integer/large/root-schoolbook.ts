import { spend } from '@/utils/meter';

import { withWorkspace } from '../runtime';
import { MARGIN, readCoefficients, writeCoefficients } from './coefficients';
import type { Large } from './large';

/** For x > 0: floor(√x) or one more, and x less its square. */
export function squareRootSchoolbook(x: Large): [root: Large, rest: Large] {
  const count = Math.ceil(x.limbs.length / 2);
  spend(600 + (count * (count + 128)) / 8);
  return withWorkspace((space) => {
    const rest = writeCoefficients(space, x);
    const root = space.zeros(count, MARGIN);
    space.kernels.squareRootRows(root, rest, count, x.radix);
    return [
      readCoefficients(space, root, count + 1, x.radix),
      readCoefficients(space, rest, count + 1, x.radix),
    ];
  });
}
