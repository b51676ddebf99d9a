import { expect, test } from '@playwright/test';

import workerSource from '@/build/engine-worker';
import type { JobOutcome } from '@/types/jobs';
import type { Base } from '@/types/value';

import { digest, digitsOf, outputOf } from './jobs';
import { runInShell } from './shell';
import { TEXT_DECODER } from './text-decoder';

/** Runs the phones' own worker script in `jsc`, whose BigInt stops at about 315,000 digits. */
function digitsOnJsc(expression: string, base: Base): string {
  const input = digitsOf({ expression, angle: 'deg' }, base);
  const job = { id: 1, lane: 'digits', type: 'digits', input };
  const [outcome] = runInShell<JobOutcome<'digits'>>(
    'jsc',
    [],
    `var self = { postMessage: ({ body }) => body.outcome && print(JSON.stringify(body.outcome)) };
    ${TEXT_DECODER};
    ${workerSource};
    self.onmessage({ data: ${JSON.stringify({ body: { job }, texts: [] })} });`,
  );
  return outputOf(outcome);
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
