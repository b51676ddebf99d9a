// Montgomery multiplication: out = a·b / B^n modulo N, for an odd N below B^n / 16.
//
// A residue is n signed digits of 8 bytes, and any value within ±2N; nothing is reduced further
// until the caller reads the result. Short moduli use 29-bit digits in 64-bit integers. Long ones
// use balanced digits in doubles, with the zeros around them that convolve.ts needs.
import { convolve, convolveSquare } from './convolve';
import { add, mul, sub } from './simd';

const INTEGER_BITS = 29;
const MASK: i64 = (1 << INTEGER_BITS) - 1;

let count: usize = 0;
let inDoubles = false;
let base: f64 = 0;
let modulus: usize = 0;
/** −1/N modulo B^n. */
let inverse: usize = 0;
let quotient: usize = 0;
/** Room for 3n + 24 doubles. */
let product: usize = 0;

/** `spare` is a zeroed residue. In doubles, `digits` is even. */
export function montgomerySetup(
  digits: usize,
  bits: i32,
  modulusAt: usize,
  inverseAt: usize,
  spare: usize,
  work: usize,
): void {
  count = digits;
  inDoubles = bits !== INTEGER_BITS;
  base = f64(1 << bits);
  modulus = modulusAt;
  inverse = inverseAt;
  quotient = spare;
  product = work;
}

/** What row x, with quotient digit q, adds at digit j. */
function row(x: i64, b: usize, q: i64, n: usize, j: usize): i64 {
  return x * load<i64>(b + j * 8) + q * load<i64>(n + j * 8);
}

/** Row by row, for 2 to 12 digits, with the sum in registers: it never nears 2^63. */
function multiplyIntegers(out: usize, a: usize, b: usize, digits: usize): void {
  const n = modulus;
  const factor = load<i64>(inverse);
  let t0: i64 = 0;
  let t1: i64 = 0;
  let t2: i64 = 0;
  let t3: i64 = 0;
  let t4: i64 = 0;
  let t5: i64 = 0;
  let t6: i64 = 0;
  let t7: i64 = 0;
  let t8: i64 = 0;
  let t9: i64 = 0;
  let t10: i64 = 0;
  for (const end = a + digits * 8; a < end; a += 8) {
    const x = load<i64>(a);
    const low = t0 + x * load<i64>(b);
    const q = (low * factor) & MASK;
    t0 = ((low + q * load<i64>(n)) >> INTEGER_BITS) + (t1 + row(x, b, q, n, 1));
    t1 = t2 + row(x, b, q, n, 2);
    if (digits <= 3) continue;
    t2 = t3 + row(x, b, q, n, 3);
    if (digits <= 4) continue;
    t3 = t4 + row(x, b, q, n, 4);
    if (digits <= 5) continue;
    t4 = t5 + row(x, b, q, n, 5);
    if (digits <= 6) continue;
    t5 = t6 + row(x, b, q, n, 6);
    if (digits <= 7) continue;
    t6 = t7 + row(x, b, q, n, 7);
    if (digits <= 8) continue;
    t7 = t8 + row(x, b, q, n, 8);
    if (digits <= 9) continue;
    t8 = t9 + row(x, b, q, n, 9);
    if (digits <= 10) continue;
    t9 = t10 + row(x, b, q, n, 10);
    if (digits <= 11) continue;
    t10 = row(x, b, q, n, 11);
  }
  const t = product;
  store<i64>(t, t0, 0);
  store<i64>(t, t1, 8);
  store<i64>(t, t2, 16);
  store<i64>(t, t3, 24);
  store<i64>(t, t4, 32);
  store<i64>(t, t5, 40);
  store<i64>(t, t6, 48);
  store<i64>(t, t7, 56);
  store<i64>(t, t8, 64);
  store<i64>(t, t9, 72);
  store<i64>(t, t10, 80);
  let carry: i64 = 0;
  for (let i: usize = 0; i < digits * 8 - 8; i += 8) {
    carry += load<i64>(t + i);
    store<i64>(out + i, carry & MASK);
    carry >>= INTEGER_BITS;
  }
  store<i64>(out + digits * 8 - 8, carry);
}

/** Two rounds of carries, neither a chain, bring coefficients to about ±B/2, modulo B^n. */
function balance(out: usize, from: usize, carryIn: f64): void {
  // Adding and taking away this constant rounds to a multiple of B.
  const round = f64x2.splat(6755399441055744 * base);
  const down = f64x2.splat(1 / base);
  let first = f64x2.splat(carryIn);
  let second = f64x2.splat(0);
  for (const end = out + count * 8; out < end; out += 16, from += 16) {
    const x = v128.load(from);
    const highX = sub(add(x, round), round);
    const carryX = mul(highX, down);
    const y = add(sub(x, highX), v128.shuffle<f64>(first, carryX, 1, 2));
    const highY = sub(add(y, round), round);
    const carryY = mul(highY, down);
    v128.store(out, add(sub(y, highY), v128.shuffle<f64>(second, carryY, 1, 2)));
    first = carryX;
    second = carryY;
  }
}

/** T = a·b, q = T·inverse mod B^n, out = (T + q·N) / B^n: one whole product and two halves. */
function multiplyDoubles(out: usize, a: usize, b: usize): void {
  const n = i32(count);
  const high = product + count * 8;
  const low = high + count * 8 + 64;
  for (let p = product, end = low + count * 8 + 64; p < end; p += 32) {
    v128.store(p, f64x2.splat(0));
    v128.store(p, f64x2.splat(0), 16);
  }
  if (a === b) convolveSquare(product, a, n);
  else convolve(product, a, n, b, n, 0, 2 * n - 1);
  balance(quotient, product, 0);
  convolve(low, inverse, n, quotient, n, 0, n);
  balance(quotient, low, 0);
  convolve(product, modulus, n, quotient, n, n - 2, 2 * n - 1);
  // The low half is a multiple of B^n, so its top two coefficients decide what it carries.
  balance(out, high, nearest((load<f64>(high - 8) + load<f64>(high - 16) / base) / base));
}

/** `out` may be `a` or `b`. */
export function montgomeryMultiply(out: usize, a: usize, b: usize): void {
  if (inDoubles) multiplyDoubles(out, a, b);
  else multiplyIntegers(out, a, b, count);
}

function subtract(out: usize, a: usize, b: usize): void {
  for (let i: usize = 0; i < count * 8; i += 8) {
    if (inDoubles) store<f64>(out + i, load<f64>(a + i) - load<f64>(b + i));
    else store<i64>(out + i, load<i64>(a + i) - load<i64>(b + i));
  }
  if (inDoubles) balance(out, out, 0);
}

/** Takes `steps` steps y ← y² + c. Unless `total` is 0, multiplies it by each x − y. */
export function rhoSteps(steps: i32, c: i32, x: usize, y: usize, total: usize, spare: usize): void {
  while (steps-- > 0) {
    montgomeryMultiply(y, y, y);
    if (inDoubles) store<f64>(y, load<f64>(y) + c);
    else store<i64>(y, load<i64>(y) + c);
    if (total === 0) continue;
    subtract(spare, x, y);
    montgomeryMultiply(total, total, spare);
  }
}
