import type { SQLiteDatabase } from 'expo-sqlite';

import { deleteSharedFile } from '@/services/device/share';

import { writeHistory } from './database';
import { savesEnded } from './save';
import { tagKey } from './schema';

export type TagProblem = 'length' | 'separator';
type Columns = Record<string, string | number | null>;

const LONGEST_TAG = 24;
const SEQ = '(SELECT seq FROM entries WHERE id = ?)';

const tidyTag = (name: string): string => name.trim().replace(/\s+/g, ' ').normalize('NFC');

export function tagProblem(name: string): TagProblem | undefined {
  const { length } = Array.from(tidyTag(name));
  if (length < 1 || length > LONGEST_TAG) return 'length';
  return name.includes(';') ? 'separator' : undefined;
}

async function dropUnusedTags(database: SQLiteDatabase): Promise<void> {
  await database.execAsync(
    'DELETE FROM tags WHERE NOT EXISTS (SELECT 1 FROM entry_tags WHERE tag = key)',
  );
}

export function setStarred(id: string, starred: boolean): Promise<void> {
  return writeHistory(async (database) => {
    await database.runAsync('UPDATE entries SET starred = ? WHERE id = ?', [Number(starred), id]);
  });
}

/** A tag that exists in another case keeps its spelling and colour. Rejects an invalid name. */
export function addTag(id: string, name: string, color: string): Promise<void> {
  const tidy = tidyTag(name);
  const key = tagKey(tidy);
  return writeHistory(async (database) => {
    await database.runAsync('INSERT INTO tags VALUES (?, ?, ?) ON CONFLICT DO NOTHING', [
      key,
      tidy,
      color,
    ]);
    await database.runAsync(`INSERT INTO entry_tags VALUES (${SEQ}, ?) ON CONFLICT DO NOTHING`, [
      id,
      key,
    ]);
  });
}

export function removeTag(id: string, name: string): Promise<void> {
  return writeHistory(async (database) => {
    await database.runAsync(`DELETE FROM entry_tags WHERE entry = ${SEQ} AND tag = ?`, [
      id,
      tagKey(tidyTag(name)),
    ]);
    await dropUnusedTags(database);
  });
}

/** Deletes every entry and tag, an entry that is still being saved, and the last export. */
export async function clearHistory(): Promise<void> {
  deleteSharedFile();
  await savesEnded();
  await writeHistory((database) => database.execAsync('DELETE FROM entries; DELETE FROM tags'));
}

/** An entry's rows in each table, parents first. */
const OWNED = {
  entries: 'id = ?',
  entry_texts: `entry = ${SEQ}`,
  tags: `key IN (SELECT tag FROM entry_tags WHERE entry = ${SEQ})`,
  entry_tags: `entry = ${SEQ}`,
};

/** Deletes an entry at once. Resolves to the function that puts it back, whole and in its place. */
export async function deleteEntry(id: string): Promise<() => Promise<void>> {
  const removed: [table: string, row: Columns][] = [];
  await writeHistory(async (database) => {
    for (const [table, condition] of Object.entries(OWNED)) {
      const rows = await database.getAllAsync<Columns>(
        `SELECT * FROM ${table} WHERE ${condition}`,
        [id],
      );
      for (const row of rows) removed.push([table, row]);
    }
    await database.runAsync('DELETE FROM entries WHERE id = ?', [id]);
    await dropUnusedTags(database);
  });
  return () =>
    writeHistory(async (database) => {
      for (const [table, row] of removed) {
        const columns = Object.keys(row);
        await database.runAsync(
          `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()}) ON CONFLICT DO NOTHING`,
          Object.values(row),
        );
      }
    });
}
