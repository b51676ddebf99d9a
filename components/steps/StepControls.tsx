import type { ReactElement } from 'react';

import { Button, Row, Segmented } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';

import type { Step } from './Steps';

interface Stepping {
  /** The step in view; undefined when all are. */
  current: number | undefined;
  onChange: (current: number | undefined) => void;
}

export function StepViewChoice({ current, onChange }: Stepping): ReactElement {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('steps.view')}
      options={[
        { value: 'all', label: t('steps.all'), testID: 'steps-all' },
        { value: 'one', label: t('steps.oneByOne'), testID: 'steps-one' },
      ]}
      value={current === undefined ? 'all' : 'one'}
      onChange={(view) => onChange(view === 'all' ? undefined : (current ?? 0))}
    />
  );
}

/** Back and Next, for a screen's footer, where they stay under the thumb. */
export function StepButtons({
  steps,
  current,
  onChange,
}: Stepping & { steps: readonly Step[]; current: number }): ReactElement {
  const { t } = useTranslation();

  function goTo(index: number): void {
    onChange(index);
    announce(
      `${t('steps.position', { number: index + 1, total: steps.length })}. ${steps[index].title}`,
    );
  }

  return (
    <Row $gap="sm">
      <Button
        label={t('steps.back')}
        spokenLabel={t('steps.previous')}
        testID="steps-back"
        disabled={current === 0}
        onPress={() => goTo(current - 1)}
        style={{ flexGrow: 1 }}
      />
      <Button
        label={t('steps.next')}
        variant="primary"
        testID="steps-next"
        disabled={current === steps.length - 1}
        onPress={() => goTo(current + 1)}
        style={{ flexGrow: 1 }}
      />
    </Row>
  );
}
