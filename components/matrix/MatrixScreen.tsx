import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { ConfirmLarge, JobState } from '@/components/engine';
import { ValueView } from '@/components/number';
import { Button, Chip, Notice, Reveal, Row, Screen, Segmented, Sheet, Text } from '@/components/ui';
import { useFailureText, useTranslation } from '@/services/i18n';
import type { Cells, MatrixName, MatrixOperation } from '@/types/matrix';
import { operandNames, tabulate } from '@/utils/matrix';

import { replaceMatrix } from './actions';
import { CELL_ERROR_ID } from './CellInput';
import { MatrixEditor } from './MatrixEditor';
import { ResultMatrix } from './ResultMatrix';
import { useMatrices } from './store';
import { useMatrixJob } from './useMatrixJob';

/** In the order shown, each with the rule for sizes that it can break. */
const SIZE_RULES = {
  add: 'same',
  subtract: 'same',
  multiply: 'inner',
  transpose: undefined,
  determinant: 'square',
  inverse: 'square',
  rank: undefined,
  rref: undefined,
} as const satisfies Record<MatrixOperation, string | undefined>;

const OPERATIONS = Object.keys(SIZE_RULES) as MatrixOperation[];

const choose = (operation: MatrixOperation): void => useMatrices.setState({ operation });

export function MatrixScreen(): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const operation = useMatrices((inputs) => inputs.operation);
  const { job, compute, confirm } = useMatrixJob();
  const scroll = useRef<ScrollView>(null);
  const { failure, output } = job;
  const faultyCell = failure?.field;
  const error = failure && failureText(failure);
  const sizeRule = failure?.code === 'dimensionMismatch' && SIZE_RULES[operation];
  const title = t(`matrix.result.${operation}`);

  function fill(name: MatrixName, cells: Cells): void {
    replaceMatrix(name, cells, t('matrix.filled', { name }));
    if (!operandNames(operation).includes(name)) choose('multiply');
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  function fillHilbert(): void {
    const { rows, columns } = useMatrices.getState().A;
    fill(
      'A',
      tabulate(rows, columns, (i, j) => (i + j === 0 ? '1' : `1/${i + j + 1}`)),
    );
  }

  function cellNotice([name, row, column]: string): ReactElement {
    const message = `${t('matrix.cell', { name, row, column })}: ${error}`;
    return (
      <View id={CELL_ERROR_ID}>
        <Notice key={job.presses} kind="error" message={message} testID="matrix-cell-error" />
      </View>
    );
  }

  return (
    <Screen
      title={t('tools.matrix.name')}
      back="/tools"
      scrollRef={scroll}
      // Here the reason stays in view above the keyboard, whichever of 128 cells is at fault.
      footer={faultyCell && cellNotice(faultyCell)}
    >
      <Segmented
        label={t('matrix.operation.label')}
        options={OPERATIONS.map((value) => ({
          value,
          label: t(`matrix.operation.${value}`),
          spokenLabel: value === 'rref' ? t('matrix.operation.rrefSpoken') : undefined,
          testID: `matrix-${value}`,
        }))}
        value={operation}
        onChange={choose}
      />
      {operandNames(operation).map((name) => (
        <MatrixEditor key={name} {...{ name, faultyCell, error }} onFinish={compute} />
      ))}
      <Button
        variant="primary"
        label={t('common.compute')}
        testID="matrix-compute"
        onPress={compute}
      />
      {job.state === 'idle' || faultyCell ? (
        <>
          <Text variant="small" tone="muted">
            {t('matrix.hint')}
          </Text>
          <Row>
            <Chip label={t('matrix.example')} testID="matrix-example" onPress={fillHilbert} />
          </Row>
        </>
      ) : (
        <Reveal key={`${job.presses} ${job.state}`} scrollRef={scroll}>
          {sizeRule && error ? (
            <Notice kind="error" message={error}>
              <Text variant="small">{t(`matrix.sizeRule.${sizeRule}`)}</Text>
            </Notice>
          ) : (
            <JobState job={job} />
          )}
          {output &&
            ('value' in output ? (
              <Sheet title={title}>
                <ValueView value={output.value} name={title} testID="matrix-value" />
              </Sheet>
            ) : (
              <ResultMatrix title={title} cells={output.cells} onUse={fill} />
            ))}
        </Reveal>
      )}
      <ConfirmLarge digits={job.estimatedDigits} onConfirm={confirm} onCancel={job.reset} />
    </Screen>
  );
}
