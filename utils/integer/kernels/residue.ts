import { add, mul, splatLimb, sub, twoLimbs } from './simd';

/** 2^31 − 19. large/multiply-fft.ts checks products modulo the same prime. */
const PRIME: u64 = 2147483629;
const BLOCK: usize = 256;
/** radix^0 … radix^BLOCK modulo PRIME. */
const POWERS = memory.data(257 * 4, 16);

/** The number's remainder by PRIME. It overwrites the three limbs after the last. */
export function residue(limbs: usize, count: usize, radix: u32): u64 {
  if (load<u32>(POWERS, 4) !== radix) {
    for (let i: usize = 0, power: u64 = 1; i <= BLOCK; i++, power = (power * radix) % PRIME) {
      store<u32>(POWERS + i * 4, u32(power));
    }
  }
  v128.store(limbs + count * 4, i32x4.splat(0));
  let result: u64 = 0;
  while (count > 0) {
    const start = (count - 1) & ~(BLOCK - 1);
    let sum = i64x2.splat(0);
    // Downwards, like the blocks, so that the processor fetches ahead.
    for (let i = ((count - start + 3) & ~3) * 4, p = limbs + start * 4; i > 0;) {
      i -= 16;
      const x = v128.load(p + i);
      const y = v128.load(i, POWERS);
      sum = i64x2.add(
        sum,
        i64x2.add(i64x2.extmul_low_i32x4_u(x, y), i64x2.extmul_high_i32x4_u(x, y)),
      );
    }
    const block = u64(i64x2.extract_lane(sum, 0) + i64x2.extract_lane(sum, 1));
    result = (result * load<u32>(POWERS + BLOCK * 4) + block) % PRIME;
    count = start;
  }
  return result;
}

/** x less a multiple of the divisor: at most the divisor in magnitude. */
function reduce(x: v128, divisor: v128, inverse: v128): v128 {
  return sub(x, mul(f64x2.nearest(mul(x, inverse)), divisor));
}

function storeRemainders(at: usize, rest: v128, divisor: v128): void {
  const positive = sub(rest, mul(f64x2.floor(f64x2.div(rest, divisor)), divisor));
  v128.store64_lane(at, i32x4.trunc_sat_f64x2_s_zero(positive), 0);
}

/** Replaces `total` divisors below 2^31, eight at a time, by the number's remainders. */
export function remainders(at: usize, total: usize, limbs: usize, count: usize, radix: f64): void {
  const base = f64x2.splat(radix);
  const one = f64x2.splat(1);
  for (const end = at + total * 4; at < end; at += 32) {
    const d0 = twoLimbs(at);
    const d1 = twoLimbs(at + 8);
    const d2 = twoLimbs(at + 16);
    const d3 = twoLimbs(at + 24);
    const i0 = f64x2.div(one, d0);
    const i1 = f64x2.div(one, d1);
    const i2 = f64x2.div(one, d2);
    const i3 = f64x2.div(one, d3);
    let r0 = f64x2.splat(0);
    let r1 = r0;
    let r2 = r0;
    let r3 = r0;
    for (let p = limbs + count * 4; p > limbs; p -= 4) {
      const limb = splatLimb(p - 4);
      r0 = inline.always(reduce(add(mul(r0, base), limb), d0, i0));
      r1 = inline.always(reduce(add(mul(r1, base), limb), d1, i1));
      r2 = inline.always(reduce(add(mul(r2, base), limb), d2, i2));
      r3 = inline.always(reduce(add(mul(r3, base), limb), d3, i3));
    }
    storeRemainders(at, r0, d0);
    storeRemainders(at + 8, r1, d1);
    storeRemainders(at + 16, r2, d2);
    storeRemainders(at + 24, r3, d3);
  }
}
