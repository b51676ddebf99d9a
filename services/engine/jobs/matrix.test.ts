import { runWithinBudget } from './run-within-budget';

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
  ['1/0', 'divisionByZero'],
  ['sqrt(2)', 'notExact'],
  ['100\t200', 'severalEntries'],
  ['10^1000', 'entryTooLong'],
  ['10^-1000', 'entryTooLong'],
  ['1000000!', 'entryTooLong'],
])('%j is refused at once, with its cell', (text, code) => {
  expect(run('add', [[['1', '2']], [['3', text]]]).failure).toMatchObject({ code, field: 'B12' });
});
