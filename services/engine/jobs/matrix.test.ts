import { runWithinBudget } from './run-within-budget';
import { runFresh } from './run.test-support';

const run = (operation, operands, locale = 'en') =>
  runWithinBudget('matrix', { operation, operands, locale, angle: 'deg', places: 5 });

test('cells take expressions in the user’s language, and a blank one is 0', () => {
  expect(run('transpose', [[['0,25', ' ', '2^-3', '1.000', '−½']]], 'it').output).toEqual({
    expression: '[[1/4, 0, 1/8, 1000, -1/2]]^T',
    cells: [['1/4'], ['0'], ['1/8'], ['1000'], ['-1/2']],
  });
});

test('a determinant is a value of its own', () => {
  const { output } = run('determinant', [[['-2/6']]]);
  expect(output).toMatchObject({ expression: 'det [[-1/3]]', text: '-1/3' });
  expect(output.value.summary.decimal.fraction).toBe('33333');
});

test('an entry may have 1,000 digits', () => {
  expect(run('transpose', [[['10^1000-1']]]).output.cells).toEqual([['9'.repeat(1000)]]);
});

test.each([
  ['determinant', 89],
  ['inverse', 89],
  ['rref', 89],
  ['multiply', 110],
])('%s asks first above the maximum, for about %i digits', (operation, estimatedDigits) => {
  // Scaled to integers, the rows reach 10^40 · 7^11 and 3^83.
  const a = [
    ['10^40/3', '1/7^11'],
    ['0', '3^83'],
  ];
  const input = { operation, operands: [a, [['1'], ['2^199']]], locale: 'en', places: 5 };
  const within = (maxDigits) => runFresh('matrix', { ...input, angle: 'deg', maxDigits });
  expect(within(estimatedDigits - 1)).toMatchObject({ estimatedDigits });
  expect(within(estimatedDigits).state).toBe('done');
});

test.each([
  ['1/0', 'divisionByZero'],
  ['sqrt(2)', 'notExact'],
  ['100\t200', 'severalEntries'],
  ['10^1000', 'entryTooLong'],
  ['10^-1000', 'entryTooLong'],
  ['1000000!', 'entryTooLong'],
])('%j is refused at once, with its cell', (text, code) => {
  expect(run('add', [[['1', '2']], [['3', text]]]).failure).toMatchObject({ code, field: 'B12' });
});
