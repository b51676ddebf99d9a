import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNumberStyle } from '@/components/number';
import { space } from '@/components/theme';
import { Column, IconButton, Row, Rule, Segmented, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { CollatzPath } from '@/types/collatz';
import { formatDigits, formatDouble, formatFromLog10 } from '@/utils/format';

import { needsLogScale, PathChart } from './PathChart';
import { usePlayback } from './usePlayback';

const SPEEDS = [0.25, 1, 4, 16];
const TALLEST = 260;

/** The animated chart, with the step that it has reached and its controls. */
export function Player({ steps, peakStep, trace }: CollatzPath): ReactElement {
  const { t } = useTranslation();
  const style = useNumberStyle();
  const height = Math.min(TALLEST, Math.round(useWindowDimensions().height * 0.45));
  const [width, setWidth] = useState(0);
  const [speed, setSpeed] = useState(1);
  const { at, playing, toggle } = usePlayback(trace.length - 1, speed);
  const { step, log10, digits } = trace[at];

  // Only the chart and the readout follow the animation's frames.
  const [scale, summary, speeds] = useMemo(
    () => [
      needsLogScale(trace) && (
        <Text variant="label" tone="muted" testID="collatz-log">
          {t('collatz.logScale')}
        </Text>
      ),
      t('collatz.chart', { steps, peakStep }),
      <Segmented
        key="speed"
        keepCase
        label={t('collatz.speed')}
        value={speed}
        onChange={setSpeed}
        options={SPEEDS.map((value) => ({
          value,
          label: `${formatDouble(value, style)}×`,
          testID: `collatz-speed-${value}`,
        }))}
      />,
    ],
    [t, trace, steps, peakStep, speed, style],
  );

  return (
    <Sheet flush title={t('collatz.path')} aside={scale}>
      <View
        accessible
        role="img"
        aria-label={summary}
        testID="collatz-chart"
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <PathChart {...{ trace, at, width, height }} />}
      </View>
      <Rule />
      <Column $gap="sm" style={styles.controls}>
        <View accessible>
          <Text variant="label" tone="muted" testID="collatz-step">
            {t('collatz.position', { step, steps })}
          </Text>
          <Text variant="numberSmall" testID="collatz-value">
            {digits ? formatDigits(digits, style) : `≈ ${formatFromLog10(log10, style)}`}
          </Text>
        </View>
        <Row $gap="sm">
          <IconButton
            icon={playing ? 'pause' : step === steps ? 'replay' : 'play'}
            label={t(playing ? 'collatz.pause' : 'collatz.play')}
            disabled={steps === 0}
            testID="collatz-play"
            onPress={toggle}
          />
          <Column $grow>{speeds}</Column>
        </Row>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ controls: { padding: space.md } });
