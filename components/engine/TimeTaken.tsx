import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { useLocale } from '@/services/settings';
import { formatDuration } from '@/utils/format';

/** How long a finished job took. */
export function TimeTaken({ ms }: { ms: number }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Text variant="small" tone="muted" testID="time-taken">
      {t('common.timeTaken', { time: formatDuration(ms, locale) })}
    </Text>
  );
}
