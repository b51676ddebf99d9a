import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/components/theme';
import { Button, Chip, IconButton, Row, Rule } from '@/components/ui';
import { removeTag, setStarred } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import type { HistoryRow } from '@/types/history';

import { deleteWithUndo, reportFailedChange } from './actions';

interface EntryToolsProps {
  row: HistoryRow;
  /** Tells a screen reader which entry these belong to. */
  expression: string;
  onAddTag: (row: HistoryRow) => void;
}

/** What edit mode adds under an entry. */
export function EntryTools({ row, expression, onAddTag }: EntryToolsProps): ReactElement {
  const { t } = useTranslation();
  const { id, starred, tags } = row;
  return (
    <>
      {tags.length > 0 && (
        <Row $wrap $gap="sm" style={styles.tags}>
          {tags.map(({ name, color }) => (
            <Chip
              key={name}
              icon="close-circle"
              iconColor={color}
              label={name}
              spokenLabel={t('history.tag.remove', { name })}
              onPress={() => void removeTag(id, name).catch(reportFailedChange)}
            />
          ))}
        </Row>
      )}
      <Rule />
      <Row $justify="space-between">
        <IconButton
          role="checkbox"
          aria-checked={starred}
          icon={starred ? 'star' : 'star-outline'}
          tone={starred ? 'accentInk' : 'text'}
          label={t('history.star', { expression })}
          testID="star"
          onPress={() => void setStarred(id, !starred).catch(reportFailedChange)}
        />
        <Button
          variant="quiet"
          icon="tag-plus-outline"
          label={t('history.tag.add')}
          spokenLabel={t('history.tag.addTo', { expression })}
          testID="add-tag"
          style={styles.shrink}
          onPress={() => onAddTag(row)}
        />
        <IconButton
          icon="delete-outline"
          tone="danger"
          label={t('history.deleteNamed', { expression })}
          testID="delete"
          onPress={() => void deleteWithUndo(id)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { paddingHorizontal: space.md, paddingBottom: space.md },
  shrink: { flexShrink: 1 },
});
