import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useNumberStyle } from '@/components/number/useNumberStyle';
import { space, useTheme } from '@/components/theme';
import {
  Badge,
  Button,
  Chip,
  Frame,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { removeTag, setStarred } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import type { HistoryRow } from '@/types/history';

import { deleteWithUndo, reportFailedChange } from './actions';
import { expressionText, isResultCut, resultText } from './row-text';

interface EntryRowProps {
  row: HistoryRow;
  editing: boolean;
  onOpen: (id: string) => void;
  onAddTag: (id: string) => void;
}

/** How far a row is dragged before letting go deletes it. */
const DELETE_DRAG = 96;

export const EntryRow = memo(function EntryRow({
  row,
  editing,
  onOpen,
  onAddTag,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = useNumberStyle();
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a drag with a click, which must not open the entry.
  const dragged = useRef(false);
  const { id, starred, tags, truncated } = row;
  const expression = expressionText(row, style);
  const result = resultText(row, style);
  const time = new Date(row.createdAt).toLocaleString(style.locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const counted = row.form !== 'text' && isResultCut(row);
  const details = counted ? `${time} · ${t('number.digits', { count: row.digitCount })}` : time;
  const spoken = [
    `${expression} ${result}`,
    details,
    truncated && t('history.truncated'),
    starred && t('history.starred'),
    ...tags.map(({ name }) => t('history.tagFilter', { name })),
  ];
  const remove = (): void => void deleteWithUndo(id).then(() => swipeable.current?.close());

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DRAG}
      onSwipeableOpenStartDrag={() => {
        dragged.current = true;
      }}
      onSwipeableClose={() => {
        dragged.current = false;
      }}
      onSwipeableOpen={remove}
      renderRightActions={() => (
        <Row $grow $gap="sm" $justify="flex-end" aria-hidden style={styles.behind}>
          <Icon name="delete-outline" tone="danger" />
          <Text variant="label" tone="danger">
            {t('history.delete')}
          </Text>
        </Row>
      )}
    >
      <Frame>
        <Touchable
          testID="history-entry"
          label={spoken.filter(Boolean).join('. ')}
          accessibilityHint={t('history.open')}
          accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && remove()
          }
          onPress={() => dragged.current || onOpen(id)}
          style={styles.entry}
        >
          <Row $gap="sm">
            <Text variant="numberSmall" tone="muted" style={styles.grow}>
              {expression}
            </Text>
            {starred && !editing && <Icon name="star" tone="accentInk" size={20} />}
          </Row>
          <Text variant="number">{result}</Text>
          <Row $wrap $gap="sm">
            <Text variant="small" tone="muted" style={styles.shrink}>
              {details}
            </Text>
            {truncated && <Badge label={t('history.truncated')} />}
            {!editing &&
              tags.map(({ name }) => (
                <Row key={name} $gap="xs" style={styles.shrink}>
                  <Icon name="tag-outline" tone="muted" size={16} />
                  <Text variant="small" style={styles.shrink}>
                    {name}
                  </Text>
                </Row>
              ))}
          </Row>
        </Touchable>
        {editing && (
          <Row $wrap $gap="sm" style={[styles.tools, { borderColor: colors.hairline }]}>
            <IconButton
              role="checkbox"
              aria-checked={starred}
              icon={starred ? 'star' : 'star-outline'}
              tone={starred ? 'accentInk' : 'text'}
              label={t('history.star', { expression })}
              testID="star"
              onPress={() => void setStarred(id, !starred).catch(reportFailedChange)}
            />
            <IconButton
              icon="delete-outline"
              tone="danger"
              label={t('history.deleteNamed', { expression })}
              testID="delete"
              onPress={remove}
            />
            <Button
              variant="quiet"
              icon="tag-plus-outline"
              label={t('history.tag.add')}
              spokenLabel={t('history.tag.addTo', { expression })}
              testID="add-tag"
              onPress={() => onAddTag(id)}
            />
            {tags.map(({ name }) => (
              <Chip
                key={name}
                icon="close"
                label={name}
                spokenLabel={t('history.tag.remove', { name })}
                onPress={() => void removeTag(id, name).catch(reportFailedChange)}
              />
            ))}
          </Row>
        )}
      </Frame>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  entry: { padding: space.md, gap: space.xs },
  behind: { paddingHorizontal: space.lg },
  tools: { padding: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
