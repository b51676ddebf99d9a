import { useMemo, useState, type ReactElement } from 'react';

import { space, useTheme } from '@/components/theme';
import { useTranslation } from '@/services/i18n';

import { Column } from './layout';
import { Table, type TableColumn } from './Table';
import { Text } from './Text';

export type Heading = Omit<TableColumn, 'characters'>;

interface NumberTableProps {
  label: string;
  /** The first is that of the row numbers. */
  headings: readonly Heading[];
  rows: readonly (readonly string[])[];
  markedRow?: number;
  testID?: string;
}

/** In cells' characters. Titles are condensed, but a few wide letters can be as broad as digits. */
const titleWidth = ({ length }: string): number => Math.max(Math.min(length, 6), (length * 2) / 3);

/** A table whose rows are numbered from 1 and whose columns fit their cells. */
export function NumberTable({ headings, rows, ...table }: NumberTableProps): ReactElement {
  const { t } = useTranslation();
  const { advance } = useTheme();
  const [room, setRoom] = useState(Infinity);
  const widths = useMemo(
    () => [
      String(rows.length).length,
      ...rows[0].map((_, at) => rows.reduce((most, row) => Math.max(most, row[at].length), 0)),
    ],
    [rows],
  );
  const columns = headings.map((heading, at) => ({
    ...heading,
    characters: Math.max(widths[at], titleWidth(heading.title)),
  }));
  const needed = columns.reduce(
    (sum, { characters }) => sum + characters * advance('numberSmall') + 2 * space.sm,
    0,
  );
  return (
    <Column $gap="xs" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {needed > room && (
        <Text variant="small" tone="muted" align="right" aria-hidden>
          {t('common.sideways')}
        </Text>
      )}
      <Table
        {...table}
        columns={columns}
        rowCount={rows.length}
        row={(index) => [String(index + 1), ...rows[index]]}
      />
    </Column>
  );
}
