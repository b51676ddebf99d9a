/**
 * The first and last digits of a decimal Large in bases 2, 8 and 16, with no full conversion.
 * The last k bits depend on the last k decimal digits alone. The first bits are a quotient by a
 * power of two, of which the leading limbs are enough unless the quotient is very nearly whole.
 */
import type { Base, DigitsPreview } from '@/types/value';

import { abs, pow } from './arithmetic';
import { log10, toLarge, workingInBase, type Integer } from './integer';
import { bitsPerDigit, largeToBigInt } from './large/digits';
import { divide } from './large/divide';
import { DECIMAL, shiftLimbs, single, slice, withSign, type Large } from './large/large';
import { multiply } from './large/multiply';
import { digitCount, digitWindow, toString } from './text';

interface Ends {
  edge: number;
  /** floor(|x| / 2^shift), where `shift` is a whole number of digits in every base. */
  high: bigint;
  shift: number;
  low: bigint;
}

const GUARD_BITS = 48;

/** The three bases ask one after another. */
const known = new WeakMap<Int32Array, Ends>();

/** floor(x / 2^shift) for a result of at most `bits` bits, too large by at most 1. */
function roughQuotient(x: Large, shift: number, bits: number): bigint {
  // Each truncation loses radix^(1 − keep) at most, and squaring doubles that under 30 times.
  const keep = Math.ceil(bits / 16) + 6;
  let power = single(DECIMAL, 1);
  let dropped = 0;
  for (const bit of shift.toString(2)) {
    power = multiply(multiply(power, power), single(DECIMAL, bit === '1' ? 2 : 1));
    const extra = Math.max(0, power.limbs.length - keep);
    power = slice(power, extra);
    dropped = 2 * dropped + extra;
  }
  return largeToBigInt(divide(shiftLimbs(x, -dropped), power)[0]);
}

function findEnds(x: Large, edge: number): Ends {
  const bits = 4 * edge + 8;
  const shift = 12 * Math.floor((log10(x) * Math.log2(10) - bits) / 12);
  const rough = roughQuotient(x, shift - GUARD_BITS, bits + 16 + GUARD_BITS);
  const nearlyWhole = BigInt.asUintN(GUARD_BITS, rough + 2n) < 4n;
  const high = nearlyWhole
    ? largeToBigInt(
        divide(
          x,
          workingInBase(10, () => toLarge(pow(2n, shift))),
        )[0],
      )
    : rough >> BigInt(GUARD_BITS);
  return { edge, high, shift, low: largeToBigInt(slice(x, 0, Math.ceil(bits / 5))) };
}

function previewBits(x: Large, base: Base, edge: number): DigitsPreview {
  let ends = known.get(x.limbs);
  if (ends?.edge !== edge) known.set(x.limbs, (ends = findEnds(withSign(x, false), edge)));
  const width = bitsPerDigit(base);
  const head = toString(ends.high, base);
  return {
    count: head.length + ends.shift / width,
    head: head.slice(0, edge),
    tail: toString(BigInt.asUintN(width * edge, ends.low), base).padStart(edge, '0'),
  };
}

/** The count, and `edge` digits from each end; all of them in `head` when there are few. */
export function previewDigits(x: Integer, base: Base, edge: number): DigitsPreview {
  if (typeof x === 'bigint' || x.limbs.length <= edge) {
    const digits = toString(abs(x), base);
    return digits.length <= 2 * edge
      ? { count: digits.length, head: digits, tail: '' }
      : { count: digits.length, head: digits.slice(0, edge), tail: digits.slice(-edge) };
  }
  if (x.radix === DECIMAL && base !== 10) return previewBits(x, base, edge);
  const count = digitCount(x, base);
  return {
    count,
    head: digitWindow(x, base, 0, edge),
    tail: digitWindow(x, base, count - edge, edge),
  };
}
