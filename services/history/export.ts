import Papa from 'papaparse';

import type { TextFile } from '@/services/device/text-file';

import { wholeEntries, type WholeEntry } from './queries';

export type ExportFormat = 'csv' | 'json';

const COLUMNS = ['id', 'createdAt', 'expression', 'result', 'tags', 'starred'];
/** Without it, Excel reads the file in a legacy encoding and garbles × and è. */
const BYTE_ORDER_MARK = '\uFEFF';
/** What a spreadsheet would run. A plain negative number is only a number. */
const FORMULA = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;
/** What it would turn into a date or a time, such as 1/3, 10-2 or 6:2. */
const DATE = /^\d{1,4}(?: ?[-/:] ?\d{1,4}){1,2}$/;
const KEPT_AS_TEXT = new RegExp(`${FORMULA.source}|${DATE.source}`);

const tagNames = ({ tags }: WholeEntry): string[] => tags.map(({ name }) => name);
/** Where ";" parts cells, as in an Italian spreadsheet, each tag can start a cell of its own. */
const tagsCell = (entry: WholeEntry): string =>
  tagNames(entry)
    .map((name) => (FORMULA.test(name) ? `'${name}` : name))
    .join(';');
const csvLines = (rows: unknown[][]): string =>
  `${Papa.unparse(rows, { escapeFormulae: KEPT_AS_TEXT })}\r\n`;

async function* csv(): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + csvLines([COLUMNS]);
  for await (const batch of wholeEntries()) {
    yield csvLines(
      batch.map((entry) => [
        entry.id,
        entry.createdAt,
        entry.expression,
        entry.resultDecimal,
        tagsCell(entry),
        entry.starred,
      ]),
    );
  }
}

const jsonEntry = (entry: WholeEntry): string =>
  JSON.stringify({
    id: entry.id,
    expression: entry.expression,
    resultDecimal: entry.resultDecimal,
    digitCount: entry.digitCount,
    truncated: entry.truncated,
    kind: entry.kind,
    tags: tagNames(entry),
    starred: entry.starred,
    createdAt: entry.createdAt,
    durationMs: entry.durationMs,
  });

async function* json(): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const batch of wholeEntries()) {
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
