import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

import type { JobOutcome, JobType } from '@/types/jobs';

import { comparable, digitsOf, outputOf, type AnyJob } from './jobs';
import { runInShell } from './shell';
import { TEXT_ENCODER } from './text-encoder';
import { SLOW_ON_HERMES, toolJobs } from './tool-jobs';
import { runInWorker } from './worker';

const HERMES = `node_modules/hermes-engine-cli/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermes`;

/** Runs the inline path on Hermes, which has the phones' BigInt cap. Null means handed over. */
function runOnHermes<T extends JobType>(jobs: AnyJob<T>[]): (JobOutcome<T> | null)[] {
  const contents = `import { runWithinBudget } from './services/engine/jobs/run-within-budget';
    import { seededRandom } from './utils/number-theory/random.test-support';
    for (const { type, input } of ${JSON.stringify(jobs)}) {
      print(JSON.stringify(runWithinBudget(type, input, seededRandom()) ?? null));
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
  return runInShell(HERMES, ['-w'], `var performance = Date; ${TEXT_ENCODER}; ${code}`);
}

const inlineOnHermes = (expressions: string[]) =>
  runOnHermes<'digits'>(
    expressions.map((expression) => ({
      type: 'digits',
      input: digitsOf({ expression, angle: 'deg' }, expression.includes('sqrt(2)') ? 'whole' : 10),
    })),
  );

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

test("Hermes agrees with V8 on every tool's small jobs", () => {
  const jobs = toolJobs('small');
  expect(runOnHermes(jobs).map(comparable)).toEqual(runInWorker('node', jobs).map(comparable));
});

test("Hermes hands over each tool's large jobs, or else agrees with V8", () => {
  const jobs = toolJobs('large');
  const outcomes = runOnHermes(jobs);
  const kept = jobs.filter((_, at) => outcomes[at] !== null);
  expect(outcomes.filter(Boolean).map(comparable)).toEqual(
    runInWorker('node', kept).map(comparable),
  );
});

test('Hermes hands over work that is mostly long division', () => {
  expect(runOnHermes(SLOW_ON_HERMES)).toEqual(SLOW_ON_HERMES.map(() => null));
});
