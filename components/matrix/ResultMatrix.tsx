import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNumberStyle, useSpokenWords } from '@/components/number';
import { size, space, useTheme } from '@/components/theme';
import { Button, Row, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Cells, MatrixName } from '@/types/matrix';
import { formatNumber, sayFraction, type NumberStyle } from '@/utils/format';
import { isLong, shorten } from '@/utils/format/shorten';
import { MAX_ENTRY_DIGITS } from '@/utils/matrix';

import { copyMatrix } from './actions';
import { EntryDialog } from './EntryDialog';
import { MatrixSheet } from './MatrixSheet';

interface ResultMatrixProps {
  title: string;
  cells: Cells;
  onUse: (name: MatrixName, cells: Cells) => void;
}

/** An entry's numerator, and its denominator if it has one. */
const linesOf = (raw: string, style: NumberStyle): string[] =>
  raw.split('/').map((term) => (isLong(term) ? shorten(term) : formatNumber(term, style)));

const fitsCell = (raw: string): boolean =>
  raw.split(/[-/]/).every((digits) => digits.length <= MAX_ENTRY_DIGITS);

export function ResultMatrix({ title, cells, onUse }: ResultMatrixProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = useNumberStyle();
  const words = useSpokenWords();
  const [opened, setOpened] = useState<{ name: string; raw: string }>();
  const lines = useMemo(
    () => cells.map((row) => row.map((raw) => linesOf(raw, style))),
    [cells, style],
  );
  const characters = lines[0].map((_, j) =>
    Math.max(...lines.flatMap((row) => row[j].map((line) => line.length))),
  );

  return (
    <>
      <MatrixSheet
        title={title}
        testID="matrix-result"
        rows={cells.length}
        characters={characters}
        cell={(i, j, variant) => {
          const raw = cells[i][j];
          const name = t('matrix.entry', { row: i + 1, column: j + 1 });
          return (
            <Touchable
              label={t('number.spoken.named', { name, value: sayFraction(raw, words) })}
              accessibilityHint={t('number.expand')}
              testID={`matrix-result-${i + 1}${j + 1}`}
              onPress={() => setOpened({ name, raw })}
              style={styles.entry}
            >
              <View>
                {lines[i][j].map((line, at) => (
                  <Text
                    key={at}
                    variant={variant}
                    align="center"
                    numberOfLines={1}
                    style={at > 0 && { borderTopWidth: size.line, borderColor: colors.text }}
                  >
                    {line}
                  </Text>
                ))}
              </View>
            </Touchable>
          );
        }}
        below={
          <>
            <Text variant="small" tone="muted">
              {t('matrix.entryHint')}
            </Text>
            <Row $wrap $gap="sm">
              <Button
                icon="content-copy"
                label={t('number.copy')}
                spokenLabel={t('number.copyNamed', { name: title })}
                testID="matrix-copy"
                onPress={() => copyMatrix(cells)}
                style={styles.action}
              />
              {cells.flat().every(fitsCell) &&
                (['A', 'B'] as const).map((name) => (
                  <Button
                    key={name}
                    label={t('matrix.use', { name })}
                    testID={`matrix-use-${name}`}
                    onPress={() => onUse(name, cells)}
                    style={styles.action}
                  />
                ))}
            </Row>
          </>
        }
      />
      {opened && <EntryDialog {...opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xs },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
