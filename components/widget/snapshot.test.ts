import { addValue as save } from '@/scripts/jest/history';
import { clearHistory, saveText } from '@/services/history';
import { readHistory } from '@/services/history/database';

import { readSnapshot } from './snapshot';

const EN = { locale: 'en', groupDigits: true };
const IT = { locale: 'it', groupDigits: true };

beforeEach(clearHistory);

test('with no history it says so, in either language', async () => {
  expect(await readSnapshot(EN)).toEqual({
    expression: '',
    resultPreview: 'No calculation yet',
    note: '',
    spoken: 'No calculation yet. Opens the Calculator',
  });
  expect((await readSnapshot(IT)).resultPreview).toBe('Ancora nessun calcolo');
});

test.each([
  ['1234*1000', EN, '= 1,234,000', ''],
  ['1234*1000', IT, '= 1.234.000', ''],
  ['1234*1000', { ...EN, groupDigits: false }, '= 1234000', ''],
  ['-10.5+2.6', EN, '= −79/10 = −7.9', ''],
  ['1.05^30', EN, '≈ 4.3219423752', ''],
  ['sqrt(2)', IT, '≈ 1,4142135624', ''],
  ['10^28', EN, '= 10,000,000,000,000,000,000,000,000,000', ''],
  ['10^29', EN, '= 100,000,000,000,000,000,000,000,000,0…', '30 digits'],
  ['2^100000', EN, '= 9,990,020,930,143,845,079,440,327,643…', '30,103 digits'],
  ['2^100000', IT, '= 9.990.020.930.143.845.079.440.327.643…', '30.103 cifre'],
  ['10^60/3', EN, `≈ ${'333,'.repeat(9)}3…`, '60 whole digits'],
])('%s in %j shows %s', async (text, style, resultPreview, note) => {
  await save(text);
  expect(await readSnapshot(style)).toMatchObject({ resultPreview, note });
});

test('a cut decimal stays marked as approximate, in sight and in speech', async () => {
  await save('sqrt(2.5)', 50);
  expect(await readSnapshot(IT)).toEqual({
    expression: 'sqrt(2,5)',
    resultPreview: '≈ 1,58113883008418966599944677221635926…',
    note: 'Mostrato in parte',
    spoken:
      'Ultimo calcolo: sqrt(2,5). Risultato: circa 1,58113883008418966…. Apre la Calcolatrice',
  });
});

test('a long integer is spoken by its length and first digits', async () => {
  await save('-(2^100000)');
  expect((await readSnapshot(EN)).spoken).toContain(
    'a number with 30,103 digits, starts with minus 9 9 9 0 0 2 0 9 3',
  );
});

test('an expression is whole at 60 characters and cut at 61', async () => {
  await save('1'.repeat(60));
  expect((await readSnapshot(EN)).expression).toBe('1'.repeat(60));
  await save('1'.repeat(61));
  expect((await readSnapshot(EN)).expression).toBe('1'.repeat(59) + '…');
});

test('the lines of a tool’s text stay apart', async () => {
  await saveText({ kind: 'matrix', durationMs: 0, expression: 'A + B', result: '1 2\n3 4' });
  expect((await readSnapshot(EN)).resultPreview).toBe('1 2; 3 4');
});

test('a history that cannot be read empties the widget', async () => {
  await save('1+1');
  const database = await readHistory(async (opened) => opened);
  jest.spyOn(database, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  expect((await readSnapshot(EN)).resultPreview).toBe('No calculation yet');
});
