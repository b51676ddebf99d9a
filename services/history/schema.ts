import { ELLIPSIS } from '@/utils/format';

/**
 * Set before the first table. Deleting a million digits gives the space back, and large pages make
 * reading them a few dozen calls to the system, each of which is slow in a browser.
 */
export const FILE_LAYOUT = 'PRAGMA page_size = 32768; PRAGMA auto_vacuum = FULL';

/**
 * Migration n takes a database from `user_version` n to n + 1. A released migration never
 * changes; docs/storage.md describes the result.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE entries (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    created_at TEXT NOT NULL,
    duration_ms INTEGER NOT NULL,
    starred INTEGER NOT NULL DEFAULT 0,
    expression_preview TEXT NOT NULL,
    result_preview TEXT NOT NULL,
    form TEXT NOT NULL,
    digit_count INTEGER NOT NULL,
    truncated INTEGER NOT NULL,
    angle TEXT
  );
  CREATE INDEX entries_starred ON entries (seq) WHERE starred = 1;

  CREATE TABLE entry_texts (
    entry INTEGER PRIMARY KEY REFERENCES entries ON DELETE CASCADE,
    expression TEXT NOT NULL,
    ans TEXT NOT NULL,
    result TEXT NOT NULL
  );

  CREATE TABLE tags (
    key TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 24 AND instr(name, ';') = 0),
    color TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE entry_tags (
    entry INTEGER NOT NULL REFERENCES entries ON DELETE CASCADE,
    tag TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (entry, tag)
  ) WITHOUT ROWID;
  CREATE INDEX entry_tags_by_tag ON entry_tags (tag, entry);
  `,
  `
  ALTER TABLE entries ADD COLUMN decimal_preview TEXT;
  ALTER TABLE entries ADD COLUMN whole_digits INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE entries ADD COLUMN rounded INTEGER NOT NULL DEFAULT 0;

  UPDATE entries SET
    decimal_preview = result_preview,
    whole_digits = iif(instr(result, '.'), instr(ltrim(result, '-'), '.') - 1, digit_count),
    rounded = 1
  FROM entry_texts WHERE entry = seq AND form = 'approximation';
  `,
];

/** A tag's identity. SQLite's NOCASE folds only ASCII, and would keep È apart from è. */
export function tagKey(name: string): string {
  return name.toUpperCase().toLowerCase().normalize('NFC');
}

const PREVIEW_LENGTH = 200;

/** The start of a text: by default, what `entries` keeps of it. */
export function preview(text: string, length = PREVIEW_LENGTH): string {
  return text.length > length ? text.slice(0, length) + ELLIPSIS : text;
}
