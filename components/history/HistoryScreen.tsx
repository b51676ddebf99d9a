import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '@/components/theme';
import { Button, Dialog, EmptyState, IconButton, notify, Screen, Text } from '@/components/ui';
import { openRecipe } from '@/services/calculator';
import { loadEntry } from '@/services/history';
import { i18n, useTranslation } from '@/services/i18n';
import type { HistoryEntry } from '@/types/history';

import { EntryRow } from './EntryRow';
import { ExportDialog } from './ExportDialog';
import { Filters } from './Filters';
import { TagDialog } from './TagDialog';
import { useHistoryList } from './useHistoryList';

const showCalculator = (): void => router.navigate('/');

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { rows, tags, failed, filter, setFilter, loadMore, retry } = useHistoryList();
  const [editing, setEditing] = useState(false);
  const [exporting, setExporting] = useState(false);
  const [tagging, setTagging] = useState<string>();
  const [viewed, setViewed] = useState<HistoryEntry>();
  const filtered = Boolean(filter.starred || filter.tag || filter.text);
  const hasEntries = filtered || Boolean(rows?.length);
  const closeViewed = (): void => setViewed(undefined);

  const open = useCallback((id: string) => {
    loadEntry(id).then(
      (entry) => {
        if (!entry?.recipe) return setViewed(entry);
        openRecipe(entry.recipe);
        showCalculator();
      },
      () => notify(i18n.t('history.unavailable'), { kind: 'error' }),
    );
  }, []);

  function emptyState(): ReactElement | null {
    if (failed) {
      return (
        <EmptyState
          icon="database-alert-outline"
          title={t('common.crashed.title')}
          message={t('history.unavailable')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      );
    }
    if (!rows) return null;
    return filtered ? (
      <EmptyState
        icon="magnify"
        title={t('history.noMatch.title')}
        action={{ label: t('history.noMatch.action'), onPress: () => setFilter({}) }}
      />
    ) : (
      <EmptyState
        icon="history"
        testID="history-empty"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{ label: t('history.empty.action'), onPress: showCalculator }}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.history')}
      testID="history"
      actions={
        hasEntries && (
          <>
            <IconButton
              icon={editing ? 'check' : 'pencil-outline'}
              accented={editing}
              label={t(editing ? 'history.done' : 'history.edit')}
              testID="history-edit"
              onPress={() => setEditing(!editing)}
            />
            <IconButton
              icon="export-variant"
              label={t('history.export.title')}
              testID="history-export"
              onPress={() => setExporting(true)}
            />
          </>
        )
      }
    >
      <FlatList
        data={rows}
        extraData={editing}
        renderItem={({ item }) => (
          <EntryRow row={item} editing={editing} onOpen={open} onAddTag={setTagging} />
        )}
        ListHeaderComponent={<Filters filter={filter} tags={tags} onChange={setFilter} />}
        ListEmptyComponent={emptyState()}
        onEndReached={loadMore}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {exporting && <ExportDialog onClose={() => setExporting(false)} />}
      {tagging && <TagDialog entryId={tagging} tags={tags} onClose={() => setTagging(undefined)} />}
      {viewed && (
        <Dialog
          visible
          title={t('number.spoken.result')}
          onClose={closeViewed}
          actions={<Button label={t('common.close')} onPress={closeViewed} />}
        >
          <Text selectable variant="numberSmall" tone="muted">
            {viewed.expression}
          </Text>
          <Text selectable variant="number">
            {viewed.resultDecimal}
          </Text>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg, gap: space.sm },
});
