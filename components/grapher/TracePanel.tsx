import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNumberStyle } from '@/components/number';
import { space } from '@/components/theme';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { secureRandom } from '@/services/device/random';
import { useTranslation } from '@/services/i18n';
import { formatDouble } from '@/utils/format';
import { readingAt, type Reading } from '@/utils/plot/trace';

import { stepTrace, useGrapher } from './store';
import type { Drawn } from './useCurves';

export interface Traced {
  x: number;
  readings: (Reading & Pick<Drawn, 'id' | 'ink'>)[];
}

export function useTraced(drawn: Drawn[]): Traced | undefined {
  const x = useGrapher((state) => state.tracedX);
  return useMemo(() => {
    if (x === undefined) return undefined;
    const readings = drawn.map(({ id, ink, curve }) => ({
      id,
      ink,
      ...readingAt(curve, x, secureRandom),
    }));
    return { x, readings };
  }, [drawn, x]);
}

/** The traced x and each function's value there. Every step is also spoken. */
export function TracePanel({ traced }: { traced?: Traced }): ReactElement {
  const { t } = useTranslation();
  const style = useNumberStyle();

  function describe({ id, y, exact }: Traced['readings'][number]): string {
    const name = `${id}(x)`;
    if (Number.isFinite(y)) return `${name} ${exact ? '=' : '≈'} ${formatDouble(y, style)}`;
    return t(Number.isNaN(y) ? 'grapher.undefined' : 'grapher.overflow', { name });
  }

  const position = traced && `x = ${formatDouble(traced.x, style)}`;
  const speak = useEffectEvent((where: string) =>
    announce([where, ...(traced?.readings.map(describe) ?? [])].join('; ')),
  );
  useEffect(() => {
    if (position) speak(position);
  }, [position]);

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('grapher.traceLeft')}
          testID="trace-left"
          onPress={() => stepTrace(-1)}
        />
        <Column $grow>
          <Text
            variant={position ? 'number' : 'small'}
            tone={position ? 'text' : 'muted'}
            align="center"
            testID="trace-x"
          >
            {position ?? t('grapher.traceHint')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('grapher.traceRight')}
          testID="trace-right"
          onPress={() => stepTrace(1)}
        />
      </Row>
      {traced && traced.readings.length > 0 && (
        <Column $gap="xs" style={styles.readings}>
          {traced.readings.map((reading) => (
            <Text
              key={reading.id}
              variant="numberSmall"
              style={{ color: reading.ink }}
              testID={`trace-${reading.id}`}
            >
              {describe(reading)}
            </Text>
          ))}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { paddingHorizontal: space.md, paddingBottom: space.md },
});
