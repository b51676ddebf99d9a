import { add, cross, dot, mul } from './simd';

/** A leaf of `b`, preceded by its copy times w: X^size wraps round to w. */
const WRAPPED = memory.data(10 * 32, 16);

/** With `size` a constant, the tests of it vanish and the sum is unrolled. */
function multiplyAll(
  table: usize,
  out: usize,
  a: usize,
  b: usize,
  size: usize,
  node: usize,
  count: usize,
  accumulate: bool,
): void {
  const bytes = size * 32;
  for (const last = node + count; node < last; node++, a += bytes, b += bytes) {
    const side = f64x2.splat(node & 1 ? -1 : 1);
    const wr = mul(side, v128.load(table + (node >> 1) * 32));
    const wi = mul(side, v128.load(table + (node >> 1) * 32, 16));
    v128.store(bytes, v128.load(b), WRAPPED);
    v128.store(bytes, v128.load(b, 16), WRAPPED + 16);
    for (let i: usize = 32; i < bytes; i += 32) {
      const re = v128.load(b + i);
      const im = v128.load(b + i, 16);
      v128.store(i, cross(re, wr, im, wi), WRAPPED);
      v128.store(i, dot(re, wi, im, wr), WRAPPED + 16);
      v128.store(i + bytes, re, WRAPPED);
      v128.store(i + bytes, im, WRAPPED + 16);
    }
    // All of a's leaf is read before any of `out` is written.
    const r0 = v128.load(a);
    const i0 = v128.load(a, 16);
    const r1 = v128.load(a, 32);
    const i1 = v128.load(a, 48);
    const r2 = v128.load(a, 64);
    const i2 = v128.load(a, 80);
    const r3 = size > 3 ? v128.load(a, 96) : r0;
    const i3 = size > 3 ? v128.load(a, 112) : r0;
    const r4 = size > 4 ? v128.load(a, 128) : r0;
    const i4 = size > 4 ? v128.load(a, 144) : r0;
    for (let y = WRAPPED + bytes - 128, end = y + bytes; y < end; y += 32, out += 32) {
      let yr = v128.load(y, 128);
      let yi = v128.load(y, 144);
      let re = cross(r0, yr, i0, yi);
      let im = dot(r0, yi, i0, yr);
      yr = v128.load(y, 96);
      yi = v128.load(y, 112);
      re = add(re, cross(r1, yr, i1, yi));
      im = add(im, dot(r1, yi, i1, yr));
      yr = v128.load(y, 64);
      yi = v128.load(y, 80);
      re = add(re, cross(r2, yr, i2, yi));
      im = add(im, dot(r2, yi, i2, yr));
      if (size > 3) {
        yr = v128.load(y, 32);
        yi = v128.load(y, 48);
        re = add(re, cross(r3, yr, i3, yi));
        im = add(im, dot(r3, yi, i3, yr));
      }
      if (size > 4) {
        yr = v128.load(y);
        yi = v128.load(y, 16);
        re = add(re, cross(r4, yr, i4, yi));
        im = add(im, dot(r4, yi, i4, yr));
      }
      v128.store(out, accumulate ? add(re, v128.load(out)) : re);
      v128.store(out, accumulate ? add(im, v128.load(out, 16)) : im, 16);
    }
  }
}

/**
 * Multiplies `count` leaves from `node` on, each a polynomial of `size` (3 to 5) points modulo
 * X^size − w. The products replace `out`, which may be `a` or `b`, or are added to it.
 */
export function multiplyLeaves(
  table: usize,
  out: usize,
  a: usize,
  b: usize,
  size: usize,
  node: usize,
  count: usize,
  accumulate: bool,
): void {
  if (size === 3) inline.always(multiplyAll(table, out, a, b, 3, node, count, accumulate));
  else if (size === 4) inline.always(multiplyAll(table, out, a, b, 4, node, count, accumulate));
  else inline.always(multiplyAll(table, out, a, b, 5, node, count, accumulate));
}
