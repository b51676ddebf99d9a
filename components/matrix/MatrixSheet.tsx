import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  MONO_ADVANCE,
  size,
  space,
  typeScale,
  useTheme,
  type TextVariant,
} from '@/components/theme';
import { Column, Rule, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

interface MatrixSheetProps {
  title: string;
  aside?: ReactNode;
  rows: number;
  /** For each column, how many characters it should hold. */
  characters: readonly number[];
  cell: (row: number, column: number, variant: TextVariant) => ReactNode;
  above?: ReactNode;
  below?: ReactNode;
  testID: string;
}

/** The characters that a cell of 44 dp holds. */
export const SHORT_ENTRY = 4;
/** Up to this many columns are set in the larger type. */
const FEW_COLUMNS = 4;
/** The sheet may take this much of the page's margin, so eight cells of 44 dp fit in 360. */
const WIDEST_BLEED = 13;

/** A sheet around a ruled grid, which scrolls sideways when its columns need it. */
export function MatrixSheet({
  rows,
  characters,
  cell,
  above,
  below,
  ...sheet
}: MatrixSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const [room, setRoom] = useState(Infinity);
  const variant = characters.length <= FEW_COLUMNS ? 'number' : 'numberSmall';
  const advance = typeScale[variant].size * fontScale * MONO_ADVANCE;
  const widths = characters.map((count) => {
    const padding = count > SHORT_ENTRY ? 2 : 1;
    return Math.max(size.control, Math.ceil((count + padding) * advance));
  });
  const overflows = widths.reduce((sum, width) => sum + width) > room;
  const spare = useWindowDimensions().width - widths.length * size.control - 2 * size.line;
  const bleed = Math.min(Math.max(space.lg - spare / 2, 0), WIDEST_BLEED);
  const rule = { borderColor: colors.hairline };

  return (
    <Sheet {...sheet} flush style={{ marginHorizontal: -bleed }}>
      {above && (
        <>
          <View style={styles.part}>{above}</View>
          <Rule />
        </>
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
        onLayout={({ nativeEvent }) => setRoom(Math.round(nativeEvent.layout.width))}
      >
        <View role="group" aria-label={sheet.title} style={styles.grow}>
          {Array.from({ length: rows }, (_, i) => (
            <View key={i} style={[styles.row, i > 0 && styles.ruleAbove, rule]}>
              {widths.map((width, j) => (
                <View key={j} style={[styles.grow, { width }]}>
                  {j > 0 && <View style={[styles.ruleBeside, rule]} />}
                  {cell(i, j, variant)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {(overflows || below) && (
        <>
          <Rule />
          <Column $gap="sm" style={styles.part}>
            {overflows && (
              <Text variant="small" tone="muted" align="right" aria-hidden>
                {t('common.sideways')}
              </Text>
            )}
            {below}
          </Column>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  part: { paddingHorizontal: space.md, paddingVertical: space.sm },
  row: { flexDirection: 'row' },
  ruleAbove: { borderTopWidth: size.line },
  ruleBeside: { position: 'absolute', top: 0, bottom: 0, left: 0, borderLeftWidth: size.line },
});
