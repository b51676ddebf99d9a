import { mul, sub } from './simd';

/** The value of the four coefficients that end at `top`, in units of the highest. */
function leading(top: usize, inverse: f64): f64 {
  const low = load<f64>(top - 16) + load<f64>(top - 24) * inverse;
  return load<f64>(top) + (load<f64>(top - 8) + low * inverse) * inverse;
}

/**
 * Long division with no carries: writes quotient coefficients `from` − 1 down to `to` and leaves
 * the remainder in `rest`. Each is rounded to nearest and may be negative; the next makes up for
 * it, so dividend = quotient · divisor + rest holds exactly, with |rest| about half the divisor.
 * `rest` and `divisor` need four zeros on either side.
 */
export function divideRows(
  quotient: usize,
  rest: usize,
  divisor: usize,
  count: usize,
  from: usize,
  to: usize,
  radix: f64,
): void {
  const inverse = 1 / radix;
  const bytes = count * 8;
  const reciprocal = 1 / leading(divisor + bytes - 8, inverse);
  while (from-- > to) {
    const row = rest + from * 8;
    const top = row + bytes - 8;
    const digit = nearest(inline.always(leading(top, inverse)) * reciprocal);
    store<f64>(quotient + from * 8, digit);
    const factor = f64x2.splat(digit);
    for (let i: usize = 0; i < bytes; i += 32) {
      const r = row + i;
      const d = divisor + i;
      v128.store(r, sub(v128.load(r), mul(factor, v128.load(d))));
      v128.store(r, sub(v128.load(r, 16), mul(factor, v128.load(d, 16))), 16);
    }
    if (from === 0) break;
    store<f64>(top - 8, load<f64>(top - 8) + load<f64>(top) * radix);
    store<f64>(top, 0);
  }
}
