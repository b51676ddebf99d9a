import Papa from 'papaparse';

import {
  addTag,
  clearHistory,
  deleteEntry,
  exportHistory,
  listEntries,
  listTags,
  loadEntry,
  removeTag,
  saveText,
  setStarred,
  tagProblem,
} from '.';
import { insertEntry } from './entries';

const COLOR = '#FFB534';

async function add(expression, result = '1') {
  await saveText({ kind: 'calc', durationMs: 1, expression, result });
  return (await listEntries({}, 1))[0].id;
}

const found = async (filter) => (await listEntries(filter, 50)).map((row) => row.expressionPreview);

async function exported(format) {
  let text = '';
  for await (const chunk of exportHistory(format).chunks) text += chunk;
  return text;
}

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

test('search reaches the end of a long expression', async () => {
  await add(`${'1+'.repeat(200)}777`);
  expect(await found({ text: '777' })).toHaveLength(1);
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

test('CSV has the columns, whole results and no formulas', async () => {
  const id = await add('gcd(4, "6")', '9'.repeat(500));
  await addTag(id, 'exam', COLOR);
  await addTag(id, '=x', COLOR);
  await setStarred(id, true);
  await add('-2+3', '-12');
  await add('1', '-1/2');
  const text = await exported('csv');
  expect(text).toMatch(/^id,createdAt,expression,result,tags,starred\r\n/);
  expect(
    Papa.parse(text.trim())
      .data.slice(1)
      .map((row) => row.slice(2)),
  ).toEqual([
    ['1', "'-1/2", '', 'false'],
    ["'-2+3", '-12', '', 'false'],
    ['gcd(4, "6")', '9'.repeat(500), "'=x;exam", 'true'],
  ]);
});

test('JSON holds every entry across pages, and marks a truncated one', async () => {
  expect(JSON.parse(await exported('json'))).toEqual([]);
  const cut = {
    expression: '9^9^9',
    resultDecimal: '428…',
    digitCount: 369_693_100,
    truncated: true,
  };
  await insertEntry({
    ...cut,
    kind: 'calc',
    form: 'integer',
    durationMs: 1,
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  for (let n = 0; n < 260; n++) await add(String(n));
  const entries = JSON.parse(await exported('json'));
  expect(entries).toHaveLength(261);
  expect(entries[260]).toMatchObject({ ...cut, tags: [], starred: false });
});
