import { formatCount, formatDigits, formatDuration, formatNumber } from './digits';

const en = { locale: 'en', groupDigits: true };
const italian = { locale: 'it', groupDigits: true };

test.each([
  ['0', en, '0'],
  ['-1234567.12345', en, '−1,234,567.12345'],
  ['-1234567.12345', italian, '−1.234.567,12345'],
  ['1234.5', { ...italian, groupDigits: false }, '1234,5'],
  ['1000/1001', en, '1,000/1,001'],
])('%s in %j is %s', (raw, style, text) => {
  expect(formatNumber(raw, style)).toBe(text);
});

test('the first digits of a number are grouped by how many follow', () => {
  expect(formatDigits('9990020930', en, 30_093)).toBe('9,990,020,930');
  expect(formatDigits('9990020930', en, 30_094)).toBe('99,900,209,30');
});

test('counts are grouped from a thousand in both languages', () => {
  expect([formatCount(1234, 'en'), formatCount(1234, 'it')]).toEqual(['1,234', '1.234']);
});

test.each([
  [0.01, '0,1 ms'],
  [85.4, '85 ms'],
  [999.7, '1,0 s'],
  [59_990, '1 min 00 s'],
  [185_000, '3 min 05 s'],
])('%d ms is %s', (ms, text) => {
  expect(formatDuration(ms, 'it')).toBe(text);
});
