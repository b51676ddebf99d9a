import fc from 'fast-check';
import { init } from 'gmp-wasm';

import * as Z from '@/utils/integer';
import { integers, naturals } from '@/utils/integer/operands.test-support';

import * as Q from './index';

let gmp;
beforeAll(async () => {
  gmp = await init();
});

/** GMP's answer for fractions given as `p/q`, in lowest terms. */
function oracle(work, ...texts) {
  const context = gmp.getContext();
  const answer = String(work(...texts.map((text) => context.Rational(text))));
  context.destroy();
  return answer;
}

// On both sides of the size at which integers leave bigint. A shared factor gives them something to cancel.
const pairs = fc
  .tuple(
    integers(1, 4000),
    naturals(1, 4000),
    integers(1, 4000),
    naturals(1, 4000),
    naturals(1, 2500),
  )
  .map(([a, b, c, d, k]) => [
    `${a}/${(b + 1n) * (k + 1n)}`,
    `${c * (k + 1n)}/${d + 1n}`,
    `${c}/${(d + 1n) * (k + 1n)}`,
  ]);
const small = fc.tuple(fc.bigInt(-2000n, 2000n), fc.bigInt(1n, 400n));

test.each(['add', 'sub', 'mul', 'div'])('%s agrees with GMP', (name) => {
  fc.assert(
    fc.property(pairs, ([x, ...others]) => {
      for (const y of [x, ...others].filter((text) => name !== 'div' || !text.startsWith('0/'))) {
        const ours = Q.toString(Q[name](Q.parse(x), Q.parse(y)));
        expect(ours).toBe(oracle((a, b) => a[name](b), x, y));
      }
    }),
    { numRuns: 60 },
  );
});

test('order agrees with GMP', () => {
  fc.assert(
    fc.property(pairs, ([x, y]) => {
      const expected = oracle((a, b) => Number(a.greaterThan(b)) - Number(a.lessThan(b)), x, y);
      expect(String(Q.compare(Q.parse(x), Q.parse(y)))).toBe(expected);
    }),
  );
});

test('a quotient has a positive denominator, and none of zero', () => {
  expect(Q.of(6n, -4n)).toEqual({ num: -3n, den: 2n });
  expect(Q.of(0n, -4n)).toEqual(Q.ZERO);
  expect(() => Q.of(1n, 0n)).toThrow('divisionByZero');
  expect(() => Q.pow(Q.ZERO, -1)).toThrow('divisionByZero');
});

test('floor, ceil and mod agree with doubles, which are exact at this size', () => {
  fc.assert(
    fc.property(small, small, ([a, b], [c, d]) => {
      const x = Q.of(a, b);
      expect(Q.floor(x)).toBe(BigInt(Math.floor(Number(a) / Number(b))));
      expect(Q.ceil(x)).toBe(BigInt(Math.ceil(Number(a) / Number(b))));
      expect(Q.toNumber(x)).toBeCloseTo(Number(a) / Number(b), 12);
      if (c === 0n) return;
      const times = BigInt(Math.floor(Number(a * d) / Number(b * c)));
      expect(Q.mod(x, Q.of(c, d))).toEqual(Q.of(a * d - times * c * b, b * d));
    }),
  );
});

test('a root undoes a power, and only a power', () => {
  fc.assert(
    fc.property(small, fc.integer({ min: 2, max: 400 }), ([a, b], degree) => {
      fc.pre(a > 0n);
      const power = Q.pow(Q.of(b, a), -degree);
      const n = BigInt(degree);
      expect(Q.toString(power)).toBe(oracle((x) => x, `${a ** n}/${b ** n}`));
      expect(Q.root(power, degree)).toEqual(Q.of(a, b));
      expect(Q.root(Q.add(power, power), degree)).toBeUndefined();
    }),
  );
});

test('decimal text is read in lowest terms', () => {
  const powers = fc.tuple(fc.constantFrom(2n, 5n, 10n), fc.bigInt(0n, 200n));
  fc.assert(
    fc.property(naturals(1, 300), powers, fc.bigInt(0n, 250n), (k, [prime, count], places) => {
      const digits = k * prime ** count;
      const expected = oracle((x) => x, `${digits}/${10n ** places}`);
      expect(Q.toString(Q.parse(`${digits}e-${places}`))).toBe(expected);
    }),
  );
});

test.each([
  ['0.125', 2, '0.12'],
  ['0.135', 2, '0.14'],
  ['-0.125', 2, '-0.12'],
  ['-0.135', 2, '-0.14'],
  ['0.12500000000000000000001', 2, '0.13'],
  ['-0.005', 2, '0.00'],
  ['9.995', 2, '10.00'],
  ['5/2', 0, '2'],
  ['-7/2', 0, '-4'],
  ['2/3', 5, '0.66667'],
])('%s to %d places is %s', (text, places, expected) => {
  expect(Q.toFixed(Q.parse(text), places)).toBe(expected);
});

test('rounding is within half a unit, and even at exactly half', () => {
  fc.assert(
    fc.property(integers(1, 4000), fc.oneof(naturals(1, 4000), fc.constant(1n)), (num, below) => {
      const den = below + 1n;
      const rounded = Z.toBigInt(Q.round(Q.parse(`${num}/${den}`)));
      const error = 2n * (rounded * den - num);
      expect(
        error * error < den * den || (error * error === den * den && rounded % 2n === 0n),
      ).toBe(true);
    }),
  );
});
