import { runFresh, typed } from './run.test-support';

const run = (name, text, maxDigits?) =>
  runFresh('sequence', { name, index: typed(text, 'it'), maxDigits });

test.each([
  ['fibonacci', '1.000.000', 'fib(1000000)', 208_988, '1953282128'],
  ['factorial', '10^6', '1000000!', 5_565_709, '8263931688'],
  ['catalan', '10', 'catalan(10)', 5, '16796'],
  ['bell', '10', 'bell(10)', 6, '115975'],
  ['fibonacci', '0', 'fib(0)', 1, '0'],
])(
  '%s of %s is %s, with its published length and start',
  (name, text, expression, count, start) => {
    const { recipe, summary } = run(name, text).output;
    const digits = summary.digits[10];
    expect([recipe.expression, digits.count, digits.head.slice(0, 10)]).toEqual([
      expression,
      count,
      start,
    ]);
  },
);

test.each([
  ['fibonacci', '1000001', 'indexOutOfRange'],
  ['factorial', '-1', 'indexOutOfRange'],
  ['catalan', '5001', 'indexOutOfRange'],
  ['bell', '5001', 'indexOutOfRange'],
  ['bell', '9^9^7', 'indexOutOfRange'],
  ['bell', '9^9^9', 'indexOutOfRange'],
  ['bell', '2,5', 'notInteger'],
])('%s of %s is refused', (name, text, code) => {
  expect(run(name, text).failure).toMatchObject({ code, field: 'index' });
});

test('a term above the maximum digits asks first', () => {
  expect(run('factorial', '1000000', 2_000_000)).toEqual({
    state: 'needsConfirmation',
    estimatedDigits: 5_565_709,
  });
});
