import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createQueue } from './queue';
import { MIGRATIONS } from './schema';
import { createSignal } from './signal';

/** The database is held by another tab, is from a newer release, or cannot be created. */
export class HistoryUnavailable extends Error {}

type Work<T> = (database: SQLiteDatabase) => Promise<T>;

// A transaction belongs to the whole connection, so only one caller may use it at a time.
const enqueue = createQueue();
const changes = createSignal();
let connection: SQLiteDatabase | undefined;

async function migrate(database: SQLiteDatabase): Promise<void> {
  const stored = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error(`Unknown schema version ${version}`);
  // Deleting a million digits should give the space back, and this must precede the first table.
  if (version === 0) await database.execAsync('PRAGMA auto_vacuum = FULL');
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
    // Without secure_delete, a deleted entry stays readable in the file until its space is reused.
    await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = FAST');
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
