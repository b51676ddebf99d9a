import { add, cross, dot, mul } from './simd';

/** A leaf of `a`, and a leaf of `b` preceded by its copy times w: X^size wraps round to w. */
const LEFT = memory.data(7 * 32, 16);
const RIGHT = memory.data(14 * 32, 16);

function termRe(x: usize, y: usize): v128 {
  return cross(v128.load(x), v128.load(y), v128.load(x, 16), v128.load(y, 16));
}

function termIm(x: usize, y: usize): v128 {
  return dot(v128.load(x), v128.load(y, 16), v128.load(x, 16), v128.load(y));
}

/**
 * Multiplies `count` leaves from `node` on, each a polynomial of `size` (4 to 7) points modulo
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
  const bytes = size * 32;
  for (const last = node + count; node < last; node++, a += bytes, b += bytes) {
    const side = f64x2.splat(node & 1 ? -1 : 1);
    const wr = mul(side, v128.load(table + (node >> 1) * 32));
    const wi = mul(side, v128.load(table + (node >> 1) * 32, 16));
    for (let i: usize = 0; i < bytes; i += 32) {
      const re = v128.load(b + i);
      const im = v128.load(b + i, 16);
      v128.store(i, cross(re, wr, im, wi), RIGHT);
      v128.store(i, dot(re, wi, im, wr), RIGHT + 16);
      v128.store(i + bytes, re, RIGHT);
      v128.store(i + bytes, im, RIGHT + 16);
      v128.store(i, v128.load(a + i), LEFT);
      v128.store(i, v128.load(a + i, 16), LEFT + 16);
    }
    for (let y = RIGHT + bytes, end = y + bytes; y < end; y += 32, out += 32) {
      let re = add(
        add(inline.always(termRe(LEFT, y)), inline.always(termRe(LEFT + 32, y - 32))),
        add(inline.always(termRe(LEFT + 64, y - 64)), inline.always(termRe(LEFT + 96, y - 96))),
      );
      let im = add(
        add(inline.always(termIm(LEFT, y)), inline.always(termIm(LEFT + 32, y - 32))),
        add(inline.always(termIm(LEFT + 64, y - 64)), inline.always(termIm(LEFT + 96, y - 96))),
      );
      for (let i: usize = 128; i < bytes; i += 32) {
        re = add(re, inline.always(termRe(LEFT + i, y - i)));
        im = add(im, inline.always(termIm(LEFT + i, y - i)));
      }
      v128.store(out, accumulate ? add(re, v128.load(out)) : re);
      v128.store(out, accumulate ? add(im, v128.load(out, 16)) : im, 16);
    }
  }
}
