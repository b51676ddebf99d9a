import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { EmptyState } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { isFiltering, type HistoryList } from './useHistoryList';

/** Why the list is empty, and what to do next. */
export function NoRows({ list }: { list: HistoryList }): ReactElement | null {
  const { t } = useTranslation();
  if (list.state === 'failed') {
    // In a browser, SQLite's worker tries for the file only once.
    const browser = Platform.OS === 'web';
    return (
      <EmptyState
        icon="database-alert-outline"
        testID="history-unavailable"
        title={t('history.unavailable.title')}
        message={t(browser ? 'history.unavailable.browser' : 'history.unavailable.phone')}
        action={
          browser
            ? { label: t('history.unavailable.reload'), onPress: () => void reloadAppAsync() }
            : { label: t('common.retry'), onPress: list.retry }
        }
      />
    );
  }
  if (list.state !== 'ready') return null;
  return isFiltering(list.source) ? (
    <EmptyState
      icon="magnify"
      testID="history-no-match"
      title={t('history.noMatch.title')}
      action={{ label: t('history.noMatch.action'), onPress: () => list.setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="history"
      testID="history-empty"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
      action={{ label: t('history.empty.action'), onPress: () => router.navigate('/') }}
    />
  );
}
