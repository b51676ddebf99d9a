import { checkPrimeSync } from 'node:crypto';

import fc from 'fast-check';

import * as Z from '@/utils/integer';
import { withMeter } from '@/utils/meter';

import {
  factorize,
  isProbablePrime,
  nextPrime,
  randomBetween,
  searchPrime,
  testPrimality,
  totient,
} from '.';
import { seededRandom } from './random.test-support';

const random = seededRandom();
const written = (factors) =>
  factors.map((f) => Z.toString(f.prime) + (f.exponent > 1 ? `^${f.exponent}` : '')).join(' ');
const multiplied = (factors) => Z.product(factors.map((f) => Z.pow(f.prime, f.exponent)));
const P30 = 100000000000000000000000000319n;

describe('primality', () => {
  it('agrees with OpenSSL', () => {
    for (let n = 0n; n < 1100n; n++) expect(isProbablePrime(n, random)).toBe(checkPrimeSync(n));
    fc.assert(
      fc.property(fc.bigInt(0n, 2n ** 70n), (n) => {
        expect(isProbablePrime(n | 1n, random)).toBe(checkPrimeSync(n | 1n));
      }),
      { numRuns: 1000 },
    );
  });

  it.each([
    [-7n, { kind: 'belowTwo' }],
    [1n, { kind: 'belowTwo' }],
    [2n, { kind: 'prime' }],
    [561n, { kind: 'hasFactor', factor: 3n }],
    [2n ** 127n - 1n, { kind: 'probablePrime', rounds: 7 }],
  ])('says what it knows of %s', (n, verdict) => {
    expect(testPrimality(n, random, 7)).toEqual(verdict);
  });

  it.each([1009n ** 2n, 3825123056546413051n, 3317044064679887385961981n])(
    'finds a true witness against %s, which fixed bases or trial division miss',
    (n) => {
      const { witness } = testPrimality(n, random);
      let exponent = n - 1n;
      while (exponent % 2n === 0n) {
        exponent /= 2n;
        expect(Z.powMod(witness, exponent, n)).not.toBe(n - 1n);
      }
      expect(Z.powMod(witness, exponent, n)).not.toBe(1n);
    },
  );

  it('draws from the whole of a range and nothing else', () => {
    const drawn = new Set(Array.from({ length: 500 }, () => randomBetween(2n, 6n, random)));
    expect([...drawn].sort()).toEqual([2n, 3n, 4n, 5n, 6n]);
  });
});

describe('nextPrime', () => {
  it.each([
    [-5n, 2n],
    [2n, 3n],
    [999983n, 1000003n],
    [1693182318746371n, 1693182318746371n + 1132n],
    [10n ** 100n, 10n ** 100n + 267n],
  ])('after %s is %s', (n, prime) => expect(nextPrime(n, random)).toBe(prime));

  it('gives a true fate for every candidate', () => {
    fc.assert(
      fc.property(fc.bigInt(10n ** 6n, 2n ** 90n), (n) => {
        const fates = [];
        const prime = searchPrime(n | 1n, random, (fate) => fates.push(fate));
        expect(prime).toBe((n | 1n) + 2n * BigInt(fates.length - 1));
        fates.forEach((fate, i) => {
          const candidate = (n | 1n) + 2n * BigInt(i);
          expect(checkPrimeSync(candidate)).toBe(fate === 'prime');
          if (fate.factor) expect(candidate % BigInt(fate.factor)).toBe(0n);
        });
      }),
      { numRuns: 30 },
    );
  });
});

describe('factorize', () => {
  it.each([
    [1n, ''],
    [-12n, '2^2 3'],
    [1001n, '7 11 13'],
    [2n ** 64n + 1n, '274177 67280421310721'],
    [2n ** 67n - 1n, '193707721 761838257287'],
    [P30 ** 2n, `${P30}^2`],
    [(1000003n * 1000033n) ** 6n, '1000003^6 1000033^6'],
    [1000003n ** 40n * P30 ** 3n, `1000003^40 ${P30}^3`],
  ])('splits %s', (n, factors) => expect(written(factorize(n, random))).toBe(factors));

  it('finds a power of any degree', () => {
    for (const degree of [...Z.primesUpTo(200), 360, 4999]) {
      expect(written(factorize(Z.pow(1000003n, degree), random))).toBe(`1000003^${degree}`);
    }
  });

  it('refuses 0', () => expect(() => factorize(0n, random)).toThrow('outOfDomain'));

  it('gives rising primes whose product is n', () => {
    fc.assert(
      fc.property(fc.array(fc.bigInt(1n, 2n ** 26n), { maxLength: 5 }), (parts) => {
        const factors = factorize(Z.product(parts), random);
        expect(multiplied(factors)).toBe(Z.product(parts));
        factors.forEach(({ prime }, i) => {
          expect(checkPrimeSync(prime) && prime > (factors[i - 1]?.prime ?? 1n)).toBe(true);
        });
      }),
      { numRuns: 40 },
    );
  });

  it('takes huge smooth numbers apart, as Legendre’s formula says', () => {
    expect(written(factorize(Z.pow(2n, 100000), random))).toBe('2^100000');
    const legendre = (n, p) => (n < p ? 0 : Math.floor(n / p) + legendre(Math.floor(n / p), p));
    expect(factorize(Z.factorial(10000), random)).toEqual(
      Array.from(Z.primesUpTo(10000), (p) => ({ prime: BigInt(p), exponent: legendre(10000, p) })),
    );
  });

  it('leaves the factors so far and the composite remainder when stopped', () => {
    const hard = P30 * (2n ** 107n - 1n);
    let last;
    const spend = () => {
      if (last?.composite && last.factors.length === 3) throw new Error('stop');
    };
    const run = () => factorize(12n * 1000003n * hard, random, (partial) => (last = partial));
    expect(() => withMeter({ spend, progress() {} }, run)).toThrow('stop');
    expect([written(last.factors), last.remainder]).toEqual(['2^2 3 1000003', hard]);
  });
});

describe('totient', () => {
  it('counts the numbers coprime to n', () => {
    for (let n = 1n; n <= 200n; n++) {
      let count = 0n;
      for (let k = 1n; k <= n; k++) if (Z.gcd(k, n) === 1n) count++;
      expect(totient(n, random)).toBe(count);
    }
    expect(totient(1001n, random)).toBe(720n);
  });

  it.each([0n, -4n])('refuses %s', (n) => expect(() => totient(n, random)).toThrow('outOfDomain'));
});
