// Montgomery multiplication: out = a·b / B^n modulo N, for an odd N below B^n / 16.
//
// A residue is n signed digits of 8 bytes, and any value within ±B^n / 8; nothing is reduced further
// until the caller reads the result. Short moduli use 29-bit digits in 64-bit integers. Longer ones
// use balanced digits in doubles, with the zeros around them that convolve.ts needs. These divide
// by B^n through a table while its n² digits fit the cache, and through a quotient after that.
import { convolve, convolveSquare } from './convolve';
import { add, dot, mul, sub } from './simd';

const INTEGER_BITS = 29;
const MASK: i64 = (1 << INTEGER_BITS) - 1;

let count: usize = 0;
let inDoubles = false;
let base: f64 = 0;
let modulus: usize = 0;
/** −1/N modulo B, or modulo B^n for `reduceByQuotient`. */
let inverse: usize = 0;
let scratch: usize = 0;
/** Room for 3n + 24 doubles. */
let product: usize = 0;
/** Row i holds B^(i − n) modulo N, within ±N/2. 0 when there is no table. */
let table: usize = 0;
/** The bytes of a row that are not always zero. */
let rowSize: usize = 0;

/**
 * `spare` is a zeroed residue. In doubles, `digits` is even. `tableAt` is 0, or n + 1 zeroed rows
 * for an N below B^(n − 1) / 256 and n up to 96.
 */
export function montgomerySetup(
  digits: usize,
  bits: i32,
  modulusAt: usize,
  inverseAt: usize,
  spare: usize,
  work: usize,
  tableAt: usize,
): void {
  count = digits;
  inDoubles = bits !== INTEGER_BITS;
  base = f64(1 << bits);
  modulus = modulusAt;
  inverse = inverseAt;
  scratch = spare;
  product = work;
  table = tableAt;
  if (table !== 0) fillTable();
}

/** What row x, with quotient digit q, adds at digit j. */
function row(x: i64, b: usize, q: i64, n: usize, j: usize): i64 {
  return x * load<i64>(b + j * 8) + q * load<i64>(n + j * 8);
}

/** Row by row, for 2 to 9 digits, with the sum in registers: it never nears 2^63. */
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
    t7 = row(x, b, q, n, 8);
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
  let carry: i64 = 0;
  for (let i: usize = 0; i < digits * 8 - 8; i += 8) {
    carry += load<i64>(t + i);
    store<i64>(out + i, carry & MASK);
    carry >>= INTEGER_BITS;
  }
  store<i64>(out + digits * 8 - 8, carry);
}

/** Two rounds of carries, neither a chain, bring n coefficients to about ±B/2. Returns the rest. */
function balance(out: usize, from: usize, carryIn: f64): f64 {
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
  return f64x2.extract_lane(add(first, second), 1);
}

/** From the last row up, each is the one below, plus the multiple of N that B divides, over B. */
function fillTable(): void {
  const size = count * 8;
  for (rowSize = size; load<f64>(modulus + rowSize - 8) === 0;) rowSize -= 8;
  let below = table + count * size;
  store<f64>(below, 1);
  for (; below > table; below -= size) {
    const scaled = load<f64>(below) * load<f64>(inverse);
    const q = f64x2.splat(scaled - nearest(scaled / base) * base);
    for (let j: usize = 0; j < size; j += 16) {
      v128.store(product + j, add(v128.load(below + j), mul(q, v128.load(modulus + j))));
    }
    balance(below - size, product + 8, load<f64>(product) / base);
  }
}

/** Adds four or eight columns of the table, each row times its digit of `weights`, to `out`. */
function addColumns(out: usize, column: usize, weights: usize, eight: bool): void {
  const size = count * 8;
  let s0 = v128.load(out);
  let s1 = v128.load(out, 16);
  let s2 = v128.load(out, 32);
  let s3 = v128.load(out, 48);
  for (const end = weights + size; weights < end; weights += 16, column += 2 * size) {
    const x = v128.load64_splat(weights);
    const y = v128.load64_splat(weights, 8);
    const next = column + size;
    s0 = add(s0, dot(x, v128.load(column), y, v128.load(next)));
    s1 = add(s1, dot(x, v128.load(column, 16), y, v128.load(next, 16)));
    if (!eight) continue;
    s2 = add(s2, dot(x, v128.load(column, 32), y, v128.load(next, 32)));
    s3 = add(s3, dot(x, v128.load(column, 48), y, v128.load(next, 48)));
  }
  v128.store(out, s0);
  v128.store(out, s1, 16);
  v128.store(out, s2, 32);
  v128.store(out, s3, 48);
}

/** Each low digit of the product adds its row of the table to the high half: at most nBN/4. */
function reduceByTable(out: usize): void {
  const high = product + count * 8;
  const carry = inline.always(balance(scratch, product, 0));
  let k: usize = 0;
  for (; k + 32 < rowSize; k += 64) inline.always(addColumns(high + k, table + k, scratch, true));
  if (k < rowSize) inline.always(addColumns(high + k, table + k, scratch, false));
  inline.always(balance(out, high, carry));
}

/** q = product·inverse mod B^n, out = (product + q·N) / B^n: two half products. */
function reduceByQuotient(out: usize): void {
  const n = i32(count);
  const high = product + count * 8;
  const low = high + count * 8 + 64;
  clear(low, count + 8);
  balance(scratch, product, 0);
  convolve(low, inverse, n, scratch, n, 0, n);
  balance(scratch, low, 0);
  convolve(product, modulus, n, scratch, n, n - 2, 2 * n - 1);
  // The low half is a multiple of B^n, so its top two coefficients decide what it carries.
  balance(out, high, nearest((load<f64>(high - 8) + load<f64>(high - 16) / base) / base));
}

function clear(at: usize, doubles: usize): void {
  for (const end = at + doubles * 8; at < end; at += 32) {
    v128.store(at, f64x2.splat(0));
    v128.store(at, f64x2.splat(0), 16);
  }
}

function multiplyDoubles(out: usize, a: usize, b: usize): void {
  const n = i32(count);
  clear(product, 2 * count + 8);
  if (a === b) convolveSquare(product, a, n);
  else convolve(product, a, n, b, n, 0, 2 * n - 1);
  if (table !== 0) reduceByTable(out);
  else reduceByQuotient(out);
}

/** `out` may be `a` or `b`. The lengths that rho meets most are compiled with no tests of length. */
export function montgomeryMultiply(out: usize, a: usize, b: usize): void {
  if (inDoubles) multiplyDoubles(out, a, b);
  else if (count === 3) inline.always(multiplyIntegers(out, a, b, 3));
  else if (count === 4) inline.always(multiplyIntegers(out, a, b, 4));
  else if (count === 5) inline.always(multiplyIntegers(out, a, b, 5));
  else if (count === 6) inline.always(multiplyIntegers(out, a, b, 6));
  else multiplyIntegers(out, a, b, count);
}

function subtract(out: usize, a: usize, b: usize): void {
  for (let i: usize = 0; i < count * 8; i += 16) {
    const x = v128.load(a + i);
    const y = v128.load(b + i);
    v128.store(out + i, inDoubles ? sub(x, y) : i64x2.sub(x, y));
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
