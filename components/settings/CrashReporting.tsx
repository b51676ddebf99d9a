import type { ReactElement } from 'react';

import { notify, Text, ToggleRow } from '@/components/ui';
import { setCrashReporting, useLastCrash } from '@/services/crash';
import { formatDateTime, useTranslation } from '@/services/i18n';
import { useLocale, useSettings } from '@/services/settings';

import { ShareCrashReport } from './ShareCrashReport';

export function CrashReporting(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const optedIn = useSettings((settings) => settings.crashReportingOptIn);
  const { report } = useLastCrash();
  const reportFailure = (): void => notify(t('settings.crash.notDeleted'), { kind: 'error' });
  return (
    <>
      <ToggleRow
        label={t('settings.crash.label')}
        hint={t('settings.crash.hint')}
        testID="crashReportingOptIn"
        value={optedIn}
        onChange={(on) => void setCrashReporting(on).catch(reportFailure)}
      />
      {optedIn && (
        <Text variant="small" testID="last-crash">
          {report
            ? t('settings.crash.last', { time: formatDateTime(report.createdAt, locale) })
            : t('settings.crash.none')}
        </Text>
      )}
      <ShareCrashReport />
    </>
  );
}
