import { remade, runFresh, typed } from './run.test-support';

const run = (text, maxDigits?) => runFresh('collatz', { start: typed(text), maxDigits });

test.each([
  ['27', 9232n],
  ['2^5000', 2n ** 5000n],
  ['10^3000+1', 3n * 10n ** 3000n + 4n],
])('a fresh engine makes the peak of %s again from a short recipe', (text, peak) => {
  const { recipe, summary } = run(text).output.peak;
  const digits = remade({ recipe, summary });
  expect(BigInt(digits)).toBe(peak);
  expect(summary.digits[10].count).toBe(digits.length);
  expect(JSON.stringify(recipe).length).toBeLessThan(200);
});

test('a start above the maximum digits asks first', () => {
  expect(run('10^20000', 10_000)).toEqual({ state: 'needsConfirmation', estimatedDigits: 20_001 });
});
