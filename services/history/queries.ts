import type { HistoryRow, Tag } from '@/types/history';
import type { Locale } from '@/types/value';

import { readHistory } from './database';
import { ROW_COLUMNS, toRow, WITH_TEXTS, type StoredRow } from './entries';
import { tagKey } from './schema';
import { searchFor, type Condition, type Search } from './search';

export interface HistoryFilter {
  starred?: boolean;
  tag?: string;
  text?: string;
  /** The language whose marks `text` uses. */
  locale?: Locale;
}

/** Saving and listing never wait for more than one batch of whole texts. */
const BATCH_BYTES = 1_000_000;
/** What an entry counts for besides its texts, so that a batch has 250 entries at most. */
const ENTRY_BYTES = BATCH_BYTES / 250;

function select<Row>(source: string, conditions: Condition[], limit = -1): Promise<Row[]> {
  const where = ['1', ...conditions.map(({ sql }) => `(${sql})`)].join(' AND ');
  return readHistory((database) =>
    database.getAllAsync<Row>(`SELECT ${source} WHERE ${where} ORDER BY seq DESC LIMIT ?`, [
      ...conditions.flatMap(({ values }) => values),
      limit,
    ]),
  );
}

function markedAs({ starred, tag }: HistoryFilter): Condition[] {
  const tagged = 'seq IN (SELECT entry FROM entry_tags WHERE tag = ?)';
  return [
    ...(starred ? [{ sql: 'starred = 1', values: [] }] : []),
    ...(tag ? [{ sql: tagged, values: [tagKey(tag)] }] : []),
  ];
}

const searchOf = ({ text = '', locale = 'en' }: HistoryFilter): Search | undefined =>
  searchFor(text, locale);

/** Parts the entries that pass into batches, newest first. It reads the texts' sizes only. */
async function batchesOf(conditions: Condition[]): Promise<Condition[]> {
  const entries = await select<{ seq: number; bytes: number }>(
    `seq, octet_length(expression) + octet_length(result) AS bytes FROM ${WITH_TEXTS}`,
    conditions,
  );
  const batches: number[][] = [];
  let room = 0;
  for (const { seq, bytes } of entries) {
    room -= bytes + ENTRY_BYTES;
    if (room < 0) {
      batches.push([]);
      room = BATCH_BYTES - bytes - ENTRY_BYTES;
    }
    batches[batches.length - 1].push(seq);
  }
  return batches.map((values) => ({ sql: `seq IN (${values.map(() => '?').join()})`, values }));
}

/** The newest rows that pass the filter. It searches previews and tags, and reads no whole text. */
export async function listEntries(filter: HistoryFilter, limit: number): Promise<HistoryRow[]> {
  const conditions = markedAs(filter).concat(searchOf(filter)?.atHand ?? []);
  return (await select<StoredRow>(`${ROW_COLUMNS} FROM entries`, conditions, limit)).map(toRow);
}

/**
 * The rows that `listEntries` misses, because their match lies past the previews. `onLong` is called
 * first if there is much to read. Once `signal` is aborted it stops, with the rows found so far.
 */
export async function findInside(
  filter: HistoryFilter,
  { signal, onLong }: { signal?: AbortSignal; onLong?: () => void } = {},
): Promise<HistoryRow[]> {
  const search = searchOf(filter);
  if (!search) return [];
  const missed = { ...search.atHand, sql: `NOT (${search.atHand.sql})` };
  const batches = await batchesOf([...markedAs(filter), search.goesOn, missed]);
  if (batches.length > 1) onLong?.();
  const found: StoredRow[][] = [];
  for (const batch of batches) {
    if (signal?.aborted) break;
    found.push(await select(`${ROW_COLUMNS} FROM ${WITH_TEXTS}`, [batch, search.inside]));
  }
  return found.flat().map(toRow);
}

export type WholeEntry = HistoryRow & { expression: string; resultDecimal: string };

/** Every entry with its whole texts, newest first, in batches that are never empty. */
export async function* wholeEntries(): AsyncGenerator<WholeEntry[]> {
  for (const batch of await batchesOf([])) {
    const rows = await select<StoredRow & { expression: string; result: string }>(
      `${ROW_COLUMNS}, expression, result FROM ${WITH_TEXTS}`,
      [batch],
    );
    if (rows.length === 0) continue;
    yield rows.map(({ expression, result, ...row }) => ({
      ...toRow(row),
      expression,
      resultDecimal: result,
    }));
  }
}

/** The tags that some entry has. */
export function listTags(): Promise<Tag[]> {
  return readHistory((database) =>
    database.getAllAsync<Tag>('SELECT name, color FROM tags ORDER BY key'),
  );
}
