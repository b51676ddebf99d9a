import { openDatabaseAsync } from 'expo-sqlite';

import { listEntries, loadEntry, saveText } from '.';
import { MIGRATIONS, preview } from './schema';

const RESULTS = [
  ['integer', '-12'],
  ['fraction', '79/10'],
  ['text', '860.66'],
  ['approximation', '-1414.2136'],
  ['approximation', `${'3'.repeat(300)}.14`],
];

test('a database of version 1 opens with every entry, and takes new ones', async () => {
  const database = await openDatabaseAsync('history.db');
  await database.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  for (const [seq, [form, result]] of RESULTS.entries()) {
    await database.runAsync(
      "INSERT INTO entries VALUES (?, ?, 'calc', '2027-01-01T00:00:00.000Z', 1, 1, 'x', ?, ?, 0, 0, 'rad')",
      [seq, `id${seq}`, preview(result), form],
    );
    await database.runAsync("INSERT INTO entry_texts VALUES (?, 'x', '[]', ?)", [seq, result]);
  }
  await database.execAsync(`INSERT INTO tags VALUES ('è', 'È', '#FFB534');
    INSERT INTO entry_tags SELECT seq, 'è' FROM entries`);

  const entries = await Promise.all(RESULTS.map((_, seq) => loadEntry(`id${seq}`)));
  expect(entries).toMatchObject(
    RESULTS.map(([form, resultDecimal]) => ({
      form,
      resultDecimal,
      starred: true,
      tags: [{ name: 'È' }],
    })),
  );
  expect(entries.map(({ decimal }) => decimal)).toEqual([
    undefined,
    undefined,
    undefined,
    { preview: '-1414.2136', wholeDigits: 4, rounded: true },
    { preview: `${'3'.repeat(200)}…`, wholeDigits: 300, rounded: true },
  ]);

  await saveText({ kind: 'finance', durationMs: 1, expression: 'Loan', result: '1' });
  expect(await listEntries({}, 50)).toHaveLength(RESULTS.length + 1);
});
