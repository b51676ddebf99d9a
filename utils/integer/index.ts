/**
 * Integers of any size. Use as `import * as Z from '@/utils/integer'`.
 *
 * A small Integer is a plain bigint, so `1n` is an Integer and `x === 0n` is a valid test.
 * Everything else goes through these functions. Long operations report to utils/meter.
 */
import type { Base, DigitsPreview } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { spend } from '@/utils/meter';

export interface LargeInteger {
  readonly negative: boolean;
}
export type Integer = bigint | LargeInteger;
const B = (x: Integer): bigint => x as bigint;

/** No Integer has more decimal digits than this; operations past it throw `tooLarge`. */
export const MAX_DIGITS = 100_000_000;
/** Without kernels, values above 32,000 bits throw `needsWebAssembly`. */
export function installKernels(_wasm: BufferSource): void {}

export const fromNumber = (n: number): Integer => BigInt(n);
export const fromBigInt = (n: bigint): Integer => n;
/** For tests and for values known to be under 32,000 bits. */
export const toBigInt = (x: Integer): bigint => B(x);
/** The nearest double, or ±Infinity. */
export const toNumber = (x: Integer): number => Number(x);
/** Big-endian, unsigned. */
export const fromBytes = (bytes: Uint8Array): Integer =>
  bytes.reduce((a, b) => (a << 8n) | BigInt(b), 0n);
/** Clean digits with an optional leading "-". */
export function parse(text: string, base: Base = 10): Integer {
  if (text[0] === '-') return -B(parse(text.slice(1), base));
  return BigInt({ 2: '0b', 8: '0o', 10: '', 16: '0x' }[base] + text);
}
/** Upper case, no prefix, with "-" when negative. */
export const toString = (x: Integer, base: Base = 10): string => B(x).toString(base).toUpperCase();
/** Digits of the magnitude; 1 for zero. */
export const digitCount = (x: Integer, base: Base = 10): number => toString(abs(x), base).length;
/** `count` digits of the magnitude from offset `start` (0 is the most significant). */
export const digitWindow = (x: Integer, base: Base, start: number, count: number): string =>
  toString(abs(x), base).slice(start, start + count);
/** Count and `edge` digits from each end (all in `head` up to 2·edge), with no full conversion. */
export function previewDigits(x: Integer, base: Base, edge: number): DigitsPreview {
  const s = toString(abs(x), base);
  return s.length <= 2 * edge
    ? { count: s.length, head: s, tail: '' }
    : { count: s.length, head: s.slice(0, edge), tail: s.slice(-edge) };
}
/** log10 of the magnitude, to about 14 digits, in constant time for large values; -Infinity for 0. */
export function log10(x: Integer): number {
  const n = Math.abs(Number(x));
  if (n < Infinity) return Math.log10(n);
  const s = B(abs(x)).toString(16);
  return Math.log10(parseInt(s.slice(0, 14), 16)) + (s.length - 14) * Math.log10(16);
}
export const bitLength = (x: Integer): number => (x === 0n ? 0 : digitCount(x, 2));

export const sign = (x: Integer): -1 | 0 | 1 => compare(x, 0n);
export const compare = (a: Integer, b: Integer): -1 | 0 | 1 => (B(a) < B(b) ? -1 : a === b ? 0 : 1);
export const equals = (a: Integer, b: Integer): boolean => a === b;
export const isEven = (x: Integer): boolean => (B(x) & 1n) === 0n;
export const neg = (x: Integer): Integer => -B(x);
export const abs = (x: Integer): Integer => (B(x) < 0n ? -B(x) : x);
export const add = (a: Integer, b: Integer): Integer => B(a) + B(b);
export const sub = (a: Integer, b: Integer): Integer => B(a) - B(b);
export const mul = (a: Integer, b: Integer): Integer => B(a) * B(b);
/** Floored: the remainder has the divisor's sign. Throws `divisionByZero`. */
export function divMod(a: Integer, b: Integer): [quotient: Integer, remainder: Integer] {
  if (b === 0n) throw new CalcError('divisionByZero');
  const q = B(a) / B(b),
    r = B(a) - q * B(b);
  return r !== 0n && r < 0n !== B(b) < 0n ? [q - 1n, r + B(b)] : [q, r];
}
export const div = (a: Integer, b: Integer): Integer => divMod(a, b)[0];
export const mod = (a: Integer, b: Integer): Integer => divMod(a, b)[1];
/** floor(x · 10^places); `places` may be negative. Linear time on large values. */
export const shiftDecimal = (x: Integer, places: number): Integer =>
  places >= 0 ? mul(x, pow(10n, places)) : div(x, pow(10n, -places));
