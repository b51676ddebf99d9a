import { preview } from '@/services/history/schema';

import { resultText } from './row-text';

test.each([
  ['integer', '-1234567', '= −1,234,567', '= −1.234.567'],
  ['integer', '1'.repeat(301), '= 1,111,111,111,111,111,11…', '= 1.111.111.111.111.111.11…'],
  ['fraction', '-1000/3', '= −1,000/3', '= −1.000/3'],
  ['fraction', `1234/${'7'.repeat(300)}`, '= 1,234/7777777777777…', '= 1.234/7777777777777…'],
  ['fraction', `${'1'.repeat(301)}/3`, '= 111111111111111111…', '= 111111111111111111…'],
  [
    'approximation',
    `-1234.${'5'.repeat(50)}`,
    '≈ −1,234.5555555555555…',
    '≈ −1.234,5555555555555…',
  ],
  ['text', '1,234.5\n2', '1,234.5\n2', '1,234.5\n2'],
])('a row shows the %s %s', (form, result, ...expected) => {
  const row = {
    form,
    resultPreview: preview(result),
    digitCount: result.replace(/\D/g, '').length,
  };
  const shown = ['en', 'it'].map((locale) => resultText(row, { locale, groupDigits: true }));
  expect(shown).toEqual(expected);
});
