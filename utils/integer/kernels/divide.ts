import { mul, sub } from './simd';

/** The value of the four coefficients that end at `top`, in units of the highest. */
function leading(top: usize, inverse: f64): f64 {
  const low = load<f64>(top - 16) + load<f64>(top - 24) * inverse;
  return load<f64>(top) + (load<f64>(top - 8) + low * inverse) * inverse;
}

/** row ← row − digit·factors, over `bytes` rounded up to four coefficients. */
function subtractRow(row: usize, factors: usize, bytes: usize, digit: f64): void {
  const scale = f64x2.splat(digit);
  for (const end = row + bytes; row < end; row += 32, factors += 32) {
    v128.store(row, sub(v128.load(row), mul(scale, v128.load(factors))));
    v128.store(row, sub(v128.load(row, 16), mul(scale, v128.load(factors, 16))), 16);
  }
}

/** Moves the coefficient at `top` into the one below. */
function foldDown(top: usize, radix: f64): void {
  store<f64>(top - 8, load<f64>(top - 8) + load<f64>(top) * radix);
  store<f64>(top, 0);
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
    inline.always(subtractRow(row, divisor, bytes, digit));
    if (from > 0) foldDown(top, radix);
  }
}

/**
 * The square root by the same method: leaves x − s² in `rest`, which holds x in 2·`count`
 * coefficients, where s is the nearest whole number to √x or next to it. With the part s′ found so
 * far, what is still missing is √x − s′ = rest / (√x + s′).
 */
export function squareRootRows(root: usize, rest: usize, count: usize, radix: f64): void {
  const inverse = 1 / radix;
  foldDown(rest + count * 16 - 8, radix);
  // In units of the root's top coefficient.
  const whole = sqrt(leading(rest + count * 16 - 16, inverse));
  let found: f64 = 0;
  let place: f64 = 1;
  for (let k = count; k-- > 0; place *= k + 5 > count ? inverse : 0) {
    const top = rest + (count - 1 + k) * 8;
    const digit = nearest(inline.always(leading(top, inverse)) * (1 / (whole + found)));
    found += digit * place;
    // (s′ + d)² − s′² = 2d·(s′ + d/2)
    store<f64>(root + k * 8, digit / 2);
    inline.always(subtractRow(rest + k * 16, root + k * 8, (count - k) * 8, 2 * digit));
    store<f64>(root + k * 8, digit);
    if (k > 0) foldDown(top, radix);
  }
}