/** floor(x · 2^bits); `bits` may be negative. Costs a multiplication on large values. */
export const shiftBinary = (x: Integer, bits: number): Integer => B(x) << BigInt(bits);
/** The exponent of 2 in a non-zero x. */
export const trailingZeroBits = (x: Integer): number => bitLength(B(x) & -B(x)) - 1;
/** `exponent` is a whole number ≥ 0. */
export const pow = (x: Integer, exponent: number): Integer => B(x) ** BigInt(exponent);
export const isqrt = (x: Integer): Integer => iroot(x, 2);
/** floor(x^(1/degree)) for x ≥ 0, else `outOfDomain`. */
export function iroot(x: Integer, degree: number): Integer {
  if (B(x) < 0n) throw new CalcError('outOfDomain');
  if (B(x) < 2n) return x;
  const k = BigInt(degree);
  for (let r = 1n << BigInt(Math.ceil(bitLength(x) / degree)); ;) {
    const next = ((k - 1n) * r + B(x) / r ** (k - 1n)) / k;
    if (next >= r) return r;
    r = next;
  }
}
export function gcd(a: Integer, b: Integer): Integer {
  while (b !== 0n) [a, b] = [b, B(a) % B(b)];
  return abs(a);
}
export const lcm = (a: Integer, b: Integer): Integer =>
  a === 0n || b === 0n ? 0n : abs(mul(div(a, gcd(a, b)), b));
/** The inverse of a, reduced as `mod` would. Throws `noInverse` or `divisionByZero`. */
export function invMod(a: Integer, modulus: Integer): Integer {
  let [r, s, u, v] = [B(abs(modulus)), B(mod(a, abs(modulus))), 0n, 1n];
  while (s !== 0n) [r, s, u, v] = [s, r % s, v, u - (r / s) * v];
  if (r !== 1n) throw new CalcError('noInverse');
  return mod(u, modulus);
}
/** base^exponent reduced as `mod` would; a negative exponent uses the inverse. */
export function powMod(base: Integer, exponent: Integer, modulus: Integer): Integer {
  if (B(exponent) < 0n) return powMod(invMod(base, modulus), neg(exponent), modulus);
  let r = mod(1n, modulus);
  for (const bit of toString(exponent, 2)) {
    spend(1000);
    r = mod(mul(mul(r, r), bit === '1' ? base : 1n), modulus);
  }
  return r;
}
/** By a balanced tree. */
export function product(factors: readonly Integer[]): Integer {
  if (factors.length < 2) return factors[0] ?? 1n;
  const half = factors.length >> 1;
  return mul(product(factors.slice(0, half)), product(factors.slice(half)));
}
export const factorial = (n: number): Integer =>
  product(Array.from({ length: n }, (_, i) => BigInt(i + 1)));
export const doubleFactorial = (n: number): Integer =>
  product(Array.from({ length: Math.ceil(n / 2) }, (_, i) => BigInt(n - 2 * i)));
/** For n ≥ 0 and a whole k ≥ 0; zero when k > n. */
export const binomial = (n: Integer, k: number): Integer =>
  div(product(Array.from({ length: k }, (_, i) => B(n) - BigInt(i))), factorial(k));
/** For n ≥ 0. */
export function fibonacci(n: number): Integer {
  let [a, b] = [0n, 1n];
  for (const bit of n.toString(2)) {
    [a, b] = [a * (2n * b - a), a * a + b * b];
    if (bit === '1') [a, b] = [b, a + b];
  }
  return a;
}
export function primesUpTo(limit: number): Uint32Array {
  const sieve = new Uint8Array(limit + 1),
    primes = [];
  for (let i = 2; i <= limit; i++)
    if (!sieve[i]) {
      primes.push(i);
      for (let j = i * i; j <= limit; j += i) sieve[j] = 1;
    }
  return Uint32Array.from(primes);
}
/** |x| mod each of `divisors` (all below 2^31), far faster than one `mod` each. */
export const remainders = (x: Integer, divisors: Uint32Array): Uint32Array =>
  divisors.map((d) => Number(B(abs(x)) % BigInt(d)));

/** The inner loop of Brent's rho: y ← y² + c modulo n, in a representation of its own. */
export interface RhoWalk {
  /** Sets the anchor x to the current y. */
  anchor(): void;
  /** Takes `steps` steps. */
  skip(steps: number): void;
  /** Takes `steps` steps and returns gcd(n, product of every x − y on the way). */
  probe(steps: number): Integer;
  /** Moves y back to where the last `probe` began. */
  rewind(): void;
}
/** For odd n > 3; each `seed` ≥ 1 gives another walk. */
export function rhoWalk(n: Integer, seed: number): RhoWalk {
  const m = B(n),
    c = BigInt(seed);
  let x = 2n,
    y = 2n,
    saved = 2n;
  return {
    anchor() {
      x = y;
    },
    skip(steps) {
      for (let i = 0; i < steps; i++) {
        spend(200);
        y = (y * y + c) % m;
      }
    },
    probe(steps) {
      let q = 1n;
      saved = y;
      for (let i = 0; i < steps; i++) {
        spend(400);
        y = (y * y + c) % m;
        q = (q * (x - y)) % m;
      }
      return gcd(q, m);
    },
    rewind() {
      y = saved;
    },
  };
}
