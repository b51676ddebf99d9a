/** The part of expo-sqlite's async API that the app uses, on real SQLite through sql.js. */
import { readFileSync } from 'node:fs';

import initSqlJs, { type Database, type SqlValue } from 'sql.js';

class TestDatabase {
  constructor(private readonly sqlite: Database) {}

  async execAsync(source: string): Promise<void> {
    this.sqlite.exec(source);
  }

  async getAllAsync(source: string, params: SqlValue[] = []): Promise<object[]> {
    const statement = this.sqlite.prepare(source, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  async getFirstAsync(source: string, params?: SqlValue[]): Promise<object | null> {
    return (await this.getAllAsync(source, params))[0] ?? null;
  }

  async runAsync(source: string, params?: SqlValue[]): Promise<object | null> {
    await this.getAllAsync(source, params);
    return this.getFirstAsync(
      'SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes',
    );
  }

  async withTransactionAsync(task: () => Promise<void>): Promise<void> {
    try {
      await this.execAsync('BEGIN');
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }
}

const databases = new Map<string, TestDatabase>();

/** Like a file, a database keeps its content when it is opened again in the same test file. */
export async function openDatabaseAsync(name: string): Promise<TestDatabase> {
  const wasm = readFileSync('node_modules/sql.js/dist/sql-wasm.wasm');
  const { Database } = await initSqlJs({ wasmBinary: new Uint8Array(wasm).buffer });
  const database = databases.get(name) ?? new TestDatabase(new Database());
  databases.set(name, database);
  return database;
}
