import { openDatabaseAsync } from 'expo-sqlite';

import { startJob } from '@/services/engine';
import { pauseEngine } from '@/services/engine/transport/in-process';

import { readHistory, writeHistory } from './database';
import {
  clearHistory,
  loadEntry,
  onHistoryChange,
  onSaveFailure,
  saveText,
  saveValue,
} from './index';
import { MIGRATIONS, tagKey } from './schema';

const CALC = { kind: 'calc', durationMs: 1.4, places: 10 };
const LOAN = { kind: 'finance', durationMs: 0, expression: 'Loan', result: '860.66' };

async function valueOf(text, more) {
  const input = { text, locale: 'en', angle: 'deg', places: CALC.places, ...more };
  return (await startJob('evaluate', input).outcome).output;
}

const select = (sql) => readHistory((database) => database.getAllAsync(sql));

async function entries() {
  const rows = await select('SELECT id FROM entries ORDER BY seq');
  return Promise.all(rows.map(({ id }) => loadEntry(id)));
}

async function saved(text, more) {
  await saveValue(await valueOf(text, more), CALC);
  return (await entries()).at(-1);
}

beforeEach(clearHistory);

test.each([
  ['-2+3-13', 'integer', '-12', 2],
  ['-10.5+2.6', 'fraction', '-79/10', 4],
  ['sqrt(2)', 'approximation', '1.4142135624', 11],
])('%s is stored as the %s %s', async (text, form, resultDecimal, digitCount) => {
  expect(await saved(text)).toMatchObject({
    id: expect.stringMatching(/^[\da-f-]{36}$/),
    kind: 'calc',
    form,
    resultDecimal,
    digitCount,
    truncated: false,
    starred: false,
    tags: [],
  });
});

test('the recipe comes back with its angle unit and every ans, in no language', async () => {
  const ans = { expression: 'sin(ans)', angle: 'deg', ans: { expression: '1', angle: 'rad' } };
  const value = await valueOf('cos(1,5)+ans', { locale: 'it', angle: 'rad', ans });
  await saveValue(value, CALC);
  const [entry] = await entries();
  expect(entry.recipe).toEqual(value.recipe);
  expect(entry.recipe).toMatchObject({ angle: 'rad', ans });
  expect(entry.expression).toContain('1.5');
});

test('a million digits are stored whole, and the row holds only a preview', async () => {
  const entry = await saved('10^1000000-2');
  expect(entry.resultDecimal === `${'9'.repeat(999_999)}8`).toBe(true);
  expect(entry).toMatchObject({ digitCount: 1_000_000, truncated: false });
  expect(entry.resultPreview).toBe(`${'9'.repeat(200)}…`);
});

test.each([
  ['-10^1000000', `-1${'0'.repeat(999_999)}…`, 1_000_001],
  ['7/10^999999', `7/1${'0'.repeat(999_998)}…`, 1_000_001],
])('%s is stored truncated', async (text, stored, digitCount) => {
  const entry = await saved(text);
  expect(entry.resultDecimal === stored).toBe(true);
  expect(entry).toMatchObject({ digitCount, truncated: true });
});

test('a small result saved after a large one comes after it', async () => {
  const values = [await valueOf('2^100000'), await valueOf('1+1')];
  const resume = pauseEngine();
  const saves = values.map((value) => saveValue(value, CALC));
  await new Promise((resolve) => setTimeout(resolve, 20));
  resume();
  await Promise.all(saves);
  expect((await entries()).map((entry) => entry.resultDecimal)).toEqual([
    (2n ** 100000n).toString(),
    '2',
  ]);
});

test('a result that is still being saved does not outlive a clear', async () => {
  const value = await valueOf('2^100000');
  await Promise.all([saveValue(value, CALC), clearHistory()]);
  expect(await entries()).toEqual([]);
});

test("a tool's text is stored as it is, with no recipe", async () => {
  const expression = `Rata '); DROP TABLE entries; -- è`;
  await saveText({ ...LOAN, expression });
  const [entry] = await entries();
  expect(entry).toMatchObject({ kind: 'finance', form: 'text', expression });
  expect([entry.resultDecimal, entry.recipe]).toEqual(['860.66', undefined]);
});

test('a full disk is reported, keeps what was saved and allows later saves', async () => {
  const [changed, failed] = [jest.fn(), jest.fn()];
  const stops = [onHistoryChange(changed), onSaveFailure(failed)];
  await saveText(LOAN);
  await select('PRAGMA max_page_count = 20');
  await saveText({ ...LOAN, result: '1'.repeat(500_000) });
  await saveText({ ...LOAN, result: '2' });
  await select('PRAGMA max_page_count = 1000000');
  stops.forEach((stop) => stop());

  expect(failed.mock.calls).toEqual([['writeFailed']]);
  expect(changed).toHaveBeenCalledTimes(2);
  expect((await entries()).map((entry) => entry.resultDecimal)).toEqual(['860.66', '2']);
});

test('tags are unique whatever their case, and go with their entry', async () => {
  await saveText(LOAN);
  await writeHistory(async (database) => {
    for (const name of ['Èra', 'èRA', 'E\u0300ra']) {
      await database.runAsync("INSERT OR IGNORE INTO tags VALUES (?, ?, '#FFB534')", [
        tagKey(name),
        name,
      ]);
    }
    await database.execAsync('INSERT INTO entry_tags SELECT seq, key FROM entries, tags');
  });
  expect((await entries())[0].tags).toEqual([{ name: 'Èra', color: '#FFB534' }]);

  await select('DELETE FROM entries');
  expect(await select('SELECT entry FROM entry_tags UNION SELECT entry FROM entry_texts')).toEqual(
    [],
  );
});

describe('after a restart', () => {
  async function restart() {
    const database = await openDatabaseAsync('history.db');
    let history;
    jest.isolateModules(() => {
      jest.doMock('expo-sqlite', () => ({ openDatabaseAsync: async () => database }));
      history = jest.requireActual('./index');
    });
    return history;
  }

  test('entries are still there', async () => {
    const entry = await saved('1/3');
    expect(await (await restart()).loadEntry(entry.id)).toEqual(entry);
  });

  test('a database from a newer release is left alone', async () => {
    await select(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const history = await restart();
    const failed = jest.fn();
    history.onSaveFailure(failed);
    await history.saveText(LOAN);
    await select(`PRAGMA user_version = ${MIGRATIONS.length}`);
    expect(failed.mock.calls).toEqual([['unavailable']]);
    expect(await entries()).toEqual([]);
  });
});
