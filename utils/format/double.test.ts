import { formatDouble, formatFromLog10 } from './double';

const en = { locale: 'en', groupDigits: true };
const italian = { locale: 'it', groupDigits: true };

test.each([
  [-0, '0', '0'],
  [-1234.5, '−1,234.5', '−1.234,5'],
  [2.5e-7, '2.5e−7', '2,5e−7'],
  [1e21, '1e21', '1e21'],
])('%d is %s, or %s in Italian', (value, ...written) => {
  expect([formatDouble(value, en), formatDouble(value, italian)]).toEqual(written);
});

test('a logarithm is written as a number, with the carry when it rounds up', () => {
  expect(formatFromLog10(100_000 * Math.log10(2), italian)).toBe('9,990 × 10^30102');
  expect(formatFromLog10(39.999_999_9, en)).toBe('1.000 × 10^40');
});
