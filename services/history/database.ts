import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createQueue } from './queue';
import { FILE_LAYOUT, MIGRATIONS } from './schema';
import { createSignal } from './signal';

/** The database is held by another tab, is from a newer release, or cannot be created. */
export class HistoryUnavailable extends Error {}

type Work<T> = (database: SQLiteDatabase) => Promise<T>;

/**
 * Without secure_delete, a deleted entry stays readable in the file until its space is reused. The
 * cache, 8 MB at most, holds the rows of tens of thousands of entries between two searches.
 */
const CONNECTION_OPTIONS =
  'PRAGMA foreign_keys = ON; PRAGMA secure_delete = FAST; PRAGMA cache_size = -8192';

// A transaction belongs to the whole connection, so only one caller may use it at a time.
const enqueue = createQueue();
const changes = createSignal();
let connection: SQLiteDatabase | undefined;

async function migrate(database: SQLiteDatabase): Promise<void> {
  const stored = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error(`Unknown schema version ${version}`);
  if (version === 0) await database.execAsync(FILE_LAYOUT);
  for (let next = version; next < MIGRATIONS.length; next++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`),
    );
  }
}

async function open(): Promise<SQLiteDatabase> {
  try {
    const database = await openDatabaseAsync('history.db');
    await migrate(database);
    await database.execAsync(CONNECTION_OPTIONS);
    return database;
  } catch (cause) {
    throw new HistoryUnavailable('The history database did not open', { cause });
  }
}

/** Runs queries with the database to themselves. Rejects with HistoryUnavailable if it won't open. */
export function readHistory<T>(work: Work<T>): Promise<T> {
  return enqueue(async () => work((connection ??= await open())));
}

/** Runs `work` as one transaction, then tells the subscribers. */
export async function writeHistory(work: Work<void>): Promise<void> {
  await readHistory((database) => database.withTransactionAsync(() => work(database)));
  changes.emit();
}

/** Calls a listener after every committed write. */
export const onHistoryChange = changes.subscribe;
