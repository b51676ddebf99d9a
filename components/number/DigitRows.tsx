import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { space, typeScale, useTheme } from '@/components/theme';
import { Notice, Text } from '@/components/ui';
import { useFailureText, useTranslation } from '@/services/i18n';
import type { ShownValue } from '@/types/value';
import { formatCount, lengthOf, planRows, rowOf, rowStart, type Written } from '@/utils/format';

import { DigitRow } from './DigitRow';
import { useColumns } from './useColumns';
import { useDigitWindow } from './useDigitWindow';
import { useLongScroll } from './useLongScroll';
import { useNumberStyle } from './useNumberStyle';

export interface DigitRowsProps {
  value: ShownValue;
  written: Written;
  /** The digit to show and mark. Each new object scrolls to it again. */
  target?: { offset: number };
}

/** Rows drawn beyond each edge of the view, so that a fling shows no blank. */
const SPARE_ROWS = 12;

/** The scrolling rows of one run of digits. Give it a new key for another run. */
export function DigitRows({ value, written, target }: DigitRowsProps): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { colors, fontScale, advance } = useTheme();
  const style = useNumberStyle();
  const { onLayout, columns } = useColumns();
  const [viewHeight, setViewHeight] = useState(0);
  const view = useRef<ScrollView>(null);

  const positionWidth = formatCount(lengthOf(written.pieces), style.locale).length;
  const gutter = positionWidth * Math.ceil(advance('numberSmall')) + space.lg;
  const width = columns('number', gutter + space.xs);
  const plan = useMemo(() => planRows(written, style, width), [written, style, width]);
  const height = Math.ceil(typeScale.number.line * fontScale) + space.xs;

  const scroll = useLongScroll(view, plan.rowCount, height, viewHeight);
  const first = Math.max(0, Math.min(scroll.topRow, plan.rowCount) - SPARE_ROWS);
  const end = Math.min(plan.rowCount, scroll.topRow + Math.ceil(viewHeight / height) + SPARE_ROWS);
  const digits = useDigitWindow(value, written.pieces, rowStart(plan, first), rowStart(plan, end));

  // A rotation changes the rows, and the keyboard the range: keep the same digits in view.
  const anchor = useRef(0);
  const showAnchor = useEffectEvent(() => scroll.scrollToRow(rowOf(plan, anchor.current)));
  const keepAnchor = useEffectEvent((row: number) => (anchor.current = rowStart(plan, row)));
  useEffect(() => showAnchor(), [plan, height, viewHeight]);
  useEffect(() => void keepAnchor(scroll.topRow), [scroll.topRow]);
  useEffect(() => {
    if (!target) return;
    anchor.current = target.offset;
    showAnchor();
  }, [target]);

  const markedRow = target && rowOf(plan, target.offset);
  // Rows drawn before the view is measured would all be drawn again.
  const rows = Array.from({ length: viewHeight && end - first }, (_, index) => first + index);
  return (
    <View
      style={[styles.fill, { backgroundColor: colors.surface }]}
      onLayout={(event) => {
        onLayout(event);
        setViewHeight(event.nativeEvent.layout.height);
      }}
    >
      <ScrollView
        ref={view}
        tabIndex={0}
        role="group"
        aria-label={t('number.viewer.title')}
        testID="viewer-scroll"
        scrollEventThrottle={1}
        onScroll={scroll.onScroll}
        contentContainerStyle={{ height: scroll.contentHeight, overflow: 'hidden' }}
      >
        {rows.map((row) => (
          <DigitRow
            key={row}
            {...{ plan, row, height, gutter, t }}
            digits={digits.slice(rowStart(plan, row), rowStart(plan, row + 1))}
            marked={target && row === markedRow ? target.offset - rowStart(plan, row) : undefined}
            top={row * height - scroll.shift}
            locale={style.locale}
          />
        ))}
      </ScrollView>
      {(digits.waiting || digits.failure) && (
        <View style={[StyleSheet.absoluteFill, styles.status, { marginLeft: gutter }]}>
          {digits.failure ? (
            <Notice
              kind="error"
              message={failureText(digits.failure)}
              action={{ label: t('common.retry'), onPress: digits.retry }}
            />
          ) : (
            <>
              <ActivityIndicator color={colors.muted} aria-label={t('number.preparing')} />
              <Text variant="label" tone="muted" align="center" aria-hidden>
                {t('number.preparing')}
              </Text>
            </>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { justifyContent: 'center', gap: space.sm, padding: space.lg },
});
