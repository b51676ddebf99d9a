// Schoolbook products of coefficient arrays, eight outputs at a time, with no carries.
// They are exact while every sum stays below 2^53. Operands need 12 zeros on either side.
import { add, dot, mul } from './simd';

/** Adds b[j]·a[k − j … k − j + 7] to out[k … k + 7] for j = first, … in fours while below last. */
function addBlock(out: usize, a: usize, b: usize, k: i32, first: i32, last: i32): void {
  let s0 = v128.load(out);
  let s1 = v128.load(out, 16);
  let s2 = v128.load(out, 32);
  let s3 = v128.load(out, 48);
  let x = a + usize(k - first - 3) * 8;
  for (let y = b + usize(first) * 8, end = b + usize(last) * 8; y < end; y += 32, x -= 32) {
    const b0 = v128.load64_splat(y);
    const b1 = v128.load64_splat(y, 8);
    const b2 = v128.load64_splat(y, 16);
    const b3 = v128.load64_splat(y, 24);
    const a2 = v128.load(x, 16);
    const a3 = v128.load(x, 24);
    s0 = add(s0, add(dot(b3, v128.load(x), b2, v128.load(x, 8)), dot(b1, a2, b0, a3)));
    const a4 = v128.load(x, 32);
    const a5 = v128.load(x, 40);
    s1 = add(s1, add(dot(b3, a2, b2, a3), dot(b1, a4, b0, a5)));
    const a6 = v128.load(x, 48);
    const a7 = v128.load(x, 56);
    s2 = add(s2, add(dot(b3, a4, b2, a5), dot(b1, a6, b0, a7)));
    s3 = add(s3, add(dot(b3, a6, b2, a7), dot(b1, v128.load(x, 64), b0, v128.load(x, 72))));
  }
  v128.store(out, s0);
  v128.store(out, s1, 16);
  v128.store(out, s2, 32);
  v128.store(out, s3, 48);
}

/** Adds coefficients from … to − 1 of a·b, and up to seven more, to the same places in `out`. */
export function convolve(
  out: usize,
  a: usize,
  aCount: i32,
  b: usize,
  bCount: i32,
  from: i32,
  to: i32,
): void {
  for (let k = from; k < to; k += 8) {
    inline.always(
      addBlock(out + usize(k) * 8, a, b, k, max(0, k - aCount + 1), min(bCount, k + 8)),
    );
  }
}

function storeDoubled(at: usize, extra: v128): void {
  const sum = add(v128.load(at), extra);
  v128.store(at, add(sum, sum));
}

/** Writes a² over a zeroed `out`, taking each pair of different coefficients once. */
export function convolveSquare(out: usize, a: usize, count: i32): void {
  const diagonal = f64x2(0.5, 1);
  for (let k = 0; k < 2 * count - 1; k += 8, out += 64) {
    inline.always(addBlock(out, a, a, k, max(0, k - count + 1) & ~3, k >> 1));
    const x = a + usize(k) * 4;
    const x0 = v128.load64_splat(x);
    const x1 = v128.load64_splat(x, 8);
    const x2 = v128.load64_splat(x, 16);
    const a2 = v128.load(x, 16);
    const a4 = v128.load(x, 32);
    const a3 = v128.load(x, 24);
    const last = dot(x2, a4, mul(v128.load64_splat(x, 24), diagonal), a3);
    inline.always(storeDoubled(out, mul(mul(x0, diagonal), v128.load(x))));
    inline.always(storeDoubled(out + 16, dot(x0, a2, mul(x1, diagonal), v128.load(x, 8))));
    inline.always(storeDoubled(out + 32, add(dot(x0, a4, x1, a3), mul(mul(x2, diagonal), a2))));
    inline.always(
      storeDoubled(out + 48, add(dot(x0, v128.load(x, 48), x1, v128.load(x, 40)), last)),
    );
  }
}
