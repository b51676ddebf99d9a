import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import type { ScreenProps } from '@/components/ui/Screen';
import { useTranslation } from '@/services/i18n';

export function ScanPage(props: Omit<ScreenProps, 'title' | 'back'>): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('scan.title')} back="/" {...props} />;
}
