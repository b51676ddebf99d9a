import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { useSettings } from '@/services/settings';

interface ConfirmLargeProps {
  /** The estimate. The dialog is open while there is one. */
  digits?: number;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a calculation above the user's maximum digits. */
export function ConfirmLarge({ digits, ...answers }: ConfirmLargeProps): ReactElement {
  const { t } = useTranslation();
  const maximum = useSettings((settings) => settings.maxDigits);
  return (
    <ConfirmDialog
      visible={digits !== undefined}
      title={t('calculator.confirm.title')}
      message={t('calculator.confirm.message', { digits: digits ?? 0, maximum })}
      confirmLabel={t('calculator.confirm.action')}
      {...answers}
    />
  );
}
