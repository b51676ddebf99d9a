import { i18n } from '@/services/i18n';

import { longValues, spoken, worked } from './formula';

const LONG = '1234567890'.repeat(4);

it.each([
  ['n = p × q', { n: '3233', p: '61', q: '53' }, 'n = 61 × 53 = 3233'],
  ['d = y', { d: '157', y: '157' }, 'd = 157'],
  [
    'y₄ = y₂ − k × y₃',
    { 'y₂': '1', 'y₃': '-183', 'y₄': '184', k: '1' },
    'y₄ = 1 − 1 × (−183) = 184',
  ],
  ['gcd(e, φ(n)) = 1', { e: '17', n: '3233', 'φ(n)': '3120' }, 'gcd(17, 3120) = 1'],
  ['c = m^e mod n', { c: '8', m: '2', e: '3', n: LONG }, 'c = 2^3 mod 123456…567890 = 8'],
])('puts the numbers into %s', (formula, values, line) => {
  expect(worked({ formula, values })).toBe(line);
});

it('offers in full only the numbers that a formula cut short', () => {
  const values = { a: LONG, b: '7', unused: LONG };
  expect(longValues([{ formula: 'b = a mod a', values }])).toEqual([['a', LONG]]);
});

it.each([
  ['en', 'd = e^−1 mod φ(n)', 'd equals e to the power minus 1 modulo phi of n'],
  ['en', `m₁ = ${LONG}`, 'm 1 equals a number of 40 digits that starts with 1 2 3 4 5 6'],
  ['it', 'gcd(e, φ(n)) = 1', 'massimo comune divisore di e e fi di n uguale a 1'],
])('speaks in %s: %s', (language, formula, words) => {
  expect(spoken(formula, i18n.getFixedT(language))).toBe(words);
});
