import fc from 'fast-check';

import * as Z from '@/utils/integer';
import { withMeter } from '@/utils/meter';

import { collatz, MAX_STEPS } from '.';
import { MAX_STRETCHES } from './trace';

const run = (start, limit?) => collatz(Z.fromBigInt(start), limit);

/** The definition, on the runtime's own BigInt. */
function stepByStep(start, limit = MAX_STEPS) {
  const values = [start];
  let peakStep = 0;
  for (let n = start; n !== 1n && values.length <= limit; values.push(n)) {
    n = n & 1n ? 3n * n + 1n : n >> 1n;
    if (n > values[peakStep]) peakStep = values.length;
  }
  return { values, peakStep };
}

function expectAsDefined(start, limit?) {
  const { values, peakStep } = stepByStep(start, limit);
  const { steps, reachedOne, peak, trace, ...found } = run(start, limit);
  expect([steps, reachedOne, found.peakStep, Z.toString(peak)]).toEqual([
    values.length - 1,
    values.at(-1) === 1n,
    peakStep,
    String(values[peakStep]),
  ]);
  expect(trace.map(({ step }) => step)).toEqual(expect.arrayContaining([0, peakStep, steps]));
  const wrong = trace.filter(
    ({ step, log10, digits }) =>
      Math.abs(log10 - Z.log10(values[step])) > 1e-9 || (digits && BigInt(digits) !== values[step]),
  );
  expect(wrong).toEqual([]);
}

// Steps are OEIS A006577 and peaks A025586.
test.each([
  [1n, 0, 1n],
  [2n, 1, 2n],
  [7n, 16, 52n],
  [27n, 111, 9232n],
  [97n, 118, 9232n],
  [871n, 178, 190_996n],
  [77_031n, 350, 21_933_016n],
  [837_799n, 524, 2_974_984_576n],
  [63_728_127n, 949, 966_616_035_460n],
])('%d takes %d steps and peaks at %d', (start, steps, peak) => {
  const found = run(start);
  expect(found).toMatchObject({ steps, peak, reachedOne: true });
  expect(found.trace.map(({ digits }) => BigInt(digits))).toEqual(stepByStep(start).values);
});

test('any start agrees with the definition, wherever the limit falls', () => {
  // Trailing ones make a run climb, and trailing zeros make it drop.
  const start = fc
    .tuple(
      fc.constantFrom(8n, 250n, 260n, 700n, 2500n).chain((bits) => fc.bigInt(1n, 1n << bits)),
      fc.constantFrom(0n, 0n, 40n, 300n, 2200n),
      fc.bigInt(0n, 1n),
      fc.bigInt(0n, 200n),
    )
    .map(([head, run, ones, zeros]) => (((head + 1n) << run) - ones) << (zeros % 3n ? 0n : zeros));
  const limit = fc.oneof(fc.constant(undefined), fc.integer({ min: 1, max: 4000 }));
  fc.assert(fc.property(start, limit, expectAsDefined), { numRuns: 120 });
});

test('reaching 1 on the last step allowed is no stop', () => {
  expect(run(1n << 400n, 400)).toMatchObject({ steps: 400, reachedOne: true });
  expect(run(1n << 400n, 399)).toMatchObject({ steps: 399, reachedOne: false });
});

test('2^100000 − 1 climbs to 2·(3^100000 − 1), and is stopped with a bounded trace', () => {
  const { steps, reachedOne, peak, peakStep, trace } = run((1n << 100_000n) - 1n);
  expect([steps, reachedOne, peakStep]).toEqual([MAX_STEPS, false, 199_999]);
  expect(Z.toString(peak)).toBe(String(2n * (3n ** 100_000n - 1n)));
  expect(trace.length).toBeLessThanOrEqual(2 * MAX_STRETCHES + 3);
});

test('with a higher limit it takes the published 1,344,926 steps', () => {
  expect(run((1n << 100_000n) - 1n, 2_000_000).steps).toBe(1_344_926);
});

test('a long run reports progress and can be stopped', () => {
  let fraction = 0;
  const meter = {
    progress: (next) => (fraction = next),
    spend() {
      if (fraction > 0.1) throw new Error('stopped');
    },
  };
  expect(() => withMeter(meter, () => collatz(Z.pow(7n, 100_000)))).toThrow('stopped');
  expect(fraction).toBeLessThan(0.11);
});

test.each([0n, -5n])('%d is refused', (start) => {
  expect(() => run(start)).toThrow('startBelowOne');
});
