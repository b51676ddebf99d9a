import { spend } from '@/utils/meter';

import { compareMagnitudes, large, negate, shiftLimbs, type Large } from './large';
import { newLimbs } from './pool';

/** Adds `limbs` to `total` from limb `offset` on. The sum must fit. */
export function addInto(total: Int32Array, offset: number, limbs: Int32Array, radix: number): void {
  const top = radix - 1;
  // The carry is 0 or −1, so that it can mask the radix: a branch here would be mispredicted.
  let carry = 0;
  let at = offset;
  for (let i = 0; i < limbs.length; i++, at++) {
    const sum = total[at] + limbs[i] - carry;
    carry = (top - sum) >> 31;
    total[at] = sum - (radix & carry);
  }
  if (carry === 0) return;
  while (total[at] === top) total[at++] = 0;
  total[at]++;
}

/** Takes `limbs` from `total`, which must not be the smaller. */
function subtractFrom(total: Int32Array, limbs: Int32Array, radix: number): void {
  let borrow = 0;
  let at = 0;
  for (; at < limbs.length; at++) {
    const difference = total[at] - limbs[at] + borrow;
    borrow = difference >> 31;
    total[at] = difference + (radix & borrow);
  }
  if (borrow === 0) return;
  while (total[at] === 0) total[at++] = radix - 1;
  total[at]--;
}

/** a · radix^places + b, where b has a's sign and no more limbs, or is the smaller. */
function addToLarger(a: Large, places: number, b: Large): Large {
  const length = a.limbs.length + places;
  spend(200 + length + b.limbs.length);
  const total = newLimbs(length + 1);
  total.set(a.limbs, places);
  if (a.negative === b.negative) addInto(total, 0, b.limbs, a.radix);
  else subtractFrom(total, b.limbs, a.radix);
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
