// The passes of the transform that large/fft.ts describes.
//
// A point is 32 bytes: two real parts, then two imaginary parts, one of each per lane. Node h of
// the remainder tree (the root is 1) is a polynomial modulo X^n − t², where t is entry h of the
// twiddle table. Its children 2h and 2h + 1 are the remainders modulo X^(n/2) ∓ t.
import { add, cross, dot, sub } from './simd';

/** Fills the table for the nodes from 2^depth to 2^(depth + 1) − 1. */
export function fillTwiddles(table: usize, depth: i32): void {
  const count = 1 << depth;
  const step = Math.PI / f64(count);
  for (let j = 0, reversed = 0; j < count; j += 2) {
    const at = table + usize(count + j) * 32;
    for (let lane: usize = 0; lane < 2; lane++) {
      NativeMath.sincos((f64(reversed) + 0.125 + 0.5 * f64(lane)) * step);
      store<f64>(at + lane * 8, NativeMath.sincos_cos);
      store<f64>(at + lane * 8, NativeMath.sincos_sin, 16);
    }
    if (depth === 0) return;
    // A right child's twiddle is i times its sibling's.
    v128.store(at, f64x2.neg(v128.load(at, 16)), 32);
    v128.store(at, v128.load(at), 48);
    let bit = count >> 2;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed |= bit;
  }
}

/** Splits the root, whose halves are `half` bytes each, into its two children. */
export function forward2(table: usize, p: usize, half: usize): void {
  const tr = v128.load(table, 32);
  const ti = v128.load(table, 48);
  for (const end = p + half; p < end; p += 32) {
    const q = p + half;
    const br = cross(v128.load(q), tr, v128.load(q, 16), ti);
    const bi = dot(v128.load(q), ti, v128.load(q, 16), tr);
    const ar = v128.load(p);
    const ai = v128.load(p, 16);
    v128.store(p, add(ar, br));
    v128.store(p, add(ai, bi), 16);
    v128.store(q, sub(ar, br));
    v128.store(q, sub(ai, bi), 16);
  }
}

/** Stores (re + i·im) / t, for a t on the unit circle. */
function storeUntwisted(at: usize, re: v128, im: v128, tr: v128, ti: v128): void {
  v128.store(at, dot(re, tr, im, ti));
  v128.store(at, cross(im, tr, re, ti), 16);
}

/** Undoes `forward2`, doubling every point. */
export function inverse2(table: usize, p: usize, half: usize): void {
  const tr = v128.load(table, 32);
  const ti = v128.load(table, 48);
  for (const end = p + half; p < end; p += 32) {
    const ar = v128.load(p);
    const ai = v128.load(p, 16);
    const br = v128.load(p + half);
    const bi = v128.load(p + half, 16);
    v128.store(p, add(ar, br));
    v128.store(p, add(ai, bi), 16);
    inline.always(storeUntwisted(p + half, sub(ar, br), sub(ai, bi), tr, ti));
  }
}

/** One butterfly of `forward4`: u, t and v = t·u twist the second, third and last quarter. */
function split(
  p: usize,
  quarter: usize,
  ur: v128,
  ui: v128,
  tr: v128,
  ti: v128,
  vr: v128,
  vi: v128,
): void {
  const p1 = p + quarter;
  const p2 = p1 + quarter;
  const p3 = p2 + quarter;
  let re = v128.load(p1);
  let im = v128.load(p1, 16);
  const br = cross(re, ur, im, ui);
  const bi = dot(re, ui, im, ur);
  re = v128.load(p3);
  im = v128.load(p3, 16);
  const dr = cross(re, vr, im, vi);
  const di = dot(re, vi, im, vr);
  const sumR = add(br, dr);
  const sumI = add(bi, di);
  const diffR = sub(br, dr);
  const diffI = sub(bi, di);
  re = v128.load(p2);
  im = v128.load(p2, 16);
  const cr = cross(re, tr, im, ti);
  const ci = dot(re, ti, im, tr);
  re = v128.load(p);
  im = v128.load(p, 16);
  const leftR = add(re, cr);
  const rightR = sub(re, cr);
  const leftI = add(im, ci);
  const rightI = sub(im, ci);
  v128.store(p, add(leftR, sumR));
  v128.store(p, add(leftI, sumI), 16);
  v128.store(p1, sub(leftR, sumR));
  v128.store(p1, sub(leftI, sumI), 16);
  v128.store(p2, sub(rightR, diffI));
  v128.store(p2, add(rightI, diffR), 16);
  v128.store(p3, add(rightR, diffI));
  v128.store(p3, sub(rightI, diffR), 16);
}

/** One butterfly of `inverse4`. */
function join(
  p: usize,
  quarter: usize,
  ur: v128,
  ui: v128,
  tr: v128,
  ti: v128,
  vr: v128,
  vi: v128,
): void {
  const p1 = p + quarter;
  const p2 = p1 + quarter;
  const p3 = p2 + quarter;
  let x = v128.load(p);
  let y = v128.load(p1);
  const leftR = add(x, y);
  const sumR = sub(x, y);
  x = v128.load(p2);
  y = v128.load(p3);
  const rightR = add(x, y);
  const diffI = sub(y, x);
  x = v128.load(p, 16);
  y = v128.load(p1, 16);
  const leftI = add(x, y);
  const sumI = sub(x, y);
  x = v128.load(p2, 16);
  y = v128.load(p3, 16);
  const rightI = add(x, y);
  const diffR = sub(x, y);
  v128.store(p, add(leftR, rightR));
  v128.store(p, add(leftI, rightI), 16);
  inline.always(storeUntwisted(p2, sub(leftR, rightR), sub(leftI, rightI), tr, ti));
  inline.always(storeUntwisted(p1, add(sumR, diffR), add(sumI, diffI), ur, ui));
  inline.always(storeUntwisted(p3, sub(sumR, diffR), sub(sumI, diffI), vr, vi));
}

function pass4(
  table: usize,
  p: usize,
  quarter: usize,
  node: usize,
  count: usize,
  back: bool,
): void {
  for (const last = node + count; node < last; node++, p += quarter * 3) {
    const tr = v128.load(table + node * 32);
    const ti = v128.load(table + node * 32, 16);
    const ur = v128.load(table + node * 64);
    const ui = v128.load(table + node * 64, 16);
    const vr = cross(tr, ur, ti, ui);
    const vi = dot(tr, ui, ti, ur);
    const end = p + quarter;
    do {
      if (back) inline.always(join(p, quarter, ur, ui, tr, ti, vr, vi));
      else inline.always(split(p, quarter, ur, ui, tr, ti, vr, vi));
      p += 32;
    } while (p < end);
  }
}

/** Splits `count` neighbouring nodes, of four quarters of `quarter` bytes, into grandchildren. */
export function forward4(table: usize, p: usize, quarter: usize, node: usize, count: usize): void {
  inline.always(pass4(table, p, quarter, node, count, false));
}

/** Undoes `forward4`, multiplying every point by four. */
export function inverse4(table: usize, p: usize, quarter: usize, node: usize, count: usize): void {
  inline.always(pass4(table, p, quarter, node, count, true));
}
