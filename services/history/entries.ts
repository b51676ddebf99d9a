import { randomUUID } from 'expo-crypto';

import { chainOf } from '@/services/engine/recipes';
import type { HistoryEntry, HistoryRow } from '@/types/history';
import type { AngleUnit, Recipe } from '@/types/value';

import { readHistory, writeHistory } from './database';
import { preview } from './schema';

export type NewEntry = Omit<
  HistoryEntry,
  'id' | 'starred' | 'tags' | 'expressionPreview' | 'resultPreview' | 'angle'
>;

/** A row as ROW_COLUMNS selects it. */
export type StoredRow = Omit<HistoryRow, 'starred' | 'truncated' | 'tags' | 'angle' | 'decimal'> & {
  starred: number;
  truncated: number;
  tags: string;
  angle: AngleUnit | null;
  decimal: string | null;
  wholeDigits: number;
  rounded: number;
};

type Step = Omit<Recipe, 'ans'>;

/** Selects a StoredRow from `entries`. */
export const ROW_COLUMNS = `
  id, kind, created_at AS createdAt, duration_ms AS durationMs, starred,
  expression_preview AS expressionPreview, result_preview AS resultPreview,
  form, digit_count AS digitCount, truncated, angle,
  decimal_preview AS decimal, whole_digits AS wholeDigits, rounded,
  (SELECT json_group_array(json_object('name', name, 'color', color))
   FROM entry_tags JOIN tags ON key = tag WHERE entry_tags.entry = seq) AS tags`;

/** CROSS makes SQLite test the small row before it looks up the texts. */
export const WITH_TEXTS = 'entries CROSS JOIN entry_texts ON entry_texts.entry = seq';

export function toRow(stored: StoredRow): HistoryRow {
  const { starred, truncated, tags, angle, decimal, wholeDigits, rounded, ...rest } = stored;
  return {
    ...rest,
    starred: starred === 1,
    truncated: truncated === 1,
    tags: JSON.parse(tags),
    angle: angle ?? undefined,
    decimal: decimal ? { preview: decimal, wholeDigits, rounded: rounded === 1 } : undefined,
  };
}

/** Oldest first. A flat list keeps a long run of `ans` within JSON's nesting limits. */
function toSteps(recipe: Recipe | undefined): Step[] {
  const chain = recipe ? chainOf(recipe).reverse() : [];
  return chain.map(({ expression, angle }) => ({ expression, angle }));
}

function fromSteps(steps: Step[]): Recipe {
  return steps.reduce((ans, step): Recipe => ({ ...step, ans }));
}

export function insertEntry(entry: NewEntry): Promise<void> {
  return writeHistory(async (database) => {
    const { lastInsertRowId } = await database.runAsync(
      `INSERT INTO entries (id, kind, created_at, duration_ms, expression_preview, result_preview,
         form, digit_count, truncated, angle, decimal_preview, whole_digits, rounded)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        randomUUID(),
        entry.kind,
        entry.createdAt,
        Math.round(entry.durationMs),
        preview(entry.expression),
        preview(entry.resultDecimal),
        entry.form,
        entry.digitCount,
        Number(entry.truncated),
        entry.recipe?.angle ?? null,
        entry.decimal?.preview ?? null,
        entry.decimal?.wholeDigits ?? 0,
        Number(entry.decimal?.rounded ?? false),
      ],
    );
    await database.runAsync(
      'INSERT INTO entry_texts (entry, expression, ans, result) VALUES (?, ?, ?, ?)',
      [
        lastInsertRowId,
        entry.expression,
        JSON.stringify(toSteps(entry.recipe?.ans)),
        entry.resultDecimal,
      ],
    );
  });
}

/** One entry with its full texts, which can be millions of characters long. */
export async function loadEntry(id: string): Promise<HistoryEntry | undefined> {
  const stored = await readHistory((database) =>
    database.getFirstAsync<StoredRow & Record<'expression' | 'ans' | 'result', string>>(
      `SELECT ${ROW_COLUMNS}, expression, ans, result
       FROM ${WITH_TEXTS} WHERE id = ?`,
      [id],
    ),
  );
  if (!stored) return undefined;
  const { expression, ans, result, ...columns } = stored;
  const row = toRow(columns);
  const recipe = row.angle && fromSteps([...JSON.parse(ans), { expression, angle: row.angle }]);
  return { ...row, expression, resultDecimal: result, recipe };
}
