// Lehmer's gcd: the quotients of the leading 62 bits are found in machine words and applied to
// the whole numbers about 30 bits at a time. A pair of numbers is stored limb by limb, as doubles
// in the two lanes of a vector.
import { add, dot, mul, sub, swap } from './simd';

/** Limb `index` of the pair's first (`lane` 0) or second (`lane` 8) number; 0 below the lowest. */
function limb(pair: usize, index: i32, lane: usize): i64 {
  return index < 0 ? 0 : i64(load<f64>(pair + (index as usize) * 16 + lane));
}

function top3(pair: usize, count: i32, lane: usize, radix: i64): i64 {
  const high = limb(pair, count - 1, lane) * radix + limb(pair, count - 2, lane);
  return high * radix + limb(pair, count - 3, lane);
}

/** The leading limbs times `scale`, too small by less than 2. */
function leading(pair: usize, count: i32, lane: usize, radix: i64, scale: i64): i64 {
  const low = limb(pair, count - 4, lane) * radix + limb(pair, count - 5, lane);
  return top3(pair, count, lane, radix) * scale + (low * scale) / (radix * radix);
}

/** pair ← same·pair + other·swap(pair), for `pairs` interleaved pairs whose results are ≥ 0. */
function combine(p: usize, count: i32, pairs: usize, same: v128, other: v128, radix: f64): void {
  const base = f64x2.splat(radix);
  const inverse = f64x2.splat(1 / radix);
  const half = f64x2.splat(0.5);
  let carry = f64x2.splat(0);
  let waiting = carry;
  for (const end = p + usize(count) * pairs * 16; p < end; p += 16) {
    const x = v128.load(p);
    const sum = dot(same, x, other, swap(x));
    const next = f64x2.floor(mul(add(add(sum, half), carry), inverse));
    v128.store(p, sub(add(sum, carry), mul(next, base)));
    carry = pairs === 1 ? next : waiting;
    waiting = next;
  }
}

/** Writes every `step`th double, `count` in all, as limbs. */
function narrow(out: usize, from: usize, step: usize, count: i32): void {
  for (let i: usize = 0; i < usize(count); i++) {
    store<i32>(out + i * 4, i32(load<f64>(from + i * step)));
  }
}

/**
 * Takes Euclid's steps on a ≥ b until b has at most `target` limbs or the leading bits cannot
 * decide the next quotient, and returns how many it took.
 *
 * `limbs` holds six rows of `size` limbs. The first two are a and b, before and after. If `track`
 * is set, the others receive w, x, y and z, with a′ = ±(w·a − y·b) and b′ = ∓(x·a − z·b), the upper
 * signs for an even count. `work` is 48·(size + 4) zeroed bytes.
 */
export function lehmer(
  limbs: usize,
  size: i32,
  target: i32,
  track: bool,
  work: usize,
  radix: i32,
): i32 {
  const row = usize(size) * 4;
  const cofactors = work + row * 4;
  for (let i: usize = 0; i < row; i += 4) {
    v128.store(work + i * 4, f64x2(load<i32>(limbs + i), load<i32>(limbs + row + i)));
  }
  store<f64>(cofactors, 1);
  store<f64>(cofactors, 1, 24);
  let steps = 0;
  for (let count = size, cofactorCount = 1; ;) {
    while (limb(work, count - 1, 0) === 0) count--;
    let second = count;
    while (second > target && limb(work, second - 1, 8) === 0) second--;
    if (second <= target) break;

    const scale = (i64(1) << 62) / (top3(work, count, 0, radix) + 1);
    let a = leading(work, count, 0, radix, scale);
    let b = leading(work, count, 8, radix, scale);
    let w: i64 = 1;
    let x: i64 = 0;
    let y: i64 = 0;
    let z: i64 = 1;
    const before = steps;
    while (b >> 31) {
      const q = a / b;
      const rest = a - q * b;
      const next = y + q * z;
      // Jebelean's condition: whatever the lower limbs are, the true rest lies in [0, b).
      if (rest < 2 * next || b - rest < 2 * (next + z)) break;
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

    const same = f64x2(f64(w), f64(z));
    const other = f64x2(f64(y), f64(x));
    const sign = f64x2.splat((steps - before) & 1 ? -1 : 1);
    inline.always(combine(work, count, 1, mul(same, sign), f64x2.neg(mul(other, sign)), radix));
    if (!track) continue;
    cofactorCount += 3;
    inline.always(combine(cofactors, cofactorCount, 2, same, other, radix));
    while (load<f64>(cofactors + usize(cofactorCount) * 32 - 8) === 0) cofactorCount--;
  }
  narrow(limbs, work, 16, size);
  narrow(limbs + row, work + 8, 16, size);
  if (track)
    for (let i: usize = 0; i < 4; i++) narrow(limbs + row * (i + 2), cofactors + i * 8, 32, size);
  return steps;
}
