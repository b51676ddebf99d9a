import Papa from 'papaparse';

import { addText as add } from '@/scripts/jest/history';

import { addTag, clearHistory, exportHistory, setStarred } from '.';
import { insertEntry } from './entries';

const COLOR = '#FFB534';

async function exported(format) {
  let text = '';
  for await (const chunk of exportHistory(format).chunks) text += chunk;
  return text;
}

beforeEach(clearHistory);

test('CSV has the columns, whole results and no formulas', async () => {
  const id = await add('gcd(4, "6")', '9'.repeat(500));
  await addTag(id, 'exam', COLOR);
  await addTag(id, '=x', COLOR);
  await setStarred(id, true);
  await add('-2+3', '-12');
  await add('1', '-1/2');
  const text = await exported('csv');
  expect(text).toMatch(/^\uFEFFid,createdAt,expression,result,tags,starred\r\n/);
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

test('a tag is marked as text wherever it stands in its cell', async () => {
  const id = await add('1');
  for (const name of ['1st', '=1+1', '@x', 'exam']) await addTag(id, name, COLOR);
  const [, row] = Papa.parse(await exported('csv')).data;
  expect(row[4]).toBe("1st;'=1+1;'@x;exam");
});

test.each([
  ['=1+1', true],
  ['+5', true],
  ['@x', true],
  ['-2+3', true],
  ['-1\n=x', true],
  ['1/3', true],
  ['-1/3', true],
  ['10 - 2', true],
  ['1/2/2024', true],
  ['-12', false],
  ['-1.5', false],
  ['123456/7', false],
  ['2×3, "è"\nx', false],
])('the CSV cell %j is marked as text: %s', async (cell, marked) => {
  await add(cell, cell);
  const [, row] = Papa.parse(await exported('csv')).data;
  expect(row.slice(2, 4)).toEqual(Array(2).fill(marked ? `'${cell}` : cell));
});

test('JSON holds every entry across batches, and marks a truncated one', async () => {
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
