import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { ShareCrashReport } from '@/components/settings/ShareCrashReport';
import { ThemeProvider } from '@/components/theme';
import { EmptyState, Page } from '@/components/ui';
import { recordCrash } from '@/services/crash';
import { useTranslation } from '@/services/i18n';

/** Takes the root layout's place when rendering throws, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void recordCrash(error, 'render'), [error]);
  return (
    <ThemeProvider>
      <Page title={t('common.appName')} role="main">
        <EmptyState
          icon="alert-outline"
          title={t('common.crashed.title')}
          message={t('common.crashed.message')}
          action={{ label: t('common.retry'), onPress: () => void retry() }}
        >
          <ShareCrashReport />
        </EmptyState>
      </Page>
    </ThemeProvider>
  );
}
