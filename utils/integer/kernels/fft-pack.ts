// Between limbs and the points of a transform. With V points, the 4V real coefficients x are read
// as the complex polynomial Σ (x[j] + i·x[j + 2V])·X^j modulo X^2V − i. The two lanes hold its
// remainders modulo X^V ∓ √i, so that no later pass has to move data between lanes.
import { add, mul, sub, swap, twoLimbs } from './simd';

/** Moves limbs from [0, radix) to [−radix/2, radix/2], which keeps the sums of products small. */
function balance(limbs: usize, count: usize, radix: i32): void {
  const base = i32x4.splat(radix);
  const half = i32x4.splat((radix >> 1) - 1);
  let p = limbs + (count & ~3) * 4;
  do {
    const x = v128.load(p);
    const lowered = i32x4.sub(x, v128.and(base, i32x4.gt_s(x, half)));
    v128.store(p, i32x4.sub(lowered, i32x4.gt_s(v128.load(p - 4), half)));
  } while ((p -= 16) >= limbs);
}

/** Stores (a + b, a − b) at `at` for the first lanes, and a point later for the second. */
function storeParts(at: usize, a: v128, b: v128): void {
  const sum = add(a, b);
  const difference = sub(a, b);
  v128.store(at, v128.shuffle<f64>(sum, difference, 0, 2));
  v128.store(at, v128.shuffle<f64>(sum, difference, 1, 3), 32);
}

/** Loads `count` limbs, times `sign`, as `points` points. It overwrites limbs −1 to 4·points. */
export function pack(
  out: usize,
  points: usize,
  limbs: usize,
  count: usize,
  radix: i32,
  sign: f64,
): void {
  const quarter = points * 4;
  store<i32>(limbs - 4, 0);
  memory.fill(limbs + count * 4, 0, ((count + 4 < 2 * points ? 2 : 4) * points - count) * 4);
  balance(limbs, count, radix);
  const unit = f64x2.splat(sign);
  const root = f64x2.splat(sign * Math.SQRT1_2);
  const end = limbs + quarter;
  const sides = f64x2(1, -1);
  const last = limbs + count * 4;
  let p = limbs;
  do {
    const first = mul(unit, twoLimbs(p));
    const second = twoLimbs(p + quarter);
    if (p + quarter * 2 > last) {
      // A factor seldom reaches the upper half.
      const turned = mul(root, second);
      inline.always(storeParts(out, first, turned));
      v128.store(out, mul(sides, v128.shuffle<f64>(turned, turned, 0, 0)), 16);
      v128.store(out, mul(sides, v128.shuffle<f64>(turned, turned, 1, 1)), 48);
    } else {
      const third = mul(unit, twoLimbs(p + quarter * 2));
      const fourth = twoLimbs(p + quarter * 3);
      inline.always(storeParts(out, first, mul(root, sub(second, fourth))));
      inline.always(storeParts(out + 16, third, mul(root, add(second, fourth))));
    }
    out += 64;
  } while ((p += 8) < end);
}

/**
 * Undoes `pack` in place: point j becomes the whole numbers nearest to coefficients j, j + V,
 * j + 2V and j + 3V, times `scale`. Returns the farthest that any was from a whole number, or ½
 * if one is so large that its distance says nothing.
 */
export function unpack(p: usize, points: usize, scale: f64): f64 {
  const half = f64x2.splat(scale / 2);
  const root = f64x2.splat((scale / 2) * Math.SQRT1_2);
  const flip = f64x2(1, -1);
  let distance = f64x2.splat(0);
  let largest = distance;
  const end = p + points * 32;
  do {
    const re = v128.load(p);
    const im = v128.load(p, 16);
    const left = v128.shuffle<f64>(re, im, 0, 2);
    const right = v128.shuffle<f64>(re, im, 1, 3);
    const difference = sub(left, right);
    const even = mul(add(left, right), half);
    const odd = mul(add(difference, mul(swap(difference), flip)), root);
    const x = f64x2.nearest(even);
    const y = f64x2.nearest(odd);
    distance = f64x2.pmax(distance, f64x2.pmax(f64x2.abs(sub(x, even)), f64x2.abs(sub(y, odd))));
    largest = f64x2.pmax(largest, f64x2.pmax(f64x2.abs(x), f64x2.abs(y)));
    v128.store(p, v128.shuffle<f64>(x, y, 0, 2));
    v128.store(p, v128.shuffle<f64>(x, y, 1, 3), 16);
  } while ((p += 32) < end);
  if (max(f64x2.extract_lane(largest, 0), f64x2.extract_lane(largest, 1)) > 5e14) return 0.5;
  return max(f64x2.extract_lane(distance, 0), f64x2.extract_lane(distance, 1));
}

/**
 * Adds `count` limbs to unpacked coefficients modulo radix^4V + 1, and leaves the sum within about
 * half of that modulus from zero.
 */
export function addWrapped(p: usize, points: usize, limbs: usize, count: usize, radix: f64): void {
  const end = limbs + count * 4;
  for (let quarter: usize = 0; limbs < end; quarter++) {
    const sign: f64 = quarter & 4 ? -1 : 1;
    const last = min(end, limbs + points * 4);
    for (let at = p + (quarter & 3) * 8; limbs < last; limbs += 4, at += 32) {
      store<f64>(at, load<f64>(at) + sign * f64(load<i32>(limbs)));
    }
  }
  // No coefficient below the top four reaches past the end.
  let carry: f64 = 0;
  for (let at = p + (points - 4) * 32 + 24; at < p + points * 32; at += 32) {
    const sum = load<f64>(at) + carry;
    carry = nearest(sum / radix);
    store<f64>(at, sum - carry * radix);
  }
  store<f64>(p, load<f64>(p) - carry);
}
