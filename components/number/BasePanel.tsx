import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { Frame, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Base, ShownValue } from '@/types/value';
import { decimalWriter, exactWriter } from '@/utils/format';

import { DigitLine } from './DigitLine';
import { DigitViewer } from './DigitViewer';
import { useColumns } from './useColumns';
import { useNumberStyle } from './useNumberStyle';
import { useSpokenValue } from './useSpokenValue';

export interface BasePanelProps {
  value: ShownValue | undefined;
  /** Rows of 26 dp instead of 44, to share a small screen with a keypad. */
  dense?: boolean;
  dimmed?: boolean;
}

const ROWS = [
  { base: 10, testID: 'base-dec' },
  { base: 16, testID: 'base-hex' },
  { base: 2, testID: 'base-bin' },
  { base: 8, testID: 'base-oct' },
] as const;

const DENSE_ROW = 26;
const LABEL_WIDTH = 30;

/** A value in four bases, always the same height. A row opens all its digits. */
export const BasePanel = memo(function BasePanel({
  value,
  dense,
  dimmed,
}: BasePanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const style = useNumberStyle();
  const describe = useSpokenValue();
  const { onLayout, columns } = useColumns();
  const [opened, setOpened] = useState<{ value: ShownValue; base: Base }>();
  const labelWidth = LABEL_WIDTH * fontScale;
  const width = columns('numberSmall', labelWidth + 2 * (space.sm + size.line));
  const summary = value?.summary;

  function textIn(base: Base): string | undefined {
    if (summary?.kind === 'integer') return exactWriter(summary, base, style)?.(width);
    return summary && base === 10 ? decimalWriter(summary, style)(width) : undefined;
  }

  return (
    <Frame role="group" aria-label={t('number.bases')} testID="base-panel" onLayout={onLayout}>
      {ROWS.map(({ base, testID }, index) => {
        const text = textIn(base);
        const name = t(`number.base.${base}`);
        const blank = summary ? `${name}: ${t('number.wholeOnly')}` : name;
        return (
          <Touchable
            key={base}
            label={summary && text ? describe(summary, name, base) : blank}
            accessibilityHint={text && t('number.expand')}
            disabled={!text}
            testID={`${testID}-expand`}
            onPress={() => value && setOpened({ value, base })}
            style={[
              styles.row,
              dense && { minHeight: DENSE_ROW },
              index > 0 && { borderTopWidth: size.line, borderColor: colors.hairline },
            ]}
          >
            <Text variant="label" tone="muted" style={{ width: labelWidth }}>
              {t(`number.shortBase.${base}`)}
            </Text>
            <DigitLine
              text={text ?? (summary ? '—' : '')}
              variant="numberSmall"
              tone={dimmed || !text ? 'muted' : 'text'}
              align="right"
              testID={testID}
              style={styles.digits}
            />
          </Touchable>
        );
      })}
      {opened && (
        <DigitViewer value={opened.value} form={opened.base} onClose={() => setOpened(undefined)} />
      )}
    </Frame>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm, borderRadius: 0 },
  digits: { flex: 1 },
});
