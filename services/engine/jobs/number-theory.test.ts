import { productExpression } from '@/utils/format';
import { seededRandom } from '@/utils/number-theory/random.test-support';

import { Interrupted } from './run-job';
import { runWithinBudget } from './run-within-budget';
import { remade, runFresh, typed } from './run.test-support';

const run = (action, n, { rounds = '20', maxDigits, locale, ...listeners } = {}) =>
  runFresh(
    'numberTheory',
    { action, n: typed(n, locale), rounds: typed(rounds), maxDigits },
    listeners,
  );

test.each([
  ['1', '1'],
  ['-1', '-1'],
  ['-360', '-1*2^3*3^2*5'],
  ['1,001', '7*11*13'],
  ['2^1000000', '2^1000000'],
  ['1009^3*999983^4000*1000003', '1009^3*999983^4000*1000003'],
  ['1000003^1009', '1000003^1009'],
  ['(1000003*1000033)^6*1000037^15', '1000003^6*1000033^6*1000037^15'],
])('%s is %s', (n, product) => {
  expect(productExpression(run('factorize', n).output)).toBe(product);
});

test('a long prime comes ready to be shown on its own', () => {
  const { longPrimes } = run('factorize', '6*(2^521-1)').output;
  expect(longPrimes.map(remade)).toEqual([String(2n ** 521n - 1n)]);
});

test('a fresh engine makes a totient again from its recipe', () => {
  const { totient } = run('totient', '(1.000+1 =', { locale: 'it' }).output;
  expect([totient.recipe.expression, remade(totient)]).toEqual(['totient((1000+1))', '720']);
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
  expect(remade(last.remainder)).toBe(String((2n ** 2203n - 1n) * (2n ** 2281n - 1n)));
  expect(JSON.stringify(last.remainder.recipe).length).toBeLessThan(200);
});

test('Cancel before the first factor leaves n as the remainder, untested', () => {
  let last;
  const spend = () => {
    if (last) throw new Interrupted();
  };
  run('factorize', '10^5000+7', { spend, partial: (found) => (last = found) });
  expect(last).toMatchObject({ factors: [], composite: false });
  expect(remade(last.remainder)).toBe(String(10n ** 5000n + 7n));
});

test('rho says how long the primes are that it has come to', () => {
  const sought = new Set();
  run('factorize', '100000000003*(2^89-1)', { partial: (found) => sought.add(found.soughtDigits) });
  expect([...sought].slice(0, 4)).toEqual([undefined, 7, 8, 9]);
  expect(Math.abs([...sought].filter(Boolean).at(-1) - 12)).toBeLessThanOrEqual(2);
});

test('a long test that is all squarings is not run on the app’s thread', () => {
  const input = { action: 'millerRabin', n: typed('2^2048+1'), rounds: typed('1') };
  expect(runWithinBudget('numberTheory', input, seededRandom())).toBeUndefined();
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
