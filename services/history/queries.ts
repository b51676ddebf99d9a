import type { HistoryRow, Tag } from '@/types/history';
import type { Locale } from '@/types/value';
import { ELLIPSIS, MARKS } from '@/utils/format';

import { readHistory } from './database';
import { ROW_COLUMNS, toRow, type StoredRow } from './entries';
import { tagKey } from './schema';

export interface HistoryFilter {
  starred?: boolean;
  tag?: string;
  text?: string;
  /** The language whose marks `text` uses. */
  locale?: Locale;
  /** Keeps the entries older than the one with this position. */
  before?: number;
}

/** The keypad's signs and the keyboard's find each other. */
const SAME_SIGNS = ['*×', '/÷', '-−'];

/** GLOB, unlike LIKE, can be told both cases of any letter, and gives % and _ no meaning. */
function containing(text: string): string {
  const classes = Array.from(text.normalize('NFC'), (character) => {
    const signs = SAME_SIGNS.find((group) => group.includes(character));
    if (signs) return `[${signs}]`;
    const cases = new Set([character, character.toLowerCase(), character.toUpperCase()]);
    const singles = [...cases].filter((form) => form.length === character.length);
    return singles.length > 1 || '?['.includes(character) ? `[${singles.join('')}]` : character;
  });
  return `*${classes.join('')}*`;
}

/** Numbers as they are stored: English marks and no grouping. */
function storedForm(text: string, locale: Locale): string {
  const bare = text.replace(new RegExp(`(\\d)[${MARKS[locale].group}](?=\\d{3})`, 'g'), '$1');
  return locale === 'en' ? bare : bare.replace(/,/g, '.').replace(/;/g, ',');
}

const MATCHES = `(expression_preview GLOB ? OR result_preview GLOB ?
  OR (expression_preview GLOB '*${ELLIPSIS}'
    AND (SELECT expression GLOB ? FROM entry_texts WHERE entry = seq))
  OR seq IN (SELECT entry FROM entry_tags WHERE tag IN (SELECT key FROM tags WHERE name GLOB ?)))`;

/** The newest rows that pass the filter. It reads no whole result. */
export async function listEntries(
  { starred, tag, text = '', locale = 'en', before }: HistoryFilter,
  limit: number,
): Promise<(HistoryRow & { position: number })[]> {
  const conditions = ['1'];
  const values: (string | number)[] = [];
  function where(condition: string, ...more: typeof values): void {
    conditions.push(condition);
    values.push(...more);
  }
  if (starred) where('starred = 1');
  if (before !== undefined) where('seq < ?', before);
  if (tag) where('seq IN (SELECT entry FROM entry_tags WHERE tag = ?)', tagKey(tag));
  const typed = text.trim();
  if (typed) {
    const patterns = [...new Set([typed, storedForm(typed, locale)])].map(containing);
    where(
      `(${patterns.map(() => MATCHES).join(' OR ')})`,
      ...patterns.flatMap((pattern) => Array<string>(4).fill(pattern)),
    );
  }
  const rows = await readHistory((database) =>
    database.getAllAsync<StoredRow & { position: number }>(
      `SELECT ${ROW_COLUMNS}, seq AS position FROM entries
       WHERE ${conditions.join(' AND ')} ORDER BY seq DESC LIMIT ?`,
      [...values, limit],
    ),
  );
  return rows.map((row) => ({ ...toRow(row), position: row.position }));
}

/** The tags that some entry has. */
export function listTags(): Promise<Tag[]> {
  return readHistory((database) =>
    database.getAllAsync<Tag>('SELECT name, color FROM tags ORDER BY key'),
  );
}
