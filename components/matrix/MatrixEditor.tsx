import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { space } from '@/components/theme';
import { Button, Column, Row, Select } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { MatrixName } from '@/types/matrix';
import { cellId, MAX_SIZE, tabulate } from '@/utils/matrix';

import { replaceMatrix } from './actions';
import { CellInput } from './CellInput';
import { MatrixSheet, SHORT_ENTRY } from './MatrixSheet';
import { updateGrid, useMatrices, type Grid } from './store';

interface MatrixEditorProps {
  name: MatrixName;
  /** A bad cell's id, and its reason. */
  faultyCell?: string;
  error?: string;
  onFinish: () => void;
}

/** A column widens with its longest text up to this length; longer text scrolls in its cell. */
const WIDEST = 16;

const SIZES = Array.from({ length: MAX_SIZE }, (_, at) => ({ value: at + 1, label: `${at + 1}` }));

function columnLengths({ rows, columns, texts }: Grid): number[] {
  return tabulate(columns, rows, (j, i) => texts[i][j].length).map((lengths) =>
    Math.min(Math.max(SHORT_ENTRY, ...lengths), WIDEST),
  );
}

export const MatrixEditor = memo(function MatrixEditor({
  name,
  faultyCell,
  error,
  onFinish,
}: MatrixEditorProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMatrices((inputs) => inputs[name].rows);
  const characters = useMatrices(useShallow((inputs) => columnLengths(inputs[name])));
  const counts = { rows, columns: characters.length };

  function clear(): void {
    const blank = tabulate(rows, counts.columns, () => '');
    replaceMatrix(name, blank, t('matrix.cleared', { name }));
  }

  return (
    <MatrixSheet
      title={t('matrix.named', { name })}
      testID={`matrix-${name}`}
      aside={
        <Button
          variant="quiet"
          label={t('matrix.clear')}
          spokenLabel={t('matrix.clearNamed', { name })}
          testID={`matrix-${name}-clear`}
          onPress={clear}
          style={{ marginVertical: -space.xs, marginRight: -space.sm }}
        />
      }
      above={
        <Row $gap="md" style={{ alignItems: 'flex-end' }}>
          {(['rows', 'columns'] as const).map((side) => (
            <Column key={side} $grow>
              <Select
                label={t(`matrix.${side}`, { name })}
                options={SIZES}
                value={counts[side]}
                testID={`matrix-${name}-${side}`}
                onChange={(count) => updateGrid(name, { [side]: count })}
              />
            </Column>
          ))}
        </Row>
      }
      rows={rows}
      characters={characters}
      cell={(row, column, variant) => (
        <CellInput
          {...{ name, row, column, variant, onFinish }}
          error={cellId(name, row, column) === faultyCell ? error : undefined}
        />
      )}
    />
  );
});
