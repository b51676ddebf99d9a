import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/components/theme';
import { Badge, Frame, Icon, Row, Text, Touchable } from '@/components/ui';
import { formatDateTime, useTranslation } from '@/services/i18n';
import type { HistoryRow } from '@/types/history';
import type { NumberStyle } from '@/utils/format';

import { deleteWithUndo } from './actions';
import { EntryTools } from './EntryTools';
import { expressionText, resultText, sizeText, spokenResult } from './row-text';
import { SwipeToDelete } from './SwipeToDelete';

interface EntryRowProps {
  row: HistoryRow;
  numberStyle: NumberStyle;
  editing: boolean;
  onOpen: (id: string) => void;
  onAddTag: (row: HistoryRow) => void;
}

/** Keeps "=" with its number, and lets a product or a long fraction break between numbers. */
const withLineBreaks = (text: string): string =>
  text.replace(/([=≈]) /g, '$1\u00A0').replace(/·|\/(?=[\d.,]{4})/g, '$&\u200B');

export const EntryRow = memo(function EntryRow({
  row,
  numberStyle: style,
  editing,
  onOpen,
  onAddTag,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, starred, tags, truncated } = row;
  const expression = expressionText(row, style);
  const time = formatDateTime(row.createdAt, style.locale);
  const size = sizeText(row, t);
  const spoken = [
    expression,
    spokenResult(row, style, t),
    time,
    truncated && t('history.truncated'),
    starred && t('history.starredEntry'),
    ...tags.map(({ name }) => t('history.tagNamed', { name })),
  ];

  return (
    <SwipeToDelete onDelete={() => deleteWithUndo(id)}>
      <Frame testID="history-row">
        <Touchable
          testID="history-entry"
          label={spoken.filter(Boolean).join('. ')}
          accessibilityHint={t('history.open')}
          accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && deleteWithUndo(id)
          }
          onPress={() => onOpen(id)}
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
            {withLineBreaks(resultText(row, style))}
          </Text>
          <Row $wrap $gap="sm">
            <Text variant="small" tone="muted" style={styles.shrink}>
              {size ? `${time} · ${size}` : time}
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
  grow: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
