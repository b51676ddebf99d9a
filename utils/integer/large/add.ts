import { spend } from '@/utils/meter';

import { withWorkspace } from '../runtime';
import { compareMagnitudes, large, negate, shiftLimbs, type Large } from './large';
import { newLimbs } from './pool';

/** Fewer limbs are added sooner than they are copied to the kernel and back. */
const KERNEL_FROM = 128;
/** Both operands' pieces fit the first-level cache. */
const PIECE_LIMBS = 4000;

/** Adds `sign` times the first `count` limbs, a multiple of four, and returns the carry. */
function addByKernel(total: Int32Array, x: Large, count: number, sign: number): number {
  return withWorkspace((space) => {
    const sum = space.allocate(PIECE_LIMBS * 4);
    const addend = space.allocate(PIECE_LIMBS * 4);
    let carry = 0;
    for (let from = 0; from < count; from += PIECE_LIMBS) {
      const size = Math.min(PIECE_LIMBS, count - from);
      space.write(sum, total.subarray(from, from + size));
      space.write(addend, x.limbs.subarray(from, from + size));
      carry = space.kernels.addLimbs(sum, addend, size, sign, carry, x.radix);
      total.set(space.ints.subarray(sum / 4, sum / 4 + size), from);
    }
    return carry;
  });
}

/** Adds |x| to `total`, or with a `sign` of −1 takes it away. The result must fit, and be ≥ 0. */
export function addInto(total: Int32Array, x: Large, sign: 1 | -1 = 1): void {
  const { limbs, radix } = x;
  let at = limbs.length < KERNEL_FROM ? 0 : limbs.length & ~3;
  let carry = at > 0 ? addByKernel(total, x, at, sign) : 0;
  for (; at < limbs.length || carry !== 0; at++) {
    const sum = total[at] + (at < limbs.length ? Math.imul(sign, limbs[at]) : 0) + carry;
    // A branch here would be mispredicted.
    carry = (sum >> 31) - ((radix - 1 - sum) >> 31);
    total[at] = sum - Math.imul(carry, radix);
  }
}

/** a · radix^places + b, where b has a's sign and no more limbs, or is the smaller. */
function addToLarger(a: Large, places: number, b: Large): Large {
  const length = a.limbs.length + places;
  spend(200 + length + b.limbs.length);
  const total = newLimbs(length + 1);
  total.set(a.limbs, places);
  addInto(total, b, a.negative === b.negative ? 1 : -1);
  return large(a.radix, total, a.negative);
}

export function add(a: Large, b: Large): Large {
  if (b.limbs.length === 0) return a;
  if (a.limbs.length === 0) return b;
  const order =
    a.negative === b.negative ? a.limbs.length - b.limbs.length : compareMagnitudes(a, b);
  return order >= 0 ? addToLarger(a, 0, b) : addToLarger(b, 0, a);
}

export function subtract(a: Large, b: Large): Large {
  return add(a, negate(b));
}

/** high · radix^places + low, without a shifted copy of `high` when that is the longer. */
export function addShifted(high: Large, places: number, low: Large): Large {
  return high.limbs.length > 0 && high.limbs.length + places > low.limbs.length
    ? addToLarger(high, places, low)
    : add(shiftLimbs(high, places), low);
}
