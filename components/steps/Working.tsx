import type { ReactElement } from 'react';

import { Column, Disclosure, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { MINUS } from '@/utils/format';

import { longValues, type Equation } from './formula';
import { FormulaView } from './FormulaView';

/** Sentences and the equations that they lead to. Numbers cut short can be opened in full. */
export function Working({ lines }: { lines: readonly (string | Equation)[] }): ReactElement {
  const { t } = useTranslation();
  const long = longValues(lines.filter((line) => typeof line !== 'string'));
  return (
    <Column $gap="md">
      {lines.map((line, i) =>
        typeof line === 'string' ? (
          <Text key={i} variant="small">
            {line}
          </Text>
        ) : (
          <FormulaView key={i} {...line} />
        ),
      )}
      {long.length > 0 && (
        <Disclosure title={t('steps.allDigits')}>
          {long.map(([symbol, digits]) => (
            <Column key={symbol}>
              <Text variant="numberSmall" tone="muted">{`${symbol} =`}</Text>
              <Text variant="numberSmall" selectable>
                {digits.replace('-', MINUS)}
              </Text>
            </Column>
          ))}
        </Disclosure>
      )}
    </Column>
  );
}
