import { useCallback, useEffect, useRef } from 'react';

import { typed, useCompute } from '@/components/engine';
import { useSpokenValue } from '@/components/number';
import { announce } from '@/services/device/announce';
import { saveText } from '@/services/history';
import { i18n } from '@/services/i18n';
import { useLocale, useSettings } from '@/services/settings';
import { bracketed, operandNames } from '@/utils/matrix';

import { focusCell } from './focus';
import { followLocale, useMatrices, visibleCells } from './store';

/** The job for what is typed, dropped as soon as that changes. `compute` is stable. */
export function useMatrixJob(): {
  job: ReturnType<typeof useCompute<'matrix'>>;
  compute: () => void;
  /** Computes whatever the size. */
  confirm: () => void;
} {
  const job = useCompute('matrix');
  const { start, reset, failure } = job;
  const describe = useSpokenValue();
  const locale = useLocale();
  const isIdle = job.state === 'idle';
  const lastSaved = useRef<string>(undefined);

  useEffect(() => followLocale(locale), [locale]);
  useEffect(() => (isIdle ? undefined : useMatrices.subscribe(reset)), [isIdle, reset]);
  useEffect(() => {
    if (failure?.field) focusCell(failure.field);
  }, [failure]);

  const run = useCallback(
    async (maxDigits?: number) => {
      const inputs = useMatrices.getState();
      const { operation } = inputs;
      const outcome = await start({
        ...typed(''),
        operation,
        operands: operandNames(operation).map((name) => visibleCells(inputs[name])),
        places: useSettings.getState().decimalPlaces,
        maxDigits,
      });
      if (outcome.state !== 'done') return;
      const { output, ms } = outcome;
      const name = i18n.t(`matrix.result.${operation}`);
      announce(
        'value' in output
          ? describe(output.value.summary, name)
          : i18n.t('matrix.ready', {
              name,
              rows: output.cells.length,
              columns: output.cells[0].length,
            }),
      );
      const { expression } = output;
      if (expression === lastSaved.current) return;
      lastSaved.current = expression;
      const result = 'value' in output ? output.text : bracketed(output.cells);
      await saveText({ kind: 'matrix', durationMs: ms, expression, result });
    },
    [describe, start],
  );

  const compute = useCallback(() => run(useSettings.getState().maxDigits), [run]);

  return { job, compute, confirm: () => run() };
}
