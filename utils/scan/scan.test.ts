import fc from 'fast-check';

import { parse } from '@/utils/expression';

import { findExpressions } from '.';
import { tidy } from './tidy';

test.each([
  ['123 x 456 + 7 =', '123 × 456 + 7'],
  ['3x4X5', '3×4×5'],
  ['10x10', '10×10'],
  ['0 x 10', '0 × 10'],
  ['2.0x10', '2.0×10'],
  ['.0x10', '.0×10'],
  ['1,000x10', '1,000×10'],
  ['1 000x10', '1 000×10'],
  ['(1+2)x(3+4)', '(1+2)×(3+4)'],
  ['3 x -4', '3 × -4'],
  ['5! x 2', '5! × 2'],
  ['1O0 + 2o', '100 + 20'],
  ['1OO x 1O', '100 × 10'],
  ['1Ox1O', '10×10'],
  ['2xO.5', '2×0.5'],
  ['O,25', '0,25'],
  ['0.0O1', '0.001'],
  ['1 OOO OOO', '1 000 000'],
  ['0O9', '009'],
  ['1O mod 3', '10 mod 3'],
  ['cos(6O)', 'cos(60)'],
  ['OxFF + Ox1O', '0xFF + 0x10'],
  ['OXFF', '0XFF'],
  ['0xFFx2', '0xFF×2'],
  ['2x0x10', '2×0x10'],
  ['2"10', '2^10'],
  ['(1+1)”(2)', '(1+1)^(2)'],
  ['2+2=', '2+2'],
  ['2 + 2 = ?', '2 + 2'],
  ['2 + 2 = ____', '2 + 2'],
  [' 2\t+\u00a0 2\r', '2 + 2'],
])('%j is tidied to %j', (read, text) => {
  expect(tidy(read)).toBe(text);
});

test.each([
  '0xFF',
  '0x10',
  '0X10 + 0b10',
  '1+0x10',
  '0o17',
  '0O17',
  '10mod3',
  'exp(1)',
  'max(1)',
  'log(100)',
  'floor(2.5)',
  '2x+1',
  '2x-1',
  '2x - 1',
  'x2',
  '5l',
  '2I3',
  '2 + 3 = 5',
  '1.',
  '12"',
])('%j is left as it is', (text) => {
  expect(tidy(text)).toBe(text);
});

test('a line that has a value keeps it', () => {
  const meaning = (text) => {
    try {
      return JSON.stringify(parse(text, 'en').tree, (key, value) =>
        key === 'position' ? undefined : value,
      );
    } catch {
      return undefined;
    }
  };
  const pieces = [...'000178xxXoOFbe.,_ +()!=', '0x', '000', 'mod', 'cos('];
  const lines = fc.array(fc.constantFrom(...pieces), { maxLength: 7 }).map((all) => all.join(''));
  fc.assert(
    fc.property(lines, (line) => {
      const before = meaning(line);
      if (before) expect(meaning(tidy(line))).toBe(before);
    }),
    { numRuns: 20_000 },
  );
});

test.each([
  [[], []],
  [['', ' '], []],
  [['Exercise 3', 'Chapter one', '=', 'e'], []],
  [['Exercise 3', '12 x 34 ='], ['12 × 34']],
  [
    ['12 + 3', '4 + 5'],
    ['12 + 3', '4 + 5'],
  ],
  [
    ['17', 'Work out 2 + 3', '100!'],
    ['100!', '17', 'Work out 2 + 3'],
  ],
  [['12 +', '34'], ['12 + 34']],
  [['123', '+ 456'], ['123 + 456']],
  [
    ['1 + 2', '-3 + 4'],
    ['1 + 2', '-3 + 4'],
  ],
  [['123', 'x 45'], ['123 × 45']],
  [['12 —', '34'], ['12 - 34']],
  [['1)12x34='], ['12×34']],
  [['2. 48 x 2'], ['48 × 2']],
  [
    ['a) 120 +7', 'b.15x 3', '(c)99-1'],
    ['120 +7', '15× 3', '99-1'],
  ],
  [
    ['2.48 x 2', 'O.5 + 1', '(e)^2'],
    ['2.48 × 2', '0.5 + 1', '(e)^2'],
  ],
  [['10l'], ['10l']],
  [['1+1', '1+1'], ['1+1']],
])('the lines %j hold %j', (lines, texts) => {
  expect(findExpressions(lines, 'en').map(({ text }) => text)).toEqual(texts);
});

test('an expression comes with the line as it was read', () => {
  expect(findExpressions(['1,5 x 2O ='], 'it')).toEqual([{ read: '1,5 x 2O =', text: '1,5 × 20' }]);
});
