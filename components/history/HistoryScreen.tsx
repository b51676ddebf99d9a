import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useNumberStyle } from '@/components/number/useNumberStyle';
import { space } from '@/components/theme';
import { Column, IconButton, notify, Screen, Text } from '@/components/ui';
import { openRecipe } from '@/services/calculator';
import { loadEntry } from '@/services/history';
import { i18n, useTranslation } from '@/services/i18n';
import type { HistoryEntry, HistoryRow } from '@/types/history';

import { EntryRow } from './EntryRow';
import { ExportDialog } from './ExportDialog';
import { Filters } from './Filters';
import { NoRows } from './NoRows';
import { StoredText } from './StoredText';
import { TagDialog } from './TagDialog';
import { isFiltering, useHistoryList } from './useHistoryList';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const numberStyle = useNumberStyle();
  const list = useHistoryList();
  const { rows, inside, tags } = list;
  const shown = useMemo(() => rows.concat(inside), [rows, inside]);
  const [editing, setEditing] = useState(false);
  const [exporting, setExporting] = useState(false);
  const [tagging, setTagging] = useState<HistoryRow>();
  const [viewed, setViewed] = useState<HistoryEntry>();
  const hasEntries = rows.length > 0 || isFiltering(list.source);

  const open = useCallback((id: string) => {
    loadEntry(id).then(
      (entry) => {
        if (!entry?.recipe) return setViewed(entry);
        openRecipe(entry.recipe);
        router.navigate('/');
      },
      () => notify(i18n.t('history.notOpened'), { kind: 'error' }),
    );
  }, []);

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
              icon="tray-arrow-up"
              label={t('history.export.title')}
              testID="history-export"
              onPress={() => setExporting(true)}
            />
          </>
        )
      }
    >
      <FlatList
        testID="history-list"
        data={shown}
        renderItem={({ item }) => (
          <Column $gap="sm">
            {item === inside[0] && (
              <Text variant="label" tone="muted" level={2}>
                {t('history.inside')}
              </Text>
            )}
            <EntryRow
              row={item}
              numberStyle={numberStyle}
              editing={editing}
              onOpen={open}
              onAddTag={setTagging}
            />
          </Column>
        )}
        ListHeaderComponent={
          hasEntries ? <Filters filter={list.filter} tags={tags} onChange={list.setFilter} /> : null
        }
        ListEmptyComponent={<NoRows list={list} />}
        ListFooterComponent={
          list.state === 'searching' ? (
            <Text variant="small" tone="muted" align="center" testID="history-searching">
              {t('history.searching')}
            </Text>
          ) : null
        }
        onEndReached={list.loadMore}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        // A new filter mounts the whole window at once, so the window is kept small.
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {exporting && <ExportDialog onClose={() => setExporting(false)} />}
      {tagging && <TagDialog row={tagging} tags={tags} onClose={() => setTagging(undefined)} />}
      {viewed && <StoredText entry={viewed} onClose={() => setViewed(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg, gap: space.sm },
});
