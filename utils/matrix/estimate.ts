/** About how many digits the longest number of a result has, found before computing it. */
import * as Z from '@/utils/integer';
import { withProgress } from '@/utils/meter';

import { commonDenominator, transpose, type Matrix } from './matrix';

/** For each row, the digits of its longest entry or its scale, once it is scaled to integers. */
function rowDigits(a: Matrix): number[] {
  return a.map((row) => {
    const largest = Math.max(0, ...row.map(({ num, den }) => Z.log10(num) - Z.log10(den)));
    return largest + Z.log10(withProgress(() => commonDenominator(row)));
  });
}

/** For a determinant, inverse or reduced form, whose terms take one entry from each row. */
export function minorDigits(a: Matrix): number {
  return rowDigits(a).reduce((sum, digits) => sum + digits);
}

export function productDigits(a: Matrix, b: Matrix): number {
  return Math.max(...rowDigits(a)) + Math.max(...rowDigits(transpose(b)));
}
