import { spend } from '@/utils/meter';

import { compareMagnitudes, large, negate, type Large } from './large';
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

function subtractMagnitudes({ limbs: from, radix }: Large, { limbs }: Large): Int32Array {
  const total = newLimbs(from.length);
  total.set(from);
  let borrow = 0;
  let at = 0;
  for (; at < limbs.length; at++) {
    const difference = total[at] - limbs[at] + borrow;
    borrow = difference >> 31;
    total[at] = difference + (radix & borrow);
  }
  if (borrow === 0) return total;
  while (total[at] === 0) total[at++] = radix - 1;
  total[at]--;
  return total;
}

function addMagnitudes(long: Large, short: Large): Int32Array {
  if (long.limbs.length < short.limbs.length) return addMagnitudes(short, long);
  const total = newLimbs(long.limbs.length + 1);
  total.set(long.limbs);
  addInto(total, 0, short.limbs, long.radix);
  return total;
}

export function add(a: Large, b: Large): Large {
  if (b.limbs.length === 0) return a;
  if (a.limbs.length === 0) return b;
  spend(200 + a.limbs.length + b.limbs.length);
  if (a.negative === b.negative) return large(a.radix, addMagnitudes(a, b), a.negative);
  return compareMagnitudes(a, b) >= 0
    ? large(a.radix, subtractMagnitudes(a, b), a.negative)
    : large(a.radix, subtractMagnitudes(b, a), b.negative);
}

export function subtract(a: Large, b: Large): Large {
  return add(a, negate(b));
}
