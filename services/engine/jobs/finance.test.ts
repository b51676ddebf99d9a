import { runWithinBudget } from './run-within-budget';

const USUAL = { principal: '10000', rate: '6', months: '12', compounds: '12', years: '1' };

/** On the app's own thread, so every answer and refusal here comes at once. */
function run(type, texts, locale = 'en') {
  const fields = Object.entries({ ...USUAL, ...texts });
  const input = fields.map(([field, text]) => [field, { text, locale, angle: 'deg' }]);
  return runWithinBudget(type, Object.fromEntries(input));
}

test.each([
  ['en', '10,000', '6%'],
  ['it', '10.000', '6,0 %'],
  ['en', '$10,000.00', ' 6 '],
  ['it', '10.000,00 €', '12/2'],
])('%s: a loan of %s at %s', (locale, principal, rate) => {
  expect(run('loan', { principal, rate }, locale).output).toMatchObject({
    terms: { principal: '10000.00', rate: '6', months: '12' },
    payment: '860.66',
    lastPayment: '860.70',
    interest: '327.96',
    total: '10327.96',
  });
});

test.each([
  ['0', '0'],
  ['100', '100'],
  ['3.8750', '3.875'],
  ['10/3', '10/3'],
])('the rate %s is reported as %s', (rate, expected) => {
  expect(run('loan', { rate }).output.terms.rate).toBe(expected);
});

test('a century of daily compounding and a thirty-year loan need no worker', () => {
  const century = run('compoundInterest', { rate: '5', compounds: '365', years: '100' });
  expect(century.output.amount).toBe('1483623.46');
  expect(run('loan', { rate: '3.875', months: '360' }).output.rows).toHaveLength(360);
});

test.each([
  ['loan', 'principal', '0', 'amountOutOfRange'],
  ['loan', 'principal', '-$5', 'amountOutOfRange'],
  ['loan', 'principal', '10^18+1', 'amountOutOfRange'],
  ['loan', 'principal', '9^9^7', 'amountOutOfRange'],
  ['loan', 'principal', '1000/3', 'fractionOfCent'],
  ['loan', 'principal', '10.000', 'ambiguousAmount'],
  ['loan', 'principal', '', 'emptyExpression'],
  ['loan', 'rate', '100.01', 'rateOutOfRange'],
  ['loan', 'rate', '-1%', 'rateOutOfRange'],
  ['loan', 'rate', '1e-31', 'tooManyPlaces'],
  ['loan', 'rate', 'pi', 'notExact'],
  ['loan', 'months', '1201', 'monthsOutOfRange'],
  ['loan', 'months', '1.5', 'monthsOutOfRange'],
  ['compoundInterest', 'years', '0', 'yearsOutOfRange'],
  ['compoundInterest', 'years', '100.5', 'yearsOutOfRange'],
  ['compoundInterest', 'compounds', '0', 'compoundsOutOfRange'],
  ['compoundInterest', 'compounds', '1000001', 'compoundsOutOfRange'],
])('%s refuses %s = %j', (type, field, text, code) => {
  expect(run(type, { [field]: text }).failure).toMatchObject({ code, field });
});
