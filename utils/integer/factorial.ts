/**
 * Factorials and binomials from their prime factorizations (Borwein, "On the complexity of
 * calculating factorials"). Going down the bits of the exponents, the result is squared and then
 * multiplied by the primes whose exponent has that bit: 10! = 2⁸·3⁴·5²·7 = ((2²·3)²·5)²·7.
 */
import { spend, withProgress } from '@/utils/meter';

import { compare, div, mul, product, sub } from './arithmetic';
import { checkSize, log10, toNumber, workingBase, type Integer } from './integer';
import { primesUpTo } from './primes';
import { shift } from './shift';

/** Up to here, multiplying the factors as they come is quicker than sieving. */
const DIRECT_UP_TO = 600;
const DOUBLES_A_RUN = 12;

/** The product of `count` whole numbers, gathered into doubles and then into short bigints. */
function productOfNumbers(count: number, factorAt: (index: number) => number): Integer {
  spend(20 * count);
  const runs: bigint[] = [];
  for (let i = 0, doubles = 0; i < count; doubles++) {
    let double = 1;
    for (let next; i < count && (next = double * factorAt(i)) <= Number.MAX_SAFE_INTEGER; i++) {
      double = next;
    }
    if (doubles % DOUBLES_A_RUN === 0) runs.push(BigInt(double));
    else runs[runs.length - 1] *= BigInt(double);
  }
  return product(runs);
}

/** from · (from − step) · (from − 2·step) · … down to 1. */
function fallingProduct(from: number, step: number): Integer {
  return productOfNumbers(Math.ceil(from / step), (i) => from - i * step);
}

/** The exponent of the prime p in n! (Legendre). */
function exponentIn(n: number, p: number): number {
  let total = 0;
  while (n >= p) total += n = Math.floor(n / p);
  return total;
}

/** The product of p^exponent(p) over the primes up to `limit`, which is at least 5. */
function fromExponents(limit: number, exponent: (p: number) => number): Integer {
  const primes = primesUpTo(limit);
  spend(30 * primes.length);
  const exponents = primes.map(exponent);
  // The trailing zeros come from a shift.
  const base = workingBase();
  const zeros = base === 2 ? exponents[0] : Math.min(exponents[0], exponents[2]);
  exponents[0] -= zeros;
  if (base === 10) exponents[2] -= zeros;

  const byBit: number[][] = [];
  exponents.forEach((bits, i) => {
    for (let bit = 0; bits >> bit !== 0; bit++) {
      byBit[bit] ??= [];
      if ((bits >> bit) & 1) byBit[bit].push(primes[i]);
    }
  });
  return withProgress((report) => {
    let result: Integer = 1n;
    for (let bit = byBit.length - 1; bit >= 0; bit--) {
      const factors = byBit[bit];
      result = mul(
        mul(result, result),
        productOfNumbers(factors.length, (i) => factors[i]),
      );
      report(0.5 ** bit);
    }
    return shift(result, base, zeros);
  });
}

/** A lower bound on log10 of n!, by Stirling's formula. */
function logFactorial(n: number): number {
  return n * Math.log10(n / Math.E);
}

export function factorial(n: number): Integer {
  if (n <= DIRECT_UP_TO) return fallingProduct(n, 1);
  checkSize(logFactorial(n));
  return fromExponents(n, (p) => exponentIn(n, p));
}

export function doubleFactorial(n: number): Integer {
  if (n <= 2 * DIRECT_UP_TO) return fallingProduct(n, 2);
  checkSize(logFactorial(n) / 2);
  const half = Math.floor(n / 2);
  // (2h)!! = 2^h · h!, and (2h + 1)!! = (2h + 1)! / (2h)!!
  const inEven = (p: number): number => exponentIn(half, p) + (p === 2 ? half : 0);
  return n % 2 === 0
    ? fromExponents(half, inEven)
    : fromExponents(n, (p) => exponentIn(n, p) - inEven(p));
}

/** For n ≥ 0 and a whole k ≥ 0; zero when k > n. */
export function binomial(n: Integer, k: number): Integer {
  if (compare(n, BigInt(k)) < 0) return 0n;
  const top = toNumber(n);
  if (2 * k > top) return binomial(n, toNumber(sub(n, BigInt(k))));
  if (k === 0) return 1n;
  checkSize(k * (log10(n) - Math.log10(k)));
  // Sieving up to n pays only if k is not far below it.
  if (top >= 5 && top < Math.min(200 * k, 2 ** 30)) {
    return fromExponents(
      top,
      (p) => exponentIn(top, p) - exponentIn(k, p) - exponentIn(top - k, p),
    );
  }
  return div(product(Array.from({ length: k }, (_, i) => sub(n, BigInt(i)))), factorial(k));
}
