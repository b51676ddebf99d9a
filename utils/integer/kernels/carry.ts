// Between limbs (32-bit integers below the radix) and coefficients (whole doubles below 2^50).
import { add, mul, sub, twoLimbs } from './simd';

/** Copies limbs to doubles, times `factor`, reading and writing one past an odd count. */
export function widen(out: usize, limbs: usize, count: usize, factor: f64): void {
  const scale = f64x2.splat(factor);
  const end = limbs + count * 4;
  do {
    v128.store(out, mul(scale, twoLimbs(limbs)));
    out += 16;
  } while ((limbs += 8) < end);
}

/** Adds `amount` at the limb `at`, and returns what is carried out past `end`. */
function ripple(at: usize, end: usize, amount: f64, radix: f64): f64 {
  const inverse = 1 / radix;
  for (; amount !== 0 && at < end; at += 4) {
    const sum = amount + f64(load<i32>(at));
    amount = floor((sum + 0.5) * inverse);
    store<i32>(at, i32(sum - amount * radix));
  }
  return amount;
}

/** Replaces x by radix^n − x. */
function complement(at: usize, end: usize, radix: f64): void {
  const top = i32x4.splat(i32(radix) - 1);
  for (let p = at; p < end; p += 16) v128.store(p, i32x4.sub(top, v128.load(p)));
  ripple(at, end, 1, radix);
}

/**
 * Turns 4·`quarter` signed coefficients into the limbs of their sum's magnitude, which must fit,
 * and returns whether the sum is negative. Coefficient q·quarter + j is at from + q·gap + j·step.
 *
 * A carry chain is serial, so the four quarters run side by side and are joined afterwards.
 * floor((c + ½) / radix) by a rounded reciprocal is exact for |c| < 2^51.
 */
export function carry(
  out: usize,
  from: usize,
  quarter: usize,
  step: usize,
  gap: usize,
  radix: f64,
): bool {
  const base = f64x2.splat(radix);
  const inverse = f64x2.splat(1 / radix);
  const half = f64x2.splat(0.5);
  // Adding 2^52 leaves a small whole number in the low 32 bits.
  const toInteger = f64x2.splat(4503599627370496);
  const bytes = quarter * 4;
  let first = f64x2.splat(0);
  let second = first;
  let to = out;
  do {
    const a = v128.load64_lane(from + gap, v128.load64_zero(from), 1);
    const b = v128.load64_lane(from + gap * 3, v128.load64_zero(from + gap * 2), 1);
    const sumA = add(a, first);
    const sumB = add(b, second);
    first = f64x2.floor(mul(add(add(a, half), first), inverse));
    second = f64x2.floor(mul(add(add(b, half), second), inverse));
    const limbsA = add(sub(sumA, mul(first, base)), toInteger);
    const limbsB = add(sub(sumB, mul(second, base)), toInteger);
    v128.store32_lane(to, limbsA, 0);
    v128.store32_lane(to + bytes, limbsA, 2);
    v128.store32_lane(to + bytes * 2, limbsB, 0);
    v128.store32_lane(to + bytes * 3, limbsB, 2);
    from += step;
  } while ((to += 4) < out + bytes);
  const end = out + bytes * 4;
  const overflow =
    ripple(out + bytes, end, f64x2.extract_lane(first, 0), radix) +
    ripple(out + bytes * 2, end, f64x2.extract_lane(first, 1), radix) +
    ripple(out + bytes * 3, end, f64x2.extract_lane(second, 0), radix) +
    f64x2.extract_lane(second, 1);
  if (overflow < 0) complement(out, end, radix);
  return overflow < 0;
}
