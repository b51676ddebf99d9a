import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { cancel, confirm, useCalculator } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';
import { useSettings } from '@/services/settings';

/** Asks before a calculation above the user's maximum digits. */
export function ConfirmLarge(): ReactElement {
  const { t } = useTranslation();
  const maximum = useSettings((settings) => settings.maxDigits);
  const digits = useCalculator(({ run }) => (run.state === 'confirming' ? run.estimatedDigits : 0));
  return (
    <ConfirmDialog
      visible={digits > 0}
      title={t('calculator.confirm.title')}
      message={t('calculator.confirm.message', { digits, maximum })}
      confirmLabel={t('calculator.confirm.action')}
      onConfirm={confirm}
      onCancel={cancel}
    />
  );
}
