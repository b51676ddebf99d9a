import { randomFillSync as random } from 'node:crypto';

import { rawText } from '@/utils/expression';
import { productExpression } from '@/utils/format';

import { readRecipe } from './read-value';
import { Interrupted, runJob } from './run-job';
import { runWithinBudget } from './run-within-budget';
import { ValueCache } from './value-cache';

const ignore = () => {};
const typed = (text, locale = 'en') => ({ text, locale, angle: 'deg' });
const reader = () => ({ cache: new ValueCache(), random });
const digitsOf = ({ recipe }) => rawText(readRecipe(reader(), recipe), 10, 0);

function run(action, n, { rounds = '20', maxDigits, locale, partial = ignore, ...meter } = {}) {
  return runJob(
    'numberTheory',
    { action, n: typed(n, locale), rounds: typed(rounds), maxDigits },
    { ...reader(), partial, meter: { spend: ignore, progress: ignore, ...meter } },
  );
}

test.each([
  ['1', '1'],
  ['-1', '-1'],
  ['-360', '-1*2^3*3^2*5'],
  ['1,001', '7*11*13'],
  ['2^1000000', '2^1000000'],
  ['1000003^1009', '1000003^1009'],
  ['(1000003*1000033)^6*1000037^15', '1000003^6*1000033^6*1000037^15'],
])('%s is %s', (n, product) => {
  expect(productExpression(run('factorize', n).output)).toBe(product);
});

test('a long prime comes ready to be shown on its own', () => {
  const { longPrimes } = run('factorize', '6*(2^521-1)').output;
  expect(longPrimes.map(digitsOf)).toEqual([String(2n ** 521n - 1n)]);
});

test('a fresh engine makes a totient again from its recipe', () => {
  const { totient } = run('totient', '(1.000+1 =', { locale: 'it' }).output;
  expect([totient.recipe.expression, digitsOf(totient)]).toEqual(['totient((1000+1))', '720']);
});

test('a fresh engine makes a huge remainder again from a short recipe', () => {
  let last;
  const spend = () => {
    if (last?.composite) throw new Interrupted();
  };
  const n = '-12*(2^2203-1)*(2^2281-1)';
  expect(run('factorize', n, { spend, partial: (found) => (last = found) }).state).toBe(
    'cancelled',
  );
  expect(productExpression(last)).toBe('-1*2^2*3');
  expect(digitsOf(last.remainder)).toBe(String((2n ** 2203n - 1n) * (2n ** 2281n - 1n)));
  expect(JSON.stringify(last.remainder.recipe).length).toBeLessThan(200);
});

test.each(['2^521-1', '2^1024+1'])('a single round on %s reports rising progress', (n) => {
  const fractions = [];
  run('millerRabin', n, { rounds: '1', progress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeGreaterThan(0.9);
});

test('a long test that is all squarings is not run on the app’s thread', () => {
  const input = { action: 'millerRabin', n: typed('2^2048+1'), rounds: typed('1') };
  expect(runWithinBudget('numberTheory', input, random)).toBeUndefined();
});

test.each([
  ['factorize', '0', '20', { code: 'factorsOfZero', field: 'n' }],
  ['factorize', '1/2', '20', { code: 'notInteger', field: 'n' }],
  ['totient', '0', '20', { code: 'totientBelowOne', field: 'n' }],
  ['totient', '-4', '20', { code: 'totientBelowOne', field: 'n' }],
  ['millerRabin', '7', '0', { code: 'roundsOutOfRange', field: 'rounds' }],
  ['millerRabin', '7', '1001', { code: 'roundsOutOfRange', field: 'rounds' }],
  ['millerRabin', '7', '9^9^7', { code: 'roundsOutOfRange', field: 'rounds' }],
])('%s of %s with %s rounds is refused', (action, n, rounds, failure) => {
  expect(run(action, n, { rounds }).failure).toMatchObject(failure);
});

test('an n above the maximum digits asks first', () => {
  expect(run('totient', '10^20000', { maxDigits: 10_000 })).toEqual({
    state: 'needsConfirmation',
    estimatedDigits: 20_001,
  });
});
