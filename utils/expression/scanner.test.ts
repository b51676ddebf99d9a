// Text as people type and paste it.
import { evaluate, parse, rawText, translateExpression } from './index';

const valueOf = (text, locale) => rawText(evaluate(parse(text, locale).tree, {}), 10, 5);

test.each([
  ['en', '\ufeff 12 +\t30 =\r\n', '42'],
  ['en', '１２＋３０', '42'],
  ['en', '50 – 8', '42'],
  ['en', '6 x 7', '42'],
  ['en', '6∗7', '42'],
  ['en', '2**5+10', '42'],
  ['en', '[3+4]·{5+1}', '42'],
  ['en', 'GCD(84; 126', '42'],
  ['en', 'gcd(840,126)', '42'],
  ['en', '0X2a', '42'],
  ['en', '0b0010_1010', '42'],
  ['en', '0042.', '42'],
  ['en', '4.2E+1', '42'],
  ['en', '1\u202f234\u00a0567', '1234567'],
  ['en', '1’234’567', '1234567'],
  ['en', '1234\\\n567', '1234567'],
  ['en', '12345\r\n67', '1234567'],
  ['en', '1.234,5', '2469/2'],
  ['it', '1,234.5', '2469/2'],
  ['it', ',5', '1/2'],
  ['it', 'gcd(84, 126)', '42'],
  ['en', '1½', '3/2'],
])('%s: %j is %s', (locale, text, expected) => {
  expect(valueOf(text, locale)).toBe(expected);
});

test.each([
  ['3+*4', 'unexpectedToken', 2],
  ['2 3', 'missingOperator', 2],
  ['1,9', 'decimalComma', 1],
  ['1.2.3', 'malformedNumber', 3],
  ['0b102', 'malformedNumber', 4],
  ['50%', 'percentSign', 2],
  ['1+log2(8)', 'unknownName', 2],
  ['sinh(1)', 'unknownName', 0],
  ['(1+2]', 'unmatchedBracket', 4],
])('%j is refused as %s at %i', (text, code, position) => {
  expect(() => parse(text, 'en')).toThrow(expect.objectContaining({ failure: { code, position } }));
});

test.each([
  ['6/2(1+2)', '(6/2)×(1+2)'],
  ['-3^2', '-(3^2)'],
  ['2^3^2', '2^(3^2)'],
  ['1 000+1.5', '1000+1.5'],
  ['1000+1.5', undefined],
])('the reading of %j is %j', (text, reading) => {
  expect(parse(text, 'en').reading).toBe(reading);
});

test('a bare decimal after an operand keeps its meaning in Italian', () => {
  expect(translateExpression('gcd((8).5,6)+pi.5', 'en', 'it')).toBe('gcd((8)0,5;6)+pi 0,5');
});
