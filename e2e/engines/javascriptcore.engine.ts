import { expect, test } from '@playwright/test';

import type { Base } from '@/types/value';

import { comparable, digest, digitsOf, outputOf } from './jobs';
import { toolJobs } from './tool-jobs';
import { runInWorker } from './worker';

/** The BigInt of `jsc` stops at about 315,000 digits. */
function digitsOnJsc(expression: string, base: Base): string {
  const input = digitsOf({ expression, angle: 'deg' }, base);
  return outputOf(runInWorker('jsc', [{ type: 'digits', input }])[0]);
}

function rangeProduct(from: bigint, to: bigint): bigint {
  const middle = (from + to) / 2n;
  return from === to ? from : rangeProduct(from, middle) * rangeProduct(middle + 1n, to);
}

const [A, B] = ['(3^2200001+17)', '(7^1190003-5)'];
const a = () => 3n ** 2200001n + 17n;
const b = () => 7n ** 1190003n - 5n;

const CASES: [name: string, expression: string, base: Base, expected: () => bigint][] = [
  ['a product', `${A}*${B}`, 10, () => a() * b()],
  ['a square of nines', '(10^1000003-1)^2', 10, () => (10n ** 1000003n - 1n) ** 2n],
  ['a quotient', `floor(${A}^2/${B})`, 10, () => a() ** 2n / b()],
  ['a remainder', `(${A}^2+1) mod ${B}`, 10, () => (a() ** 2n + 1n) % b()],
  ['a factorial', '250000!', 10, () => rangeProduct(1n, 250000n)],
  ['a square root', `isqrt(${A}^2+2*${A})`, 10, a],
  ['a gcd', `gcd(${A}*11^300007;${A}*13^290011)`, 10, a],
  ['hexadecimal digits', `${A}*${B}`, 16, () => a() * b()],
  ['octal digits', A, 8, a],
];

for (const [name, expression, base, expected] of CASES) {
  test(`JavaScriptCore agrees with V8 on ${name} of a million digits`, () => {
    const digits = expected().toString(base).toUpperCase();
    expect(digits.length).toBeGreaterThan(1_000_000);
    expect(digest(digitsOnJsc(expression, base))).toBe(digest(digits));
  });
}

for (const size of ['small', 'large'] as const) {
  test(`JavaScriptCore agrees with V8 on every tool's ${size} jobs`, () => {
    const jobs = toolJobs(size);
    const outcomes = runInWorker('jsc', jobs);
    expect(size === 'large' ? outcomes.map(outputOf) : outcomes).toHaveLength(jobs.length);
    expect(outcomes.map(comparable)).toEqual(runInWorker('node', jobs).map(comparable));
  });
}
