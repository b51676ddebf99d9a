import * as Q from '@/utils/rational';

import { formatMoney } from './money';

test.each([
  ['10000.5', 'en', true, '10,000.50'],
  ['10000.5', 'it', true, '10.000,50'],
  ['10000.5', 'it', false, '10000,50'],
  ['0.125', 'en', true, '0.12'],
  ['0.135', 'en', true, '0.14'],
  ['-2/3', 'en', true, '−0.67'],
  ['-0.001', 'en', true, '0.00'],
])('%s in %s, grouping %s', (amount, locale, groupDigits, expected) => {
  expect(formatMoney(Q.parse(amount), { locale, groupDigits })).toBe(expected);
});
