// The cases that each kernel's method makes delicate, in both radices.
import * as Z from '../index';
import { seededBits } from '../operands.test-support';
import { thresholds } from '../thresholds';

const from = Z.fromBigInt;
/** The fewest limbs that are too many for a bigint, in either radix. */
const FEWEST = thresholds.bigintBits / 16 + 2;
const after = (limbs, count) => Array.from({ length: count }, (_, i) => limbs + i);
const expectSame = (actual, expected) => expect(Z.toBigInt(actual) === expected).toBe(true);

describe.each([
  [10, (limbs) => BigInt(`1${'00000'.repeat(limbs)}`)],
  [2, (limbs) => 1n << BigInt(16 * limbs)],
])('working in base %i', (base, place) => {
  const inBase = (name, body) => test(name, () => Z.workingInBase(base, body));
  /** The least and the greatest number of that many limbs, and one with a top limb of 1. */
  const extremes = (limbs) => [
    place(limbs - 1) + 1n,
    place(limbs) - 1n,
    place(limbs - 1) + (seededBits(17 * limbs, limbs) % place(limbs - 1)),
  ];

  inBase('a carry or borrow runs through vectors, pieces and the tail', () => {
    for (const limbs of [...after(FEWEST, 4), ...after(3999, 3), 8003]) {
      const x = seededBits(16 * limbs - 3, limbs);
      expectSame(Z.add(from(x), from(place(limbs + 9) - x)), place(limbs + 9));
      expectSame(Z.sub(from(place(limbs + 9) + x), from(x + 1n)), place(limbs + 9) - 1n);
    }
  });

  inBase('long division, with odd and even numbers of rows', () => {
    for (const [rows, limbs] of [
      [1, FEWEST],
      [2, FEWEST + 1],
      [FEWEST, 3],
      [FEWEST + 1, 4],
      [thresholds.newtonLimbs - 1, 900],
      [30_000, thresholds.newtonLimbs - 1],
    ]) {
      for (const quotient of extremes(rows).slice(0, 2)) {
        for (const divisor of extremes(limbs)) {
          const [found, rest] = Z.divMod(from((quotient + 1n) * divisor - 1n), from(divisor));
          expectSame(found, quotient);
          expectSame(rest, divisor - 1n);
        }
      }
    }
  });

  inBase('square roots of odd and even length, around the threshold', () => {
    for (const limbs of [...after(FEWEST / 2 + 1, 2), ...after(thresholds.rootLimbs - 1, 3)]) {
      for (const root of extremes(limbs)) {
        expectSame(Z.isqrt(from(root * root)), root);
        expectSame(Z.isqrt(from(root * root - 1n)), root - 1n);
      }
    }
  });

  inBase('radix conversion at every length, up to two leaves and a join', () => {
    const [own, other] = base === 10 ? [10, 16] : [16, 10];
    for (const x of after(60, 500).flatMap(extremes)) {
      const digits = Z.toString(Z.parse(x.toString(own), own), other);
      expect(digits === x.toString(other).toUpperCase()).toBe(true);
    }
  });

  inBase('gcd and inverse, with quotients around what a double decides', () => {
    for (const bits of [1, 2, 11, 12, 23, 24, 25, 46, 47, 53, 200]) {
      let [a, b] = [1n, 0n];
      for (let i = 0; i < 9000 / bits; i++) [a, b] = [a * seededBits(i % 3 ? bits : 1, i) + b, a];
      for (const common of [1n, ...extremes(7)]) {
        expectSame(Z.gcd(from(a * common), from(b * common)), common);
      }
      expect((Z.toBigInt(Z.invMod(from(b), from(a))) * b) % a).toBe(1n);
    }
  });
});

test('square roots of bigints, next to a square of every length', () => {
  for (let bits = 1; bits < thresholds.bigintBits / 2; bits++) {
    for (const root of [seededBits(bits, bits), (1n << BigInt(bits)) - 1n]) {
      expect([Z.isqrt(root * root - 1n), Z.isqrt(root * root)]).toEqual([root - 1n, root]);
    }
  }
});

test('leading zeros do not make a number large', () => {
  expect(Z.parse(`-${'0'.repeat(5000)}17`)).toBe(-17n);
  expect(Z.parse('0'.repeat(5000), 16)).toBe(0n);
});
