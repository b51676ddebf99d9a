import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, notify } from '@/components/ui';
import { clearHistory } from '@/services/history';
import { useTranslation } from '@/services/i18n';

export function ClearHistory(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function clear(): void {
    setAsking(false);
    clearHistory().then(
      () => notify(t('settings.clear.done'), { kind: 'success' }),
      () => notify(t('settings.clear.failed'), { kind: 'error' }),
    );
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('settings.clear.action')}
        testID="clear-history"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('settings.clear.title')}
        message={t('settings.clear.message')}
        confirmLabel={t('settings.clear.confirm')}
        onConfirm={clear}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
