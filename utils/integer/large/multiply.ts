import { CalcError } from '@/utils/errors';

import { thresholds } from '../thresholds';
import { add, addInto, subtract } from './add';
import { large, negate, shiftLimbs, single, slice, zeroLimbs, type Large } from './large';
import { tryCancellingByFft, trySumsByFft, type Term } from './multiply-fft';
import { multiplySchoolbook } from './multiply-schoolbook';

/** A factor this many times longer than the other is cut into pieces about that long. */
const LOPSIDED = 5;
const MIN_PIECE_LIMBS = 4096;
/** Enough to share the short factor's transform, while their products are soon freed. */
const PIECES_A_BATCH = 32;
const HALF_LIMB_BITS = 8;

/**
 * A product whose check failed, as for operands that repeat one extreme limb. Writing a's limbs as
 * 256·high + low gives two products with a hundredth of the rounding error; if need be, b's follow.
 */
function multiplyNarrower(a: Large, b: Large, splits = 1): Large {
  if (splits > 2) throw new CalcError('internal');
  const [high, low] = [
    a.limbs.map((limb) => limb >> HALF_LIMB_BITS),
    a.limbs.map((limb) => limb & ((1 << HALF_LIMB_BITS) - 1)),
  ].map((limbs) => {
    const half = large(a.radix, limbs, a.negative);
    return trySumsByFft([[[half, b]]])[0] ?? multiplyNarrower(b, half, splits + 1);
  });
  return add(multiply(high, single(a.radix, 1 << HALF_LIMB_BITS)), low);
}

function isShort([a, b]: Term): boolean {
  return Math.min(a.limbs.length, b.limbs.length) < thresholds.sharedFftLimbs;
}

/** Each sum of products, for factors of like lengths. Recurring factors are transformed once. */
export function sumsOfProducts(sums: readonly (readonly Term[])[]): Large[] {
  const long = sums.filter((terms) => !terms.some(isShort));
  const results = long.length > 0 ? trySumsByFft(long) : [];
  let next = 0;
  return sums.map(
    (terms) =>
      (terms === long[next] ? results[next++] : undefined) ??
      terms.map(([a, b]) => multiply(a, b)).reduce(add),
  );
}

function multiplyInPieces(long: Large, short: Large, pieceLimbs: number): Large {
  const count = Math.ceil(long.limbs.length / pieceLimbs);
  const step = Math.ceil(long.limbs.length / count);
  const total = new Int32Array(long.limbs.length + short.limbs.length);
  for (let first = 0; first < count; first += PIECES_A_BATCH) {
    const batch = Math.min(PIECES_A_BATCH, count - first);
    const starts = Array.from({ length: batch }, (_, i) => (first + i) * step);
    const products = sumsOfProducts(starts.map((at) => [[slice(long, at, at + step), short]]));
    products.forEach(({ limbs }, i) => {
      const at = starts[i];
      const overlap = total.slice(at, at + Math.min(short.limbs.length, limbs.length));
      total.set(limbs, at);
      addInto(total.subarray(at), large(long.radix, overlap));
    });
  }
  return large(long.radix, total, long.negative !== short.negative);
}

export function multiply(a: Large, b: Large): Large {
  if (a.limbs.length < b.limbs.length) return multiply(b, a);
  if (b.limbs.length === 0) return b;
  // Powers of the radix, and factorials, end in many zeros. A few are not worth a copy.
  const zeros = zeroLimbs(a) + zeroLimbs(b);
  if (zeros * 16 > b.limbs.length) {
    const left = slice(a, zeroLimbs(a));
    return shiftLimbs(multiply(left, a === b ? left : slice(b, zeroLimbs(b))), zeros);
  }
  const pieceLimbs = Math.max(MIN_PIECE_LIMBS, b.limbs.length * LOPSIDED);
  if (a.limbs.length > pieceLimbs) return multiplyInPieces(a, b, pieceLimbs);
  if (b.limbs.length < thresholds.fftLimbs) return multiplySchoolbook(a, b);
  return trySumsByFft([[[a, b]]])[0] ?? multiplyNarrower(a, b);
}

/** x − a·b for x ≥ 0, where a is within a few units of x / b and not much longer than b. */
export function remainderAfter(x: Large, a: Large, b: Large): Large {
  const wraps = a.limbs.length >= Math.max(thresholds.fftLimbs, b.limbs.length / LOPSIDED);
  const rest = wraps ? tryCancellingByFft(x, [negate(a), b], b.limbs.length + 2) : undefined;
  return rest ?? subtract(x, multiply(a, b));
}
