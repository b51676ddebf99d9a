import type { ReactElement } from 'react';

import { useTranslation } from '@/services/i18n';

import { Chip } from './Chip';
import { Row } from './layout';

interface ExampleChipsProps {
  /** They must read the same in every language. */
  expressions: readonly string[];
  centred?: boolean;
  onChoose: (expression: string) => void;
}

/** Expressions to start from, in a screen that is still empty. */
export function ExampleChips({ expressions, centred, onChoose }: ExampleChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $wrap $gap="sm" $justify={centred ? 'center' : undefined}>
      {expressions.map((expression) => (
        <Chip
          key={expression}
          mono
          label={expression}
          spokenLabel={t('calculator.empty.example', { expression })}
          onPress={() => onChoose(expression)}
        />
      ))}
    </Row>
  );
}
