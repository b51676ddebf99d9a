/**
 * Subquadratic gcd (Schönhage; Möller, "On Schönhage's algorithm and subquadratic integer gcd
 * computation"). The steps of Euclid that remove g limbs depend on the top 2g limbs alone, so they
 * are found there, recursively, as a 2×2 matrix that is then applied to the rest.
 *
 * Every matrix has determinant ±1, which keeps the gcd whatever its quotients were. So when the
 * last step found in the top limbs is wrong for the whole numbers, only signs and order need mending.
 */
import { spend } from '@/utils/meter';

import { withWorkspace } from '../runtime';
import { thresholds } from '../thresholds';
import { addShifted, subtract } from './add';
import { MARGIN, readCoefficients } from './coefficients';
import { divide } from './divide';
import { compareMagnitudes, negate, single, slice, type Large } from './large';
import { multiply, sumsOfProducts } from './multiply';

export type Pair = readonly [Large, Large];

/** A pair a ≥ b ≥ 0, then any pairs that undergo the same row operations. */
type Columns = readonly Pair[];

/** Limbs beyond 2g that keep the lower limbs' effect below the result's. */
const GUARD = 5;

function isOne({ limbs, negative }: Large): boolean {
  return limbs.length === 1 && limbs[0] === 1 && !negative;
}

function isIdentity(columns: Columns): boolean {
  if (columns.length !== 2) return false;
  const [[w, x], [y, z]] = columns;
  return x.limbs.length + y.limbs.length === 0 && isOne(w) && isOne(z);
}

/** The matrix with columns `left` and `right`, times `pairs`, and times `carried`. */
function apply([left, right]: Columns, pairs: Columns, carried: Columns): Columns {
  const skip = isIdentity(carried);
  const columns = skip ? pairs : [...pairs, ...carried];
  const entries = sumsOfProducts(
    columns.flatMap(([first, second]) =>
      [0, 1].map((row) => [[left[row], first] as const, [right[row], second] as const]),
    ),
  );
  const products = columns.map((_, i): Pair => [entries[2 * i], entries[2 * i + 1]]);
  return skip ? [...products, left, right] : products;
}

function divisionStep([[a, b], ...carried]: Columns): Columns {
  const [quotient, rest] = divide(a, b);
  return [[b, rest], ...carried.map(([x, y]): Pair => [y, subtract(x, multiply(quotient, y))])];
}

function lehmerSteps(columns: Columns, target: number): Columns {
  const [[a, b], ...carried] = columns;
  const size = a.limbs.length;
  const track = carried.length > 0;
  spend(((size + 300) * (size - target)) / 3);
  const found = withWorkspace((space) => {
    const stride = (size + 8) * 16;
    const pairs = space.zeros((stride / 8) * (track ? 3 : 1), MARGIN);
    const words = Math.ceil(size / 3);
    const limbs = space.zeros(3 * words);
    space.write(limbs, a.limbs);
    space.write(limbs + words * 12, b.limbs);
    if (space.kernels.lehmer(pairs, stride, limbs, words, target, +track, a.radix) === 0) return;
    return (track ? [0, 1, 2] : [0]).map((index): Pair => {
      const at = pairs + index * stride;
      return [
        readCoefficients(space, at, size + 1, a.radix, 16),
        readCoefficients(space, at + 8, size + 1, a.radix, 16),
      ];
    });
  });
  if (!found) return divisionStep(columns);
  const [reduced, ...matrix] = found;
  return mend(track ? [reduced, ...apply(matrix, [], carried)] : found);
}

/** Restores a ≥ b ≥ 0. */
function mend(columns: Columns): Columns {
  const [[a, b]] = columns;
  const swap = compareMagnitudes(a, b) < 0;
  if (!swap && !a.negative && !b.negative) return columns;
  return columns.map(([x, y]): Pair => {
    const first = a.negative ? negate(x) : x;
    const second = b.negative ? negate(y) : y;
    return swap ? [second, first] : [first, second];
  });
}

/** Removes `gain` limbs, at most about a third of them, by way of the top ones. */
function halfSteps([[a, b], ...carried]: Columns, gain: number): Columns {
  const cut = a.limbs.length - 2 * gain - GUARD;
  const one = single(a.radix, 1);
  const zero = single(a.radix, 0);
  const [high, ...matrix] = reduce(
    [
      [slice(a, cut), slice(b, cut)],
      [one, zero],
      [zero, one],
    ],
    gain + GUARD,
  );
  const [low, ...moved] = apply(matrix, [[slice(a, 0, cut), slice(b, 0, cut)]], carried);
  const joined: Pair = [addShifted(high[0], cut, low[0]), addShifted(high[1], cut, low[1])];
  return mend([joined, ...moved]);
}

/** Takes Euclid's steps until b has at most `target` limbs. */
export function reduce(columns: Columns, target: number, report?: (done: number) => void): Columns {
  const start = columns[0][0].limbs.length;
  for (;;) {
    const length = columns[0][0].limbs.length;
    const second = columns[0][1].limbs.length;
    if (second <= target) return columns;
    report?.(1 - length / start);
    const remaining = length - target;
    const gain =
      remaining <= 0.36 * length ? remaining : Math.ceil(Math.min(remaining / 2, length / 4));
    if (length <= thresholds.lehmerLimbs * (columns.length > 1 ? 1 : 3)) {
      columns = lehmerSteps(columns, target);
    } else {
      columns = length - second >= gain ? divisionStep(columns) : halfSteps(columns, gain);
    }
  }
}
