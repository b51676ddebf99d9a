import { init } from 'gmp-wasm';

import { withMeter } from '@/utils/meter';

import * as Z from './index';
import { seededBits } from './operands.test-support';
import { thresholds } from './thresholds';

let gmp;
beforeAll(async () => {
  gmp = (await init()).binding;
});

function mpz(x = 0n) {
  const z = gmp.mpz_t();
  gmp.mpz_init(z);
  gmp.mpz_set_string(z, x.toString(16), 16);
  return z;
}

function expectAsGmp(actual, name, ...args) {
  const result = mpz();
  gmp[name](result, ...args.map((arg) => (typeof arg === 'bigint' ? mpz(arg) : arg)));
  expect(Z.toBigInt(actual) === BigInt(`0x${gmp.mpz_to_string(result, 16)}`)).toBe(true);
}

describe('against GMP, at hundreds of thousands of digits', () => {
  const [a, b, c] = [1_700_003, 790_001, 310_007].map((bits) => seededBits(bits, bits));
  const from = Z.fromBigInt;

  test('quotient', () => expectAsGmp(Z.div(from(a), from(b)), 'mpz_fdiv_q', a, b));
  test('remainder', () => expectAsGmp(Z.mod(from(-a), from(c)), 'mpz_fdiv_r', -a, c));
  test('square root', () => expectAsGmp(Z.isqrt(from(a)), 'mpz_sqrt', a));
  test('seventh root', () => expectAsGmp(Z.iroot(from(a), 7), 'mpz_root', a, 7));
  test('factorial', () => expectAsGmp(Z.factorial(70_001), 'mpz_fac_ui', 70_001));
  test('double factorial', () => expectAsGmp(Z.doubleFactorial(70_001), 'mpz_2fac_ui', 70_001));
  test('Fibonacci', () => expectAsGmp(Z.fibonacci(1_500_003), 'mpz_fib_ui', 1_500_003));
  test('binomial', () => expectAsGmp(Z.binomial(10n ** 30n, 9001), 'mpz_bin_ui', 10n ** 30n, 9001));

  test('gcd', () => {
    const [x, y] = [b * c, (a >> 910_000n) * c];
    expectAsGmp(Z.gcd(from(x), from(y)), 'mpz_gcd', x, y);
  });

  test('gcd where every quotient is 1', () => {
    const divisor = Z.gcd(Z.fibonacci(7 * 90_001), Z.fibonacci(6 * 90_001));
    expectAsGmp(divisor, 'mpz_fib_ui', 90_001);
  });

  test.each([343, 344, 345, 1024, 1480, 1500, 2048, 4096, 5800, 5900, 19_900, 20_000])(
    'a modular power with every digit near its extreme, modulo %i bits',
    (bits) => {
      for (const modulus of [(1n << BigInt(bits)) - 1n, seededBits(bits, bits) | 1n]) {
        for (const width of [22, 23, 24, 29]) {
          const base = BigInt(`0b${'0'.padEnd(width, '1').repeat(bits / width)}`);
          const exponent = seededBits(40, width);
          const power = Z.powMod(from(base), exponent, from(modulus));
          expectAsGmp(power, 'mpz_powm', base, exponent, modulus);
        }
      }
    },
  );

  test.each([-1, 0, 1])('division and gcd %i limbs from their thresholds', (step) => {
    Z.workingInBase(2, () => {
      const { newtonLimbs, lehmerLimbs } = thresholds;
      for (const limbs of [newtonLimbs, 2 * newtonLimbs, lehmerLimbs, 3 * lehmerLimbs]) {
        const [x, y] = [2, 1].map((times) => seededBits(16 * times * (limbs + step), times));
        expectAsGmp(Z.div(from(x), from(y)), 'mpz_fdiv_q', x, y);
        expectAsGmp(Z.gcd(from(x * 35n), from(y * 35n)), 'mpz_gcd', x * 35n, y * 35n);
      }
    });
  });
});

test('work stopped by the meter, at any point, leaves later work right', () => {
  const x = Z.pow(7n, 60_001);
  const work = () => Z.toString(Z.gcd(Z.isqrt(Z.mul(x, x)), Z.pow(21n, 30_000)), 16);
  const expected = (7n ** 30_000n).toString(16).toUpperCase();
  for (let calls = 1; calls < 100; calls += 9) {
    let left = calls;
    const spend = () => {
      if (--left === 0) throw new Error('stop');
    };
    expect(() => withMeter({ spend, progress() {} }, work)).toThrow('stop');
    expect(work() === expected).toBe(true);
  }
});

test('without kernels, bigint-sized work succeeds and larger work names the cause', () => {
  jest.isolateModules(() => {
    const plain = jest.requireActual('./index');
    const [x, m] = [seededBits(9000, 1), seededBits(4000, 2) | 1n];
    expect(plain.isqrt(plain.mul(x, x))).toBe(x);
    expect(plain.gcd(x * 3n, x * 7n)).toBe(x);
    expect(plain.powMod(x, 0xfffffffn, m)).toBe(
      Z.toBigInt(Z.powMod(Z.fromBigInt(x), 0xfffffffn, Z.fromBigInt(m))),
    );
    expect(plain.toString(plain.factorial(2000))).toBe(Z.toString(Z.factorial(2000)));
    expect(() => plain.pow(2n, 32_000)).toThrow('needsWebAssembly');
    expect(() => plain.mul(x << 9000n, x << 9000n)).toThrow('needsWebAssembly');
    expect(() => plain.parse('7'.repeat(20_000))).toThrow('needsWebAssembly');
  });
});
