// Lehmer's gcd: quotients are found from the leading bits, in doubles, and applied to the whole
// numbers about 44 bits at a time. Each is the nearest one, so remainders take either sign. A
// quotient that is off costs only time, since any step keeps the gcd.
//
// A pair of numbers is stored word by word, in the two 64-bit lanes of a vector. A word stands for
// three limbs, is signed, and is at most about radix³ in size, so a carry moves only one place.
import { add, dot, mul, sub, swap } from './simd';

/** 1.5 · 2^52. Adding it rounds a double, and leaves the whole number in the low bits. */
const ROUNDER: f64 = 6755399441055744;
/** 2^24: the quotients of two doubles hold until the factors have grown this much. */
const ROUND_GROWTH: f64 = 16777216;
/** 2^46, a quarter of the smaller word, which keeps every carry below a word. */
const MAX_FACTOR: f64 = 70368744177664;
const TOP_WORDS = 4;
/** A copy of the top words, with two of zeros below it and one for the carry. */
const TOP = memory.data(7 * 16, 16) + 32;

let word: i64 = 0;
// The steps found so far: a′ = w·a + y·b and b′ = x·a + z·b.
let w: f64 = 0;
let x: f64 = 0;
let y: f64 = 0;
let z: f64 = 0;

function doublesAt(at: usize): v128 {
  const rounder = f64x2.splat(ROUNDER);
  return sub(i64x2.add(v128.load(at), rounder), rounder);
}

/** The top three words of both numbers, in units of the lowest. */
function leading(pair: usize, count: i32): v128 {
  const base = f64x2.splat(f64(word));
  const top = pair + usize(count - 1) * 16;
  const high = add(mul(inline.always(doublesAt(top)), base), inline.always(doublesAt(top - 16)));
  return add(mul(high, base), inline.always(doublesAt(top - 32)));
}

/** Folds the top words into those below while they fit, and returns the new count. */
function trim(pair: usize, count: i32): i32 {
  for (let top = pair + usize(count - 1) * 16; count > 1; count--, top -= 16) {
    if ((abs(load<i64>(top)) | abs(load<i64>(top, 8))) > 3) break;
    const first = load<i64>(top) * word + load<i64>(top - 16);
    const second = load<i64>(top, 8) * word + load<i64>(top - 8);
    if (max(abs(first), abs(second)) >= word) break;
    v128.store(top - 16, i64x2(first, second));
    v128.store(top, i64x2.splat(0));
  }
  return count;
}

/**
 * Applies the steps to a pair, and returns its new count. A sum has up to 97 bits: doubles give
 * its carry, and what is left is small, so products that wrap around give it exactly.
 */
function combine(pair: usize, count: i32): i32 {
  const base = word;
  const inverse = f64x2.splat(1 / f64(base));
  const same = mul(f64x2(w, z), inverse);
  const other = mul(f64x2(y, x), inverse);
  const rounder = f64x2.splat(ROUNDER);
  const wholeW = i64(w);
  const wholeX = i64(x);
  const wholeY = i64(y);
  const wholeZ = i64(z);
  let firstCarry: i64 = 0;
  let secondCarry: i64 = 0;
  let p = pair;
  const end = pair + usize(count) * 16;
  do {
    const near = sub(i64x2.add(v128.load(p), rounder), rounder);
    const carries = i64x2.sub(add(dot(same, near, other, swap(near)), rounder), rounder);
    const a = load<i64>(p);
    const b = load<i64>(p, 8);
    const first = wholeW * a + wholeY * b + firstCarry;
    const second = wholeX * a + wholeZ * b + secondCarry;
    firstCarry = i64x2.extract_lane(carries, 0);
    secondCarry = i64x2.extract_lane(carries, 1);
    store<i64>(p, first - firstCarry * base);
    store<i64>(p, second - secondCarry * base, 8);
    p += 16;
  } while (p < end);
  v128.store(end, i64x2(firstCarry, secondCarry));
  return inline.always(trim(pair, count + 1));
}

/** Adds the steps that the values `near` decide, while b ≥ `least`, and returns how many. */
function findSteps(near: v128, least: f64): i32 {
  const limit = min(MAX_FACTOR, max(abs(x), abs(z)) * ROUND_GROWTH);
  let a = f64x2.extract_lane(near, 0);
  let b = f64x2.extract_lane(near, 1);
  let steps = 0;
  for (; abs(b) >= least; steps++) {
    const q = nearest(a / b);
    const rest = a - q * b;
    const nextX = w - q * x;
    const nextZ = y - q * z;
    if (abs(nextZ) > limit || abs(nextX) > limit) break;
    a = b;
    b = rest;
    w = x;
    x = nextX;
    y = z;
    z = nextZ;
  }
  return steps;
}

/** radix^target in the units of `leading`, or 1 if that is more. */
function leastFor(target: i32, count: i32, radix: i32): f64 {
  let least: f64 = 1;
  for (let limbs = 3 * (count - 3); limbs < target; limbs++) least *= radix;
  return least;
}

/** Turns words into doubles, one for each limb: every third holds a word, the rest zero. */
function spread(pair: usize, count: i32): void {
  for (let i = usize(count); i-- > 0;) {
    v128.store(pair + i * 48, inline.always(doublesAt(pair + i * 16)));
    v128.store(pair + i * 48, f64x2.splat(0), 16);
    v128.store(pair + i * 48, f64x2.splat(0), 32);
  }
}

function wordAt(limbs: usize, radix: i64): i64 {
  return (i64(load<i32>(limbs, 8)) * radix + load<i32>(limbs, 4)) * radix + load<i32>(limbs);
}

/**
 * Takes Euclid's steps on a ≥ b, the two rows of 3·`count` limbs at `limbs`, until |b| has about
 * `target` limbs or the leading bits cannot decide the next quotient. Returns how many it took.
 *
 * `pairs` is three zeroed pairs, `stride` bytes apart, with room for 3 words below and 3·`count`
 * above. They receive coefficients for `carry`: (a′, b′) and, if `track` is set, (w, x) and (y, z).
 */
export function lehmer(
  pairs: usize,
  stride: usize,
  limbs: usize,
  count: i32,
  target: i32,
  track: bool,
  radix: i32,
): i32 {
  word = i64(radix) * radix * radix;
  const row = usize(count) * 12;
  for (let p = limbs, to = pairs; p < limbs + row; p += 12, to += 16) {
    store<i64>(to, inline.always(wordAt(p, radix)));
    store<i64>(to, inline.always(wordAt(p + row, radix)), 8);
  }
  const left = pairs + stride;
  const right = left + stride;
  if (track) {
    store<i64>(left, 1);
    store<i64>(right, 1, 8);
  }
  let total = 0;
  let leftCount = 1;
  let rightCount = 1;
  for (;;) {
    w = z = 1;
    x = y = 0;
    const steps = findSteps(leading(pairs, count), leastFor(target, count, radix));
    if (steps === 0) break;
    const below = count - TOP_WORDS;
    for (let i = 0; i < TOP_WORDS; i++) {
      v128.store(TOP + i * 16, v128.load(pairs + (below + i) * 16));
    }
    const topCount = combine(TOP, TOP_WORDS);
    total += steps + findSteps(leading(TOP, topCount), leastFor(target, below + topCount, radix));

    count = combine(pairs, count);
    if (!track) continue;
    leftCount = combine(left, leftCount);
    rightCount = combine(right, rightCount);
  }
  spread(pairs, count);
  if (track) {
    spread(left, leftCount);
    spread(right, rightCount);
  }
  return total;
}
