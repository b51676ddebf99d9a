import fc from 'fast-check';

import * as Z from './index';
import { integers, naturals, seededBits } from './operands.test-support';
import { thresholds } from './thresholds';

const from = Z.fromBigInt;
const abs = (x) => (x < 0n ? -x : x);
const floorMod = (a, b) => ((a % b) + b) % b;
const floorDiv = (a, b) => (a - floorMod(a, b)) / b;
const text = (x, base) => x.toString(base).toUpperCase();

/** Compares as a boolean: printing two long numbers on failure would take minutes. */
function expectSame(actual, expected) {
  expect(Z.toBigInt(actual) === expected).toBe(true);
  if (abs(expected) < 1n << 1024n) expect(typeof actual).toBe('bigint');
  if (abs(expected) >= 1n << BigInt(thresholds.bigintBits)) expect(typeof actual).toBe('object');
}

function euclid(a, b) {
  while (b !== 0n) [a, b] = [b, a % b];
  return abs(a);
}

function naivePowMod(base, exponent, modulus) {
  let result = 1n;
  for (const bit of exponent.toString(2)) {
    result = (result * result * (bit === '1' ? base : 1n)) % modulus;
  }
  return floorMod(result, modulus);
}

describe.each([10, 2])('against BigInt, working in base %i', (working) => {
  const check = (arbitraries, body, numRuns = 150) =>
    fc.assert(
      fc.property(fc.tuple(...arbitraries), (args) => {
        Z.workingInBase(working, () => body(...args));
      }),
      { numRuns },
    );
  const eitherKind = integers(1000, thresholds.bigintBits + 100);
  const any = fc.oneof(integers(1, 5000), eitherKind, integers(2000, 150_000));
  const bases = fc.constantFrom(2, 8, 10, 16);

  test('add, sub and compare', () => {
    check([any, any, fc.boolean()], (a, other, close) => {
      const b = close ? a + (other % 1000n) : other;
      expectSame(Z.add(from(a), from(b)), a + b);
      expectSame(Z.sub(from(a), from(b)), a - b);
      expect(Z.compare(from(a), from(b))).toBe(a < b ? -1 : a > b ? 1 : 0);
      expect(Z.equals(from(a), Z.parse(text(b, 16), 16))).toBe(a === b);
      expect(Z.isEven(from(a))).toBe(a % 2n === 0n);
    });
  });

  test('mul, with lopsided factors and squares', () => {
    check([fc.oneof(any, integers(60_000, 500_000)), any], (a, b) => {
      const x = from(a);
      expectSame(Z.mul(x, from(b)), a * b);
      expectSame(Z.mul(x, x), a * a);
    });
  });

  test('divMod, with remainders at both extremes', () => {
    check(
      [any, any, any, fc.nat(2)],
      (q, b, other, kind) => {
        fc.pre(b !== 0n);
        const a = q * b + [0n, -1n, other % b][kind];
        const [quotient, rest] = Z.divMod(from(a), from(b));
        expectSame(quotient, floorDiv(a, b));
        expectSame(Z.div(from(a), from(b)), floorDiv(a, b));
        expectSame(rest, floorMod(a, b));
      },
      300,
    );
  });

  test('pow', () => {
    check(
      [integers(1, 6000), fc.nat(40)],
      (x, k) => {
        let expected = 1n;
        for (let i = 0; i < k; i++) expected *= x;
        expectSame(Z.pow(from(x), k), expected);
      },
      60,
    );
  });

  test('shifts', () => {
    check([any, fc.integer({ min: -9000, max: 9000 })], (x, places) => {
      const power = BigInt(`1${'0'.repeat(Math.abs(places))}`);
      expectSame(Z.shiftBinary(from(x), places), x << BigInt(places));
      expectSame(Z.shiftDecimal(from(x), places), places < 0 ? floorDiv(x, power) : x * power);
    });
  });

  test('roots, at and next to perfect powers', () => {
    check(
      [naturals(1, 40_000), fc.constantFrom(2, 2, 2, 3, 5, 12), fc.nat(2)],
      (x, k, kind) => {
        const root = (x >> BigInt(k > 3 ? Math.floor(x.toString(2).length * 0.8) : 0)) + 1n;
        const power = Z.toBigInt(Z.pow(from(root), k));
        const near = [power, power - 1n, power + root][kind];
        expectSame(Z.iroot(from(near), k), kind === 1 ? root - 1n : root);
      },
      300,
    );
  });

  test('long square roots, anywhere between two squares', () => {
    check(
      [naturals(8000, 90_000), fc.nat(8)],
      (root, eighths) =>
        expectSame(Z.isqrt(from(root * root + (root * BigInt(eighths)) / 4n)), root),
      100,
    );
  });

  test('gcd and invMod', () => {
    check([integers(1, 30_000), integers(1, 30_000), naturals(1, 9000)], (a, b, common) => {
      fc.pre(b !== 0n);
      const divisor = euclid(a, b);
      expectSame(Z.gcd(from(a * common), from(b * common)), divisor * common);
      const [x, m] = [a / divisor, b / divisor];
      const inverse = Z.toBigInt(Z.invMod(from(x), from(m)));
      expect(inverse === floorMod(inverse, m) && (inverse * x - 1n) % m === 0n).toBe(true);
    });
  });

  test('powMod, for odd, even and negative moduli', () => {
    const moduli = fc.oneof(
      integers(2, 24_000),
      naturals(2, 7000).map((m) => m | 1n),
    );
    check([integers(1, 9000), naturals(4, 200), moduli], (base, exponent, modulus) => {
      fc.pre(modulus !== 0n);
      const expected = naivePowMod(base % modulus, exponent, modulus);
      expectSame(Z.powMod(from(base), exponent, from(modulus)), expected);
    });
  });

  test('text, windows, counts and previews in every base', () => {
    check(
      [any, bases, fc.nat(3000), fc.nat(90)],
      (x, base, start, count) => {
        const digits = text(abs(x), base);
        expectSame(Z.parse(text(x, base), base), x);
        expect(Z.previewDigits(from(x), base, 64)).toEqual(
          digits.length <= 128
            ? { count: digits.length, head: digits, tail: '' }
            : { count: digits.length, head: digits.slice(0, 64), tail: digits.slice(-64) },
        );
        expect(Z.digitCount(from(x), base)).toBe(digits.length);
        expect(Z.toString(from(x), base) === text(x, base)).toBe(true);
        expect(Z.digitWindow(from(x), base, start, count)).toBe(digits.slice(start, start + count));
      },
      400,
    );
  });

  test('trailingZeroBits, log10 and remainders', () => {
    const divisors = Uint32Array.from([...Z.primesUpTo(100), 1, 65_536, 100_000, 2 ** 31 - 1]);
    check([any], (x) => {
      fc.pre(x !== 0n);
      const digits = abs(x).toString();
      expect(Z.toNumber(from(x))).toBe(Number(x));
      expect(Z.trailingZeroBits(from(x))).toBe((x & -x).toString(2).length - 1);
      expect(Z.log10(from(x))).toBeCloseTo(
        Math.log10(+`0.${digits.slice(0, 20)}`) + digits.length,
        9,
      );
      expect(Z.remainders(from(x), divisors)).toEqual(
        divisors.map((d) => Number(abs(x) % BigInt(d))),
      );
    });
  });

  test('factorials, binomials and Fibonacci numbers', () => {
    const [single, double, fib] = [[1n], [1n, 1n], [0n, 1n]];
    for (let n = 1; n <= 3000; n++) single[n] = single[n - 1] * BigInt(n);
    for (let n = 2; n <= 3000; n++) double[n] = double[n - 2] * BigInt(n);
    for (let n = 2; n <= 30_000; n++) fib[n] = fib[n - 1] + fib[n - 2];
    check([fc.nat(3000), fc.nat(3000), fc.nat(30_000)], (n, k, index) => {
      expectSame(Z.factorial(n), single[n]);
      expectSame(Z.doubleFactorial(n), double[n]);
      expectSame(Z.binomial(BigInt(n), k), k > n ? 0n : single[n] / single[k] / single[n - k]);
      expectSame(Z.fibonacci(index), fib[index]);
    });
  });

  test.each([40, 130, 340, 350, 1500, 21_000])('a rho walk finds 1009 in %i bits', (bits) => {
    const n = from(1009n * (seededBits(bits, bits) | 1n));
    const walk = Z.rhoWalk(n, 1);
    walk.skip(150);
    walk.anchor();
    const divisor = walk.probe(150);
    expect(Z.mod(divisor, 1009n)).toBe(0n);
    expect(Z.compare(divisor, n)).toBe(-1);
    walk.rewind();
    expect(Z.equals(walk.probe(150), divisor)).toBe(true);
  });
});

test('errors are named, and oversized results are refused before any work', () => {
  expect(() => Z.div(1n, 0n)).toThrow('divisionByZero');
  expect(() => Z.invMod(2n, 10n)).toThrow('noInverse');
  expect(() => Z.isqrt(-1n)).toThrow('outOfDomain');
  expect(() => Z.pow(10n, 100_000_000)).toThrow('tooLarge');
  expect(() => Z.factorial(1e9)).toThrow('tooLarge');
  expect(() => Z.fibonacci(1e12)).toThrow('tooLarge');
  expect(() => Z.shiftDecimal(1n, 1e15)).toThrow('tooLarge');
});

test('primesUpTo', () => {
  expect([...Z.primesUpTo(29)]).toEqual([2, 3, 5, 7, 11, 13, 17, 19, 23, 29]);
  expect(Z.primesUpTo(1_000_000)).toHaveLength(78_498);
});
