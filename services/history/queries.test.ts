import { addText as add, addValue } from '@/scripts/jest/history';

import {
  addTag,
  clearHistory,
  deleteEntry,
  findInside,
  listEntries,
  listTags,
  loadEntry,
  removeTag,
  setStarred,
  tagProblem,
} from '.';
import { insertEntry } from './entries';

const COLOR = '#FFB534';

const found = async (filter) => (await listEntries(filter, 50)).map((row) => row.expressionPreview);

beforeEach(clearHistory);

test.each([
  ['%', 'en', '7%2'],
  ['_', 'en', 'a_b'],
  ['*', 'en', '2×3'],
  ['[', 'en', '[1]?'],
  [']?', 'en', '[1]?'],
  ['È', 'it', 'Rata è'],
  ['1,234.5', 'en', 'Rata è'],
  ['1.234,5', 'it', 'Rata è'],
])('searching for %s in %s finds only %s', async (text, locale, expression) => {
  for (const other of ['7%2', 'a_b', '2×3', '[1]?']) await add(other);
  await add('Rata è', '1234.5');
  expect(await found({ text, locale })).toEqual([expression]);
});

test.each([
  ['1234567', 'en'],
  ['1,234,567', 'en'],
  ['1,234,5', 'en'],
  ['1.234.567', 'it'],
  [' 1 234\u202F567\n', 'it'],
  ["1'234'567", 'en'],
  ['1_234_567', 'en'],
])('%j in %s finds the number, bare or grouped', async (text, locale) => {
  await add('bare', '1234567');
  await add('grouped', locale === 'en' ? '1,234,567.00' : '1.234.567,00');
  await add('other', '1.234');
  expect(await found({ text, locale })).toEqual(['grouped', 'bare']);
});

test('an expression is found as either language writes it, whatever its spaces', async () => {
  await add('gcd(4, 6) − 1.5', '1/2');
  expect(await found({ text: 'GCD(4,6)-1.5=1/2' })).toHaveLength(1);
  expect(await found({ text: 'gcd(4; 6) - 1,5', locale: 'it' })).toHaveLength(1);
});

test('a fraction is found by its decimal', async () => {
  await addValue('19.99*3');
  expect(await found({ text: '59,97', locale: 'it' })).toEqual(['19.99*3']);
});

describe('inside long entries', () => {
  const inside = async (filter, options) =>
    (await findInside(filter, options)).map((row) => row.expressionPreview.slice(0, 4));
  const addNumber = (expression, resultDecimal) =>
    insertEntry({
      expression,
      resultDecimal,
      kind: 'calc',
      form: 'integer',
      digitCount: resultDecimal.length,
      truncated: false,
      durationMs: 1,
      createdAt: '2027-01-01T00:00:00.000Z',
    });

  test('each entry is found once: by its row, or else by its whole text', async () => {
    await addNumber('head', `7778${'1'.repeat(500)}7778`);
    await addNumber('tail', `${'1'.repeat(999_996)}7778`);
    await addNumber('none', '1'.repeat(1_000_000));
    await add('text', `${'Row\n'.repeat(100)}Total 7,778`);
    await add(`${'1+'.repeat(200)}7778`);
    expect(await found({ text: '7,778' })).toEqual(['head']);
    expect(await inside({ text: '7,778' })).toEqual(['1+1+', 'text', 'tail']);
    expect(await inside({ text: 'total' })).toEqual(['text']);
    expect(await inside({ text: '7778', starred: true })).toEqual([]);
  });

  test('a long search says so, and stops when it is aborted', async () => {
    for (const name of ['old', 'new']) await addNumber(name, `${'1'.repeat(999_999)}7`);
    const search = new AbortController();
    const options = { signal: search.signal, onLong: () => search.abort() };
    expect(await inside({ text: '17' })).toEqual(['new', 'old']);
    expect(await inside({ text: '17' }, options)).toEqual([]);
  });
});

test('filters combine, and tags ignore case', async () => {
  const [first, second] = [await add('1'), await add('2'), await add('3')];
  await addTag(first, 'Èra', COLOR);
  await addTag(second, ' èRA ', COLOR);
  await setStarred(first, true);
  expect(await listTags()).toEqual([{ name: 'Èra', color: COLOR }]);
  expect(await found({ tag: 'èra' })).toEqual(['2', '1']);
  expect(await found({ tag: 'èra', starred: true })).toEqual(['1']);
  await removeTag(first, 'Èra');
  await removeTag(second, 'Èra');
  expect(await listTags()).toEqual([]);
});

test.each([
  [' ', 'length'],
  ['x'.repeat(25), 'length'],
  ['a;b', 'separator'],
])('the tag "%s" is refused', async (name, problem) => {
  expect(tagProblem(name)).toBe(problem);
  await expect(addTag(await add('1'), name, COLOR)).rejects.toThrow('CHECK');
});

test('undo puts an entry back, whole and in its place', async () => {
  const id = await add('1', '9'.repeat(500));
  await addTag(id, 'exam', COLOR);
  await setStarred(id, true);
  const entry = await loadEntry(id);
  const undo = await deleteEntry(id);
  expect([await found({}), await listTags()]).toEqual([[], []]);
  await add('2');
  await undo();
  expect(await loadEntry(id)).toEqual(entry);
  expect(await found({})).toEqual(['2', '1']);
});
