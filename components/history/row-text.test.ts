import { addText, addValue, latestRow } from '@/scripts/jest/history';
import { i18n } from '@/services/i18n';

import { resultText, sizeText, spokenResult } from './row-text';

const EN = { locale: 'en', groupDigits: true };
const IT = { locale: 'it', groupDigits: true };
const t = i18n.getFixedT('en');

test.each([
  ['-1234567', '= −1,234,567', undefined],
  ['-2^64', '= −18,446,744,073,709,551,616', undefined],
  ['(10^301-1)/9', '= 1,111,111,111,111,111,11…', '301 digits'],
  ['19.99*3', '= 5,997/100 = 59.97', undefined],
  ['-1000/3', '= −1,000/3 ≈ −333.33333333…', undefined],
  ['1.05^30', '≈ 4.32194237515066200…', undefined],
  ['1.005^360', '≈ 6.02257521226321618…', undefined],
  ['1/7^40', '= 1/636680576090902798…', undefined],
  ['1+10^-30', '= 1.00000000000000000…', undefined],
  ['10^301/3', '≈ 3,333,333,333,333,333,33…', '301 whole digits'],
  ['-1000*sqrt(2)', '≈ −1,414.21356237309504…', undefined],
  ['pi*10^19', '≈ 31,415,926,535,897,932,384.6…', undefined],
  ['pi*10^20', '≈ 314,159,265,358,979,323…', '21 whole digits'],
  ['exp(100)', '≈ 26,881,171,418,161,354,4…', '44 whole digits'],
])('the row of %s reads %s', async (expression, text, size) => {
  await addValue(expression, 50);
  const row = await latestRow();
  expect([resultText(row, EN), sizeText(row, t)]).toEqual([text, size]);
  expect(resultText(row, IT)).toBe(text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.')));
});

test.each([
  ['-1/4', 'Result: minus 1 over 4, −0.25'],
  ['1.05^30', 'Result: about 4.3219423752'],
  ['exp(100)', 'Result: about a number with 44 digits, starts with 2 6 8 8 1 1 7 1 4 1'],
])('%s is spoken as "%s"', async (expression, spoken) => {
  await addValue(expression);
  expect(spokenResult(await latestRow(), EN, t)).toBe(spoken);
});

test.each([
  ['-1000/3', '= −1,000/3'],
  ['10^301/3', '= 10000000000000000000…/…'],
])('%s, saved without its decimal, is still a fraction', async (expression, text) => {
  await addValue(expression);
  expect(resultText({ ...(await latestRow()), decimal: undefined }, EN)).toBe(text);
});

test("a tool's text keeps its marks in another language", async () => {
  await addText('Loan', '1,234.5\n2');
  expect(resultText(await latestRow(), IT)).toBe('1,234.5\n2');
});
