// Radix conversion of a short number: the sum of each limb times a power of its radix, taken from
// a table of those powers in the other radix.
import { add, mul, splatLimb } from './simd';

/** large/convert.ts passes at most this many limbs. */
const ROWS: usize = 264;
/** Enough doubles for 100,000^264 in 16-bit limbs. */
const ROW_BYTES: usize = 280 * 8;
/** One table for each direction, filled on first use. */
const TABLES = memory.data(2 * 264 * 280 * 8, 16);

function fill(table: usize, from: f64, to: f64): void {
  store<f64>(table, 1);
  let carry: f64 = 0;
  // No row overflows, so the carry is back to zero as each one ends.
  for (let p = table, end = table + (ROWS - 1) * ROW_BYTES; p < end; p += 8) {
    const sum = load<f64>(p) * from + carry;
    carry = floor(sum / to);
    store<f64>(p + ROW_BYTES, sum - carry * to);
  }
}

/** Writes the number's coefficients in radix `to`, `size` of them rounded up to eight. */
export function rebase(
  out: usize,
  size: usize,
  limbs: usize,
  count: usize,
  from: f64,
  to: f64,
): void {
  const table = TABLES + (from > to ? ROWS * ROW_BYTES : 0);
  if (load<f64>(table) === 0) fill(table, from, to);
  for (let k: usize = 0; k < size; k += 8, out += 64) {
    let s0 = f64x2.splat(0);
    let s1 = s0;
    let s2 = s0;
    let s3 = s0;
    // Earlier powers end before coefficient k: one radix has under 4% more digits than the other.
    const first = k - k / 25 - usize(k > 0);
    let row = table + first * ROW_BYTES + k * 8;
    for (let p = limbs + first * 4, end = limbs + count * 4; p < end; p += 4, row += ROW_BYTES) {
      const limb = splatLimb(p);
      s0 = add(s0, mul(limb, v128.load(row)));
      s1 = add(s1, mul(limb, v128.load(row, 16)));
      s2 = add(s2, mul(limb, v128.load(row, 32)));
      s3 = add(s3, mul(limb, v128.load(row, 48)));
    }
    v128.store(out, s0);
    v128.store(out, s1, 16);
    v128.store(out, s2, 32);
    v128.store(out, s3, 48);
  }
}
