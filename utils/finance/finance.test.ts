import fc from 'fast-check';

import * as Z from '@/utils/integer';
import * as Q from '@/utils/rational';

import { amortize, compound } from './index';

/** Half-even, on V8's own integers. */
function rounded(num, den) {
  const [quotient, twice] = [num / den, 2n * (num % den)];
  return twice > den || (twice === den && quotient % 2n === 1n) ? quotient + 1n : quotient;
}

const amounts = fc.oneof(fc.bigInt(1n, 500n), fc.bigInt(1n, 10n ** 9n), fc.bigInt(1n, 10n ** 20n));
/** In thousandths of one per cent. */
const rates = fc.oneof(fc.bigInt(0n, 100_000n), fc.constantFrom(0n, 50_000n, 100_000n));
const percent = (rate) => Q.of(rate, 1000n);

function exactBalance(cents, rate, perYear, periods) {
  const den = 100_000n * BigInt(perYear);
  return rounded(cents * (den + rate) ** BigInt(periods), den ** BigInt(periods));
}

const finalBalance = (cents, rate, perYear, years) =>
  compound(cents, Q.parse(rate), perYear, Q.parse(years)).at(-1).balance;

describe('compound interest', () => {
  test('every year agrees with the whole fraction, and the interest adds up', () => {
    const often = fc.constantFrom(1, 2, 4, 12, 52);
    fc.assert(
      fc.property(amounts, rates, often, fc.bigInt(1n, 30n), (cents, rate, perYear, years) => {
        const table = compound(cents, percent(rate), perYear, Q.fromInteger(years));
        expect(table.map(({ balance }) => balance)).toEqual(
          Array.from({ length: Number(years) }, (_, at) =>
            exactBalance(cents, rate, perYear, perYear * (at + 1)),
          ),
        );
        expect(table.reduce((sum, { interest }) => sum + interest, cents)).toBe(
          table.at(-1).balance,
        );
      }),
    );
  });

  test.each([
    [1_000_000n, 3875n],
    [10n ** 20n, 100_000n],
  ])('%s cents at %s daily for a century', (cents, rate) => {
    const { balance } = compound(cents, percent(rate), 365, Q.parse('100')).at(-1);
    expect(Z.toBigInt(balance)).toBe(exactBalance(cents, rate, 365, 36_500));
  });

  test.each([
    ['half a cent, down to even', 50n, '1', 1, '1', 50n],
    ['half a cent, up to even', 150n, '1', 1, '1', 152n],
    ['half a cent after two years', 50n, '10', 1, '2', 60n],
    ['half a cent after half a period', 15n, '21', 1, '0.5', 16n],
    ['a hair above half a cent', 50n, '1.000000000000000000000000000001', 1, '1', 51n],
    ['part of a year', 100_000n, '5', 12, '2.5', 113_285n],
    ['part of a period', 100_000n, '5', 1, '2.5', 112_973n],
    ['a million times a year, near e', 100_000_000n, '100', 1_000_000, '1', 271_828_047n],
  ])('%s', (_, cents, rate, perYear, years, expected) => {
    expect(finalBalance(cents, rate, perYear, years)).toBe(expected);
  });
});

describe('loans', () => {
  test.each([
    [1_000_000n, '6', 12, 86_066n, 86_070n],
    [42_750_000n, '3.875', 360, 201_026n, 201_253n],
    [100_000n, '0', 3, 33_333n, 33_334n],
    [1n, '100', 1200, 0n, 1n],
  ])('%s cents at %s%% over %d months', (cents, rate, months, level, last) => {
    const { payment, schedule } = amortize(cents, Q.parse(rate), months);
    expect([payment, schedule.at(-1).payment, schedule.length]).toEqual([level, last, months]);
  });

  test('a payment that was rounded up ends the schedule early', () => {
    const { schedule } = amortize(100n, Q.ZERO, 150);
    expect(schedule.map(({ payment }) => payment)).toEqual(Array(100).fill(1n));
  });

  test('the payment is the formula’s, rows add up, and the balance falls to exactly 0', () => {
    const terms = fc.oneof(fc.integer({ min: 1, max: 1200 }), fc.integer({ min: 1, max: 24 }));
    fc.assert(
      fc.property(amounts, rates, terms, (cents, rate, months) => {
        const [den, n] = [1_200_000n, BigInt(months)];
        const grown = (den + rate) ** n;
        const level = rate
          ? rounded(cents * rate * grown, den * (grown - den ** n))
          : rounded(cents, n);
        const { payment, schedule } = amortize(cents, percent(rate), months);
        expect(payment).toBe(level);
        const faults = schedule.filter((month, at) => {
          const before = schedule[at - 1]?.balance ?? cents;
          return (
            month.interest !== rounded(before * rate, den) ||
            month.payment !== month.interest + month.principal ||
            month.balance !== before - month.principal ||
            month.principal < 0n ||
            (at < schedule.length - 1 && (month.payment !== level || month.balance <= 0n))
          );
        });
        expect(faults).toEqual([]);
        expect(schedule.at(-1).balance).toBe(0n);
        expect(schedule.length).toBeLessThanOrEqual(months);
      }),
    );
  });
});
