import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { spend, withProgress } from '@/utils/meter';

import { log10Factorial } from './sizes';

/**
 * Dobinski's formula, B(n) = (Σ kⁿ/k!) / (Σ 1/k!), with both sums cut at the same k and scaled by
 * its factorial. Horner's rule then needs one power and two short products a term. The cut lies
 * past n + 5 and where the terms are under 1/100 and more than halving, so rounding is exact.
 */
export function bell(n: number): Integer {
  if (n === 0) return 1n;
  let last = n + 5;
  while (n * Math.log10(last) - log10Factorial(last) > -2) last++;
  return withProgress((report) => {
    let powers: Integer = 0n;
    let ones: Integer = 1n;
    for (let k = 1; k <= last; k++) {
      spend(30 * n);
      report(k / last);
      const index = Z.fromNumber(k);
      powers = Z.add(Z.mul(powers, index), Z.pow(index, n));
      ones = Z.add(Z.mul(ones, index), 1n);
    }
    return Z.div(Z.add(powers, Z.div(ones, 2n)), ones);
  });
}
