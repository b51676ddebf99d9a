import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

import type { JobOutcome } from '@/types/jobs';

import { digitsOf, outputOf } from './jobs';
import { runInShell } from './shell';

const HERMES = `node_modules/hermes-engine-cli/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermes`;

/** Runs the inline path on Hermes, which has the phones' BigInt cap. Null means handed over. */
function inlineOnHermes(expressions: string[]): (JobOutcome<'digits'> | null)[] {
  const inputs = expressions.map((expression) =>
    digitsOf({ expression, angle: 'deg' }, expression.includes('sqrt(2)') ? 'whole' : 10),
  );
  const contents = `import { runWithinBudget } from './services/engine/jobs/run-within-budget';
    for (const input of ${JSON.stringify(inputs)}) {
      print(JSON.stringify(runWithinBudget('digits', input, () => {}) ?? null));
    }`;
  const [bundle] = buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    target: 'es2020',
  }).outputFiles;
  const load = createRequire(resolve('package.json'));
  const { code } = load('@babel/core').transformSync(bundle.text, {
    filename: 'inline.js',
    configFile: false,
    sourceType: 'script',
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }],
    ],
  });
  return runInShell(HERMES, ['-w'], `var performance = Date; ${code}`);
}

test('Hermes computes small expressions inline', () => {
  const cases: [string, bigint][] = [
    ['2^3000-1', 2n ** 3000n - 1n],
    ['isqrt(10^600+1)', 10n ** 300n],
    ['gcd(6^90, 10^70)', 2n ** 70n],
    ['17^-1 mod 3120', 2753n],
    ['100!/98!+0xFF', 10_155n],
    ['1000*sqrt(2)', 1414n],
  ];
  const outcomes = inlineOnHermes(cases.map(([expression]) => expression));
  expect(outcomes.map((outcome) => outcome && outputOf(outcome))).toEqual(
    cases.map(([, value]) => String(value)),
  );
});

test('Hermes agrees with V8 on roots, powers and quotients of every inline size', () => {
  const cases = Array.from({ length: 300 }, (_, i) => BigInt(i * 3 + 1)).flatMap((k) => {
    const x = 3n ** k + k;
    const text = `(3^${k}+${k})`;
    return [
      [`isqrt(${text}^2)`, x],
      [`isqrt(${text}^2-1)`, x - 1n],
      [`cbrt(${text}^3)`, x],
      [`floor(${text}^3/(2^${k}+1))`, x ** 3n / (2n ** k + 1n)],
    ] as [string, bigint][];
  });
  const outcomes = inlineOnHermes(cases.map(([expression]) => expression));
  expect(outcomes.map((outcome) => outcome && outputOf(outcome))).toEqual(
    cases.map(([, value]) => String(value)),
  );
});

test('Hermes hands over before its cap', () => {
  const large = ['2^100000', '2^65000', '1000000!', '7^3000*7^3000', '9'.repeat(30_000)];
  expect(inlineOnHermes(large)).toEqual(large.map(() => null));
});
