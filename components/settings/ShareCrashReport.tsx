import { useState, type ReactElement } from 'react';

import { Button, Notice } from '@/components/ui';
import { shareCrashReport, useLastCrash } from '@/services/crash';
import { useTranslation } from '@/services/i18n';

/** Nothing, unless a report is kept. It shows its own failure, since the crash screen has no toasts. */
export function ShareCrashReport(): ReactElement | null {
  const { t } = useTranslation();
  const { report } = useLastCrash();
  const [failed, setFailed] = useState(false);
  if (!report) return null;
  return (
    <>
      <Button
        icon="tray-arrow-up"
        label={t('settings.crash.share')}
        testID="share-crash"
        onPress={() => {
          setFailed(false);
          shareCrashReport(report).catch(() => setFailed(true));
        }}
      />
      {failed && <Notice kind="error" message={t('settings.crash.shareFailed')} />}
    </>
  );
}
