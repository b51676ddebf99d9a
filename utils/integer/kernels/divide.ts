import { dot, sub } from './simd';

/** The value of the five coefficients that end at `top`, in units of the highest. */
function leading(top: usize, inverse: f64): f64 {
  const square = inverse * inverse;
  const low = load<f64>(top - 16) + load<f64>(top - 24) * inverse + load<f64>(top - 32) * square;
  return load<f64>(top) + load<f64>(top - 8) * inverse + low * square;
}

/** row ← row − (high·radix + low)·factors, up to `top` and at most three coefficients more. */
function subtractRows(row: usize, top: usize, factors: usize, high: f64, low: f64): void {
  const highs = f64x2.splat(high);
  const lows = f64x2.splat(low);
  let p = factors - 8;
  do {
    v128.store(row, sub(v128.load(row), dot(highs, v128.load(p), lows, v128.load(p, 8))));
    const next = dot(highs, v128.load(p, 16), lows, v128.load(p, 24));
    v128.store(row, sub(v128.load(row, 16), next), 16);
    p += 32;
  } while ((row += 32) <= top);
}

/** Moves the coefficient at `top` into the one below. */
function foldDown(top: usize, radix: f64): void {
  store<f64>(top - 8, load<f64>(top - 8) + load<f64>(top) * radix);
  store<f64>(top, 0);
}

/**
 * Long division with no carries: writes quotient coefficients `from` − 1 down to `to`, two at a
 * time, and leaves the remainder in `rest`. Each is rounded to nearest and may be negative; the next
 * makes up for it, so dividend = quotient · divisor + rest holds exactly, with |rest| about half the
 * divisor. `rest` and `divisor` need five zeros on either side.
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
  const reciprocal = 1 / leading(divisor + count * 8 - 8, inverse);
  while (from > to) {
    from -= 2;
    const row = rest + from * 8;
    const top = row + count * 8;
    const estimate = inline.always(leading(top, inverse)) * reciprocal;
    const high = nearest(estimate);
    const low = nearest((estimate - high) * radix);
    v128.store(quotient + from * 8, f64x2(low, high));
    inline.always(subtractRows(row, top, divisor, high, low));
    inline.always(foldDown(top, radix));
    if (from > 0) inline.always(foldDown(top - 8, radix));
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
  // In units of the root's top coefficient, once their count is even.
  const whole = sqrt(leading(rest + count * 16 - 16, inverse)) * (count & 1 ? inverse : 1);
  count += count & 1;
  let found: f64 = 0;
  let place: f64 = 1;
  for (let k = count; k > 0; place *= k + 5 > count ? inverse * inverse : 0) {
    k -= 2;
    const top = rest + (count + k) * 8;
    const estimate = inline.always(leading(top, inverse)) * (1 / (whole + found));
    const high = nearest(estimate);
    const low = nearest((estimate - high) * radix);
    found += (high + low * inverse) * place;
    // (s′ + d)² − s′² = 2d·(s′ + d/2)
    v128.store(root + k * 8, f64x2(low / 2, high / 2));
    inline.always(subtractRows(rest + k * 16, top, root + k * 8, 2 * high, 2 * low));
    v128.store(root + k * 8, f64x2(low, high));
    inline.always(foldDown(top, radix));
    if (k > 0) inline.always(foldDown(top - 8, radix));
  }
}
