import Papa from 'papaparse';

import type { TextFile } from '@/services/device/text-file';
import type { HistoryRow } from '@/types/history';
import { ELLIPSIS } from '@/utils/format';

import { loadEntry } from './entries';
import { listEntries } from './queries';

export type ExportFormat = 'csv' | 'json';
type Whole = HistoryRow & { expression: string; resultDecimal: string };

const PAGE_ROWS = 250;
const COLUMNS = ['id', 'createdAt', 'expression', 'result', 'tags', 'starred'];
/** What a spreadsheet would run. A plain negative number is only a number. */
const FORMULA = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;

/** Every entry, newest first, in batches that are never empty and hold one long text at most. */
async function* batches(): AsyncGenerator<Whole[]> {
  let rows = await listEntries({}, PAGE_ROWS);
  while (rows.length > 0) {
    let batch: Whole[] = [];
    for (const row of rows) {
      const { expressionPreview: expression, resultPreview: resultDecimal } = row;
      if (expression.endsWith(ELLIPSIS) || resultDecimal.endsWith(ELLIPSIS)) {
        const entry = await loadEntry(row.id);
        if (!entry) continue;
        yield [...batch, entry];
        batch = [];
      } else batch.push({ ...row, expression, resultDecimal });
    }
    if (batch.length > 0) yield batch;
    rows = await listEntries({ before: rows[rows.length - 1].position }, PAGE_ROWS);
  }
}

const tagNames = ({ tags }: Whole): string[] => tags.map(({ name }) => name);
const csvLines = (rows: unknown[][]): string =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

async function* csv(): AsyncGenerator<string> {
  yield csvLines([COLUMNS]);
  for await (const batch of batches()) {
    yield csvLines(
      batch.map((entry) => [
        entry.id,
        entry.createdAt,
        entry.expression,
        entry.resultDecimal,
        tagNames(entry).join(';'),
        entry.starred,
      ]),
    );
  }
}

function jsonEntry(entry: Whole): string {
  const {
    id,
    expression,
    resultDecimal,
    digitCount,
    truncated,
    kind,
    starred,
    createdAt,
    durationMs,
  } = entry;
  return JSON.stringify({
    id,
    expression,
    resultDecimal,
    digitCount,
    truncated,
    kind,
    tags: tagNames(entry),
    starred,
    createdAt,
    durationMs,
  });
}

async function* json(): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const batch of batches()) {
    yield separator + batch.map(jsonEntry).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

/** The whole history as a file, read from the database as its chunks are asked for. */
export function exportHistory(format: ExportFormat): TextFile {
  return format === 'csv'
    ? { name: 'history.csv', mimeType: 'text/csv', chunks: csv() }
    : { name: 'history.json', mimeType: 'application/json', chunks: json() };
}
