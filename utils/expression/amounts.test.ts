import * as Q from '@/utils/rational';

import { amountText, percentText, splitCurrency, translateQuantity } from './amounts';
import { evaluate, parse, requireExact } from './index';

function read(toText, locale) {
  try {
    return Q.toString(requireExact(evaluate(parse(toText(), locale).tree, { angle: 'deg' })));
  } catch (error) {
    return error.failure;
  }
}
const amount = (text, locale) => read(() => amountText(text, locale), locale);

test.each([
  ['en', '10,000', '10000'],
  ['it', '10.000', '10000'],
  ['en', '$10,000.50', '20001/2'],
  ['it', '$10,000.50', '20001/2'],
  ['en', '10.000,50\u00a0€', '20001/2'],
  ['it', '€ 10.000,50', '20001/2'],
  ['it', '\u200e10\u202f000,50\u00a0€\u200f\r\n', '20001/2'],
  ['en', '＄１２', '12'],
  ['en', 'US$ 12', '12'],
  ['en', '$12 USD', '12'],
  ['en', "CHF 1'200.50", '2401/2'],
  ['it', '12euro', '12'],
  ['en', '12EUR', '12'],
  ['en', '-£.50', '-1/2'],
  ['en', '$2*1,500', '3000'],
  ['en', 'round(2.5)', '2'],
  ['en', '0.125', '1/8'],
  ['en', '1.8590', '1859/1000'],
  ['en', '1,000.125', '8001/8'],
])('%s: %j is %s', (locale, text, expected) => {
  expect(amount(text, locale)).toBe(expected);
});

test.each([
  ['en', '10.000 €', { code: 'ambiguousAmount' }],
  ['it', '$10,000', { code: 'ambiguousAmount' }],
  ['en', 'EUR 10,50', { code: 'decimalComma', position: 6 }],
  ['en', '50¢', { code: 'unexpectedToken', position: 2 }],
  ['en', '5€500', { code: 'unexpectedToken', position: 1 }],
  ['en', '$10k', { code: 'unknownName', position: 3 }],
  ['en', '10 mln EUR', { code: 'unknownName', position: 3 }],
  ['en', '$', { code: 'emptyExpression' }],
])('%s: %j is refused', (locale, text, failure) => {
  expect(amount(text, locale)).toMatchObject(failure);
});

test('the signs are reported as typed', () => {
  expect(splitCurrency('$5 usd').signs).toEqual(['$', 'usd']);
  expect(splitCurrency('5 R$').signs).toEqual(['R$']);
  expect(splitCurrency('5').signs).toEqual([]);
});

test.each([
  ['en', '6%', '6'],
  ['it', '3,875\u00a0% ', '31/8'],
  ['en', '6％', '6'],
  ['en', '6%%', { code: 'percentSign', position: 1 }],
])('%s: the percentage %j', (locale, text, expected) => {
  expect(read(() => percentText(text), locale)).toEqual(expected);
});

test.each([
  ['3.875', '3,875'],
  ['3.875%', '3,875%'],
  ['$1,200.50 USD', '$1200,50 USD'],
  ['-£.50', '-£,50'],
  ['1.125 m²', '1,125 m²'],
  ['gcd(12,180)', 'gcd(12;180)'],
  ['3+*', '3+*'],
  ['', ''],
])('%j is %j in Italian', (english, italian) => {
  expect(translateQuantity(english, 'en', 'it')).toBe(italian);
});
