import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNumberStyle } from '@/components/number/useNumberStyle';
import { useSpokenWords } from '@/components/number/useSpokenValue';
import { space } from '@/components/theme';
import { Badge, Frame, Icon, Row, Text, Touchable } from '@/components/ui';
import { formatDateTime, useTranslation } from '@/services/i18n';
import type { HistoryRow } from '@/types/history';

import { deleteWithUndo } from './actions';
import { EntryTools } from './EntryTools';
import { expressionText, isLongNumber, resultText, spokenResult } from './row-text';
import { SwipeToDelete } from './SwipeToDelete';

interface EntryRowProps {
  row: HistoryRow;
  editing: boolean;
  onOpen: (id: string) => void;
  onAddTag: (row: HistoryRow) => void;
}

export const EntryRow = memo(function EntryRow({
  row,
  editing,
  onOpen,
  onAddTag,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const style = useNumberStyle();
  const words = useSpokenWords();
  // A browser ends a drag with a click, which must not open the entry.
  const dragged = useRef(false);
  const { id, starred, tags, truncated } = row;
  const expression = expressionText(row, style);
  const time = formatDateTime(row.createdAt, style.locale);
  const spoken = [
    expression,
    t('number.spoken.named', {
      name: t('number.spoken.result'),
      value: spokenResult(row, style, words),
    }),
    time,
    truncated && t('history.truncated'),
    starred && t('history.starredEntry'),
    ...tags.map(({ name }) => t('history.tagNamed', { name })),
  ];

  return (
    <SwipeToDelete onDelete={() => deleteWithUndo(id)} draggedRef={dragged}>
      <Frame testID="history-row">
        <Touchable
          testID="history-entry"
          label={spoken.filter(Boolean).join('. ')}
          accessibilityHint={t('history.open')}
          accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && deleteWithUndo(id)
          }
          onPress={() => dragged.current || onOpen(id)}
          style={styles.entry}
        >
          <Row $gap="sm">
            <Text
              variant="numberSmall"
              tone="muted"
              numberOfLines={2}
              testID="history-expression"
              style={styles.grow}
            >
              {expression}
            </Text>
            {starred && !editing && <Icon name="star" tone="accentInk" size={20} />}
          </Row>
          <Text variant="number" numberOfLines={3} testID="history-result">
            {resultText(row, style)}
          </Text>
          <Row $wrap style={styles.details}>
            <Text variant="small" tone="muted" style={styles.shrink}>
              {isLongNumber(row)
                ? `${time} · ${t('number.digits', { count: row.digitCount })}`
                : time}
            </Text>
            {truncated && <Badge label={t('history.truncated')} />}
            {!editing &&
              tags.map(({ name, color }) => (
                <Row key={name} $gap="xs" style={styles.shrink}>
                  <Icon name="tag" color={color} size={16} />
                  <Text variant="small" style={styles.shrink}>
                    {name}
                  </Text>
                </Row>
              ))}
          </Row>
        </Touchable>
        {editing && <EntryTools row={row} expression={expression} onAddTag={onAddTag} />}
      </Frame>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  entry: { padding: space.md, gap: space.xs },
  details: { columnGap: space.md, rowGap: space.xs },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
