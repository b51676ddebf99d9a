import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { Text } from '@/components/ui';
import type { Locale } from '@/types/value';
import { formatCount, rowStart, spell, writeRow, type RowPlan } from '@/utils/format';

export interface DigitRowProps {
  plan: RowPlan;
  row: number;
  /** Undefined while they are on their way. */
  digits: string | undefined;
  /** The offset within this row of the digit that was jumped to. */
  marked?: number;
  top: number;
  height: number;
  gutter: number;
  locale: Locale;
  /** The list's own: the hook is slow to mount, and a fling mounts dozens of rows a frame. */
  t: TFunction;
}

/** Spaces that neither collapse nor wrap. */
const fixed = (text: string): string => text.replaceAll(' ', '\u00A0');

export const DigitRow = memo(function DigitRow({
  plan,
  row,
  digits = '',
  marked,
  top,
  height,
  gutter,
  locale,
  t,
}: DigitRowProps): ReactElement {
  const { colors } = useTheme();
  const position = rowStart(plan, row) + 1;
  const text = fixed(writeRow(plan, row, digits).trimEnd());
  const column =
    marked === undefined || !digits ? -1 : writeRow(plan, row, digits.slice(0, marked)).length;
  return (
    <View
      accessible
      role={Platform.OS === 'web' ? 'img' : undefined}
      aria-label={t('number.spoken.row', { position, digits: spell(digits) })}
      testID="viewer-row"
      style={[styles.row, { top, height }]}
    >
      <View style={[styles.gutter, { width: gutter, borderColor: colors.hairline }]}>
        <Text variant="numberSmall" tone="muted" align="right" testID="viewer-position">
          {formatCount(position, locale)}
        </Text>
      </View>
      <Text variant="number" numberOfLines={1} testID="viewer-digits" style={styles.digits}>
        {column < 0 ? (
          text
        ) : (
          <>
            {text.slice(0, column)}
            <Text
              variant="number"
              tone="onAccent"
              testID="viewer-mark"
              style={{ backgroundColor: colors.accent }}
            >
              {text[column]}
            </Text>
            {text.slice(column + 1)}
          </>
        )}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  gutter: { justifyContent: 'center', paddingRight: space.sm, borderRightWidth: size.line },
  digits: { flex: 1, alignSelf: 'center' },
});
