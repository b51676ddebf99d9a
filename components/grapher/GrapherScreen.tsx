import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/components/theme';
import { Badge, Frame, Rule, Screen } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { FunctionList } from './FunctionList';
import { Plot } from './Plot';
import { Surface } from './Surface';
import { TracePanel, useTraced } from './TracePanel';
import { useCurves } from './useCurves';
import { ViewControls } from './ViewControls';

/** The plot keeps its drags, so in portrait it leaves most of the page to scroll by. */
const PLOT_SHARE = 0.4;
/** A narrower window is an upright phone, even when a keyboard has made it lower than it is wide. */
const TWO_PANES_FROM = 560;
/** From iOS 26 a drag to the right goes back from anywhere, which would compete with a pan. */
const BACK_FROM_EDGE_ONLY = { fullScreenGestureEnabled: false };

export function GrapherScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { entries, drawn } = useCurves();
  const traced = useTraced(drawn);
  const beside = width > height && width >= TWO_PANES_FROM;

  const plot = (
    <Surface>
      <Plot drawn={drawn} traced={traced} />
    </Surface>
  );
  const controls = (
    <>
      <Frame>
        {!beside && (
          <>
            <View style={{ height: Math.round(height * PLOT_SHARE) }}>{plot}</View>
            <Rule />
          </>
        )}
        <ViewControls />
        <Rule />
        <TracePanel traced={traced} />
      </Frame>
      <FunctionList entries={entries} />
    </>
  );

  return (
    <Screen
      title={t('tools.grapher.name')}
      back="/tools"
      scroll={!beside}
      wide={beside}
      actions={
        <View style={styles.badge}>
          <Badge icon="angle-acute" label={t('grapher.radians')} testID="grapher-radians" />
        </View>
      }
    >
      <Stack.Screen options={BACK_FROM_EDGE_ONLY} />
      {beside ? (
        <View style={styles.panes}>
          <Frame style={styles.plot}>{plot}</Frame>
          <ScrollView
            style={styles.side}
            contentContainerStyle={styles.sideContent}
            keyboardShouldPersistTaps="handled"
          >
            {controls}
          </ScrollView>
        </View>
      ) : (
        controls
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '55%', margin: space.xs, marginRight: space.md },
  panes: { flex: 1, flexDirection: 'row' },
  plot: { flex: 1, margin: space.md, marginRight: 0 },
  side: { flexGrow: 0, width: '45%', maxWidth: 420 },
  sideContent: { padding: space.md, gap: space.md },
});
