import { useState, type ReactElement } from 'react';

import { Working, type Equation } from '@/components/steps';
import { NumberTable, type Heading } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Digits, TableSource } from '@/types/rsa';

import { Derived } from './Derived';
import { RowPicker } from './RowPicker';

interface WorkedTableProps {
  label: string;
  source: TableSource;
  headings: readonly Heading[];
  /** The row worked out at first, from 0. */
  firstRow: number;
  /** `rows` end with the row numbered `number`. */
  explain: (number: number, rows: Digits[][]) => (string | Equation)[];
  testID: string;
}

/** A table from the engine, with any one of its rows worked out beneath it. */
export function WorkedTable({
  label,
  source,
  headings,
  firstRow,
  explain,
  testID,
}: WorkedTableProps): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(firstRow);
  return (
    <Derived type="rsaTable" input={source}>
      {(rows) => (
        <>
          <NumberTable
            {...{ label, rows, testID }}
            headings={[{ title: '#', spokenTitle: t('rsa.table.row') }, ...headings]}
            markedRow={index}
          />
          <RowPicker
            what="row"
            total={rows.length}
            index={index}
            onChange={setIndex}
            testID={`${testID}-row`}
          />
          <Derived key={index} type="rsaRows" input={{ ...source, index }}>
            {(near) => <Working lines={explain(index + 1, near)} />}
          </Derived>
        </>
      )}
    </Derived>
  );
}
