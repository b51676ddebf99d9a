/**
 * Division picks a method by size. For long operands it is long division with giant digits: each
 * block of the quotient is estimated by multiplying with a reciprocal, found by Newton's method,
 * and then put right against the exact remainder (Brent and Zimmermann, "Modern Computer
 * Arithmetic", 2.4 and 3.4). An estimate can only cost time, never a wrong result.
 */
import { withProgress } from '@/utils/meter';

import { thresholds } from '../thresholds';
import { add, addShifted, subtract } from './add';
import { divideSchoolbook, divideShort } from './divide-schoolbook';
import {
  compareMagnitudes,
  large,
  shiftLimbs,
  single,
  slice,
  zeroLimbs,
  type Large,
} from './large';
import { multiply, remainderAfter } from './multiply';

type Division = [quotient: Large, remainder: Large];

/** Repeated division by one divisor, as in a modular power, finds its reciprocal once. */
const reciprocals = new WeakMap<Int32Array, { precision: number; value: Large }>();

/** Moves a nearly right quotient until the remainder lies in [0, b). */
function correct([quotient, rest]: Division, b: Large): Division {
  while (rest.negative) {
    quotient = subtract(quotient, single(b.radix, 1));
    rest = add(rest, b);
  }
  while (compareMagnitudes(rest, b) >= 0) {
    quotient = add(quotient, single(b.radix, 1));
    rest = subtract(rest, b);
  }
  return [quotient, rest];
}

/** radix^(length of b + precision) / b, with a relative error of a few radix^−precision. */
function reciprocal(b: Large, precision: number): Large {
  const top = slice(b, Math.max(0, b.limbs.length - precision - 2));
  const length = top.limbs.length;
  const one = single(b.radix, 1);
  if (precision < thresholds.newtonLimbs) {
    return divideSchoolbook(shiftLimbs(one, length + precision), top)[0];
  }
  const half = Math.ceil(precision / 2) + 1;
  const estimate = reciprocal(top, half);
  const error = remainderAfter(shiftLimbs(one, length + half), estimate, top);
  const dropped = Math.max(0, length + half - precision - 2);
  const step = multiply(estimate, slice(error, dropped));
  return addShifted(
    estimate,
    precision - half,
    shiftLimbs(step, dropped + precision - length - 2 * half),
  );
}

function divideNewton(a: Large, b: Large): Division {
  const length = b.limbs.length;
  const quotient = new Int32Array(a.limbs.length - length + 1);
  // Two blocks and a half-length reciprocal beat one block, unless the quotient is short.
  const blocks = Math.max(
    Math.ceil(quotient.length / length),
    quotient.length * 3 > length ? 2 : 1,
  );
  const block = Math.ceil(quotient.length / blocks);
  let known = reciprocals.get(b.limbs);
  if (!known || known.precision < block + 2) {
    known = { precision: block + 2, value: reciprocal(b, block + 2) };
    reciprocals.set(b.limbs, known);
  }
  const inverse = slice(known.value, known.precision - block - 2);
  let rest = slice(a, Math.max(0, quotient.length - block));
  withProgress((report) => {
    for (let end = quotient.length; end > 0; end -= block) {
      const start = Math.max(0, end - block);
      if (end < quotient.length) rest = addShifted(rest, end - start, slice(a, start, end));
      const estimate = slice(multiply(slice(rest, length - 2), inverse), block + 4);
      const exact = correct([estimate, remainderAfter(rest, estimate, b)], b);
      quotient.set(exact[0].limbs, start);
      rest = exact[1];
      report(1 - start / quotient.length);
    }
  });
  return [large(a.radix, quotient), rest];
}

/** For a ≥ 0 and b > 0. */
export function divide(a: Large, b: Large): Division {
  if (compareMagnitudes(a, b) < 0) return [single(a.radix, 0), a];
  const length = b.limbs.length;
  if (length <= 2) return divideShort(a, b);
  const zeros = zeroLimbs(b);
  if (zeros * 16 > length) {
    const [quotient, rest] = divide(slice(a, zeros), slice(b, zeros));
    return [quotient, addShifted(rest, zeros, slice(a, 0, zeros))];
  }
  return Math.min(length, a.limbs.length - length) < thresholds.newtonLimbs
    ? correct(divideSchoolbook(a, b), b)
    : divideNewton(a, b);
}
