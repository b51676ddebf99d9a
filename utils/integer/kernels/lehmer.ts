// Lehmer's gcd: the quotients of the leading 62 bits are found in machine words and applied to
// the whole numbers about 30 bits at a time. A pair of numbers is stored coefficient by
// coefficient, as doubles in the two lanes of a vector. Coefficients are signed and at most about
// the radix in size, which lets every carry stop after two places.
import { add, dot, mul, sub, swap } from './simd';

/** Coefficient `index` of the pair's first (`lane` 0) or second (`lane` 8) number. */
function coefficient(pair: usize, index: i32, lane: usize): i64 {
  return index < 0 ? 0 : i64(load<f64>(pair + (index as usize) * 16 + lane));
}

function top2(pair: usize, count: i32, lane: usize, radix: i64): i64 {
  return coefficient(pair, count - 1, lane) * radix + coefficient(pair, count - 2, lane);
}

function top3(pair: usize, count: i32, lane: usize, radix: i64): i64 {
  return top2(pair, count, lane, radix) * radix + coefficient(pair, count - 3, lane);
}

/** The leading coefficients times `scale`, with an error below 1.5. */
function leading(pair: usize, count: i32, lane: usize, radix: i64, scale: i64): i64 {
  const low = top2(pair, count - 3, lane, radix);
  return top3(pair, count, lane, radix) * scale + (low * scale) / (radix * radix);
}

/** Whether the second number is below radix^target, give or take a part in radix². */
function isReduced(pair: usize, count: i32, target: i32, radix: i64): bool {
  let value: i64 = 0;
  for (let i = count - 1; i >= target - 2; i--) {
    value = value * radix + coefficient(pair, i, 8);
    if (value >= radix * radix) return false;
  }
  return true;
}

/** Folds the top coefficients into those below while they fit, and returns the new count. */
function trim(pair: usize, count: i32, base: v128): i32 {
  for (let top = pair + usize(count - 1) * 16; count > 1; count--, top -= 16) {
    const folded = add(mul(v128.load(top), base), v128.load(top - 16));
    if (v128.any_true(f64x2.ge(f64x2.abs(folded), base))) break;
    v128.store(top - 16, folded);
    v128.store(top, f64x2.splat(0));
  }
  return count;
}

/**
 * pair ← same·pair + other·swap(pair), for factors up to 2^30. Returns the new count. Each turn
 * does one stage for each of three coefficients, so that no stage waits for the one before.
 */
function combine(pair: usize, count: i32, same: v128, other: v128, base: v128, inverse: v128): i32 {
  let sum = f64x2.splat(0);
  let sumCarry = sum;
  let lastSumCarry = sum;
  let rest = sum;
  let restCarry = sum;
  let lastRestCarry = sum;
  for (let p = pair - 32, end = pair + usize(count + 2) * 16; p < end; p += 16) {
    v128.store(p, add(sub(rest, mul(restCarry, base)), lastRestCarry));
    lastRestCarry = restCarry;
    rest = sub(add(sum, lastSumCarry), mul(sumCarry, base));
    restCarry = f64x2.nearest(mul(rest, inverse));
    lastSumCarry = sumCarry;
    const x = v128.load(p, 32);
    sum = dot(same, x, other, swap(x));
    sumCarry = f64x2.nearest(mul(sum, inverse));
  }
  return inline.always(trim(pair, count + 2, base));
}

/**
 * Takes Euclid's steps on a ≥ b, the two rows of `size` limbs at `limbs`, until b has about
 * `target` limbs or the leading bits cannot decide the next quotient. Returns how many it took.
 *
 * `pairs` is three zeroed pairs, `stride` bytes apart, with room for 2 coefficients below and `size` + 6
 * above. The first receives (a′, b′). If `track` is set, the others receive (w, x) and (y, z), with
 * a′ = w·a + y·b and b′ = x·a + z·b.
 */
export function lehmer(
  pairs: usize,
  stride: usize,
  limbs: usize,
  size: i32,
  target: i32,
  track: bool,
  radix: i32,
): i32 {
  const row = usize(size) * 4;
  for (let i: usize = 0; i < row; i += 4) {
    v128.store(pairs + i * 4, f64x2(load<i32>(limbs + i), load<i32>(limbs + row + i)));
  }
  const left = pairs + stride;
  const right = left + stride;
  if (track) {
    store<f64>(left, 1);
    store<f64>(right, 1, 8);
  }
  // Made here because V8 would otherwise repeat the division inside the innermost loop.
  const base = f64x2.splat(radix);
  const inverse = f64x2.splat(1 / f64(radix));
  let steps = 0;
  let leftCount = 1;
  let rightCount = 1;
  for (let count = size; !isReduced(pairs, count, target, radix);) {
    const scale = (i64(1) << 62) / (top3(pairs, count, 0, radix) + 2);
    let a = leading(pairs, count, 0, radix, scale);
    let b = leading(pairs, count, 8, radix, scale);
    let w: i64 = 1;
    let x: i64 = 0;
    let y: i64 = 0;
    let z: i64 = 1;
    const before = steps;
    while (b >> 32 > 0) {
      const q = a / b;
      const rest = a - q * b;
      const next = y + q * z;
      // Jebelean's condition: whatever the lower limbs are, the true rest lies in [0, b).
      if (q === 0 || rest < 3 * next || b - rest < 3 * (next + z)) break;
      const nextX = w + q * x;
      a = b;
      b = rest;
      w = x;
      x = nextX;
      y = z;
      z = next;
      steps++;
    }
    if (steps === before) break;

    const sign = f64x2.splat((steps - before) & 1 ? -1 : 1);
    const same = mul(f64x2(f64(w), f64(z)), sign);
    const other = mul(f64x2(f64(-y), f64(-x)), sign);
    count = combine(pairs, count, same, other, base, inverse);
    if (!track) continue;
    leftCount = combine(left, leftCount, same, other, base, inverse);
    rightCount = combine(right, rightCount, same, other, base, inverse);
  }
  return steps;
}
