import type { ReactElement } from 'react';

import { TimeTaken } from '@/components/engine';
import { ValueView } from '@/components/number';
import { Column, Row, Rule, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { useLocale } from '@/services/settings';
import type { JobOutput } from '@/types/jobs';
import { formatCount } from '@/utils/format';

/** The exact figures of a run. */
export function RunSheet({ run, ms }: { run: JobOutput<'collatz'>; ms: number }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Sheet>
      <Row $wrap $justify="space-between" accessible>
        <Text variant="label" tone="muted">
          {t('collatz.steps')}
        </Text>
        <Text variant="numberLarge" testID="collatz-steps">
          {formatCount(run.steps, locale)}
        </Text>
      </Row>
      <Rule />
      <Column $gap="xs">
        <Text variant="label" tone="muted">
          {t(run.reachedOne ? 'collatz.peakAt' : 'collatz.peakSoFarAt', { step: run.peakStep })}
        </Text>
        <ValueView value={run.peak} name={t('collatz.peak')} testID="collatz-peak" />
      </Column>
      <TimeTaken ms={ms} />
    </Sheet>
  );
}
