import { useMemo, type ReactElement } from 'react';

import { Table, type TableColumn } from '@/components/ui';

export type Heading = Omit<TableColumn, 'characters'>;

interface NumberTableProps {
  label: string;
  /** The first is that of the row numbers. */
  headings: readonly Heading[];
  rows: readonly (readonly string[])[];
  markedRow?: number;
  testID?: string;
}

/** A table whose rows are numbered from 1 and whose columns fit their cells. */
export function NumberTable({ headings, rows, ...table }: NumberTableProps): ReactElement {
  const widths = useMemo(
    () => [
      String(rows.length).length,
      ...rows[0].map((_, at) => rows.reduce((most, row) => Math.max(most, row[at].length), 0)),
    ],
    [rows],
  );
  return (
    <Table
      {...table}
      columns={headings.map((heading, at) => ({
        ...heading,
        characters: Math.max(widths[at], heading.title.length),
      }))}
      rowCount={rows.length}
      row={(index) => [String(index + 1), ...rows[index]]}
    />
  );
}
