import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/theme';
import { Column, Row, Rule, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { useLocale } from '@/services/settings';
import type { SearchOutline } from '@/types/rsa';
import { formatCount } from '@/utils/format';
import { DEFAULT_ROUNDS } from '@/utils/number-theory';

type Mark = 'sieved' | 'failed' | 'passed';

const MARKS = ['sieved', 'failed', 'passed'] as const;
const CELL = 12;

/** A dot, a cross and a filled square, each from the centre of its cell. */
const SHAPES: Record<Mark, string> = {
  sieved: 'm-.5 -.5h1v1h-1z',
  failed: 'm-3 -3l6 6m0 -6l-6 6',
  passed: 'm-4 -4h8v8h-8z',
};

function Marks({ marks, columns }: { marks: Mark[]; columns: number }): ReactElement {
  const { colors } = useTheme();
  const ink = { sieved: colors.line, failed: colors.text, passed: colors.success };
  const centre = (i: number): string =>
    `M${((i % columns) + 0.5) * CELL} ${(Math.floor(i / columns) + 0.5) * CELL}`;
  return (
    <Svg width={columns * CELL} height={Math.ceil(marks.length / columns) * CELL}>
      {MARKS.map((kind) => (
        <Path
          key={kind}
          d={marks.map((mark, i) => (mark === kind ? centre(i) + SHAPES[kind] : '')).join('')}
          stroke={ink[kind]}
          strokeWidth={1.5}
          fill={kind === 'failed' ? 'none' : ink[kind]}
        />
      ))}
    </Svg>
  );
}

/** One mark for each candidate in the order tried, and a key to the marks that counts them. */
export function SearchChart({
  search,
  testID,
}: {
  search: SearchOutline;
  testID: string;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [columns, setColumns] = useState(0);
  const { factors, found, sieveLimit } = search;
  const marks = factors.map((factor, i): Mark => {
    if (factor) return 'sieved';
    return found && i === factors.length - 1 ? 'passed' : 'failed';
  });

  const tally = (mark: Mark | 'candidates', count: number): ReactElement => (
    <Row key={mark} $gap="sm" accessible>
      <View aria-hidden style={styles.swatch}>
        {mark !== 'candidates' && <Marks marks={[mark]} columns={1} />}
      </View>
      <Text variant="small" style={styles.label}>
        {t(`rsa.search.${mark}`, { limit: sieveLimit, rounds: DEFAULT_ROUNDS })}
      </Text>
      <Text variant="numberSmall" testID={`${testID}-${mark}`}>
        {formatCount(count, locale)}
      </Text>
    </Row>
  );

  return (
    <Column $gap="xs">
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setColumns(Math.floor(nativeEvent.layout.width / CELL))}
      >
        {columns > 0 && <Marks marks={marks} columns={columns} />}
      </View>
      {MARKS.map((kind) => tally(kind, marks.filter((mark) => mark === kind).length))}
      <Rule />
      {tally('candidates', marks.length)}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: CELL },
  label: { flex: 1 },
});
