import * as Z from '../index';
import { seededBits } from '../operands.test-support';
import { thresholds } from '../thresholds';
import { largeFromBigInt, largeToBigInt } from './digits';
import { planFor } from './fft';
import { BINARY, DECIMAL, large } from './large';
import { multiply } from './multiply';
import { tryCancellingByFft, trySumsByFft } from './multiply-fft';

const repeated = (radix, limb, count) => large(radix, new Int32Array(count).fill(limb));

function expectProduct(aLimbs, bLimbs) {
  const [a, b] = [seededBits(16 * aLimbs, aLimbs), -seededBits(16 * bLimbs, bLimbs + 1)];
  expect(largeToBigInt(multiply(largeFromBigInt(a), largeFromBigInt(b))) === a * b).toBe(true);
}

test('products are right on both sides of each change of method', () => {
  for (const step of [-1, 0, 1]) {
    expectProduct(300, thresholds.fftLimbs + step);
    expectProduct(4096 + step, 1);
    expectProduct(4096 + step, 200);
    expectProduct(5 * 1000 + step, 1000);
    expectProduct(32 * 4096 + step, 200);
    expectProduct(9000, thresholds.sharedFftLimbs + step);
  }
});

test('every transform length passes its check when full, without the narrower retry', () => {
  for (let total = 20; total < 150_000; total = planFor(total + 2).points * 4 - 1) {
    const [a, b] = [total >> 1, total - (total >> 1)].map((n, i) => seededBits(16 * n, n + i));
    const [product] = trySumsByFft([[[largeFromBigInt(a), largeFromBigInt(b)]]]);
    expect(largeToBigInt(product) === a * b).toBe(true);
  }
});

describe('a product that wraps around', () => {
  const cancel = (x, a, b, limbs) =>
    tryCancellingByFft(largeFromBigInt(x), [largeFromBigInt(-a), largeFromBigInt(b)], limbs);

  test('leaves the exact remainder, of either sign, at every transform length', () => {
    for (let limbs = 22; limbs < 50_000; limbs = planFor(limbs + 3).points * 4 - 2) {
      const b = seededBits(16 * limbs, limbs);
      for (const a of [seededBits(8 * limbs, 1), seededBits(16 * limbs, 2)]) {
        for (const rest of [0n, -1n, b - 1n, -b]) {
          expect(largeToBigInt(cancel(a * b + rest, a, b, limbs)) === rest).toBe(true);
        }
      }
    }
  });

  test('is refused if too little cancels', () => {
    const [a, b] = [seededBits(8000, 1), seededBits(16_000, 2)];
    expect(cancel(a * b + seededBits(20_000, 3), a, b, 1000)).toBeUndefined();
  });
});

test('a transform that loses precision is refused', () => {
  const worst = repeated(DECIMAL, 49_999, 400_000);
  expect(trySumsByFft([[[worst, worst]]])).toEqual([undefined]);
});

describe.each([30_011, 301_007, 2_076_211])('the worst operands, of %i limbs', (count) => {
  test.each([
    [0xffff, 0xffff],
    [0x8000, 0x8000],
    [0x7fff, 0x8000],
  ])('16-bit limbs of %i times %i, against BigInt', (first, second) => {
    const [a, b] = [first, second].map((limb) => repeated(BINARY, limb, count));
    const product = multiply(a, first === second ? a : b);
    expect(largeToBigInt(product) === largeToBigInt(a) * largeToBigInt(b)).toBe(true);
  });

  test('a quotient of repeated limbs', () => {
    const [a, b] = [49_999, 50_000].map((limb) => repeated(DECIMAL, limb, count >> 1));
    const [quotient, rest] = Z.divMod(Z.sub(Z.mul(a, b), 1n), b);
    expect([Z.sub(a, quotient), Z.sub(b, rest)]).toEqual([1n, 1n]);
  });

  // x = limb · (R^n − 1) / (R − 1), so x² · (R − 1)² = limb² · (R^n − 1)², which needs no transform.
  test.each([99_999, 50_000, 49_999, 11_111])('decimal limbs of %i, squared', (limb) => {
    const x = repeated(DECIMAL, limb, count);
    const digits = 5 * count;
    const ninesSquared = Z.parse(`${'9'.repeat(digits - 1)}8${'0'.repeat(digits - 1)}1`);
    const expected = Z.mul(ninesSquared, BigInt(limb * limb));
    expect(Z.equals(Z.mul(Z.mul(x, x), 99_999n * 99_999n), expected)).toBe(true);
  });
});
