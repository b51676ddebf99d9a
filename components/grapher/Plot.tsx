import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { useNumberStyle } from '@/components/number';
import { Axes } from '@/components/plot/Axes';
import { useTheme } from '@/components/theme';
import { useTranslation } from '@/services/i18n';
import { formatDouble } from '@/utils/format';
import { pathOf, UNITS_PER_PIXEL } from '@/utils/plot/path';
import { sample, type Region } from '@/utils/plot/sample';
import { isInView } from '@/utils/plot/trace';
import { regionOf, scalesOf } from '@/utils/plot/view';

import { useGrapher, viewOf } from './store';
import type { Traced } from './TracePanel';
import type { Drawn } from './useCurves';

const LINE_WIDTH = 2;

type LineProps = Region & Pick<Drawn, 'id' | 'curve' | 'ink'>;

/** It takes the region's numbers one by one, so it is sampled again only when one of them changes. */
const Line = memo(function Line({ id, curve, ink, ...region }: LineProps) {
  return (
    <Path
      testID={`curve-${id}`}
      d={pathOf(sample(curve, region), region)}
      fill="none"
      stroke={ink}
      strokeWidth={LINE_WIDTH * UNITS_PER_PIXEL}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** The one part of the screen that is drawn again on each frame of a gesture. */
export function Plot({ drawn, traced }: { drawn: Drawn[]; traced?: Traced }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = useNumberStyle();
  const size = useGrapher((state) => state.size);
  const view = viewOf({ moved: useGrapher((state) => state.moved), size });
  if (size.width <= 1) return null;

  const { x, y } = scalesOf(view, size);
  const region = regionOf(view, size);
  const stretchX = (region.pixelX * size.width) / view.spanX / UNITS_PER_PIXEL;
  const stretchY = (region.pixelY * size.height) / view.spanY / UNITS_PER_PIXEL;
  const write = (value: number): string => formatDouble(value, style);
  /** An edge of the view, to about a hundredth of the span. */
  function edge(centre: number, half: number): string {
    const places = Math.max(0, Math.ceil(1.5 - Math.log10(Math.abs(half))));
    return write(Number((centre + half).toFixed(places)));
  }
  const summary = t('grapher.plot', {
    left: edge(view.x, -view.spanX / 2),
    right: edge(view.x, view.spanX / 2),
    bottom: edge(view.y, -view.spanY / 2),
    top: edge(view.y, view.spanY / 2),
  });

  return (
    <View accessible role="img" aria-label={summary} testID="graph-view">
      <Axes {...size} x={{ scale: x, write, name: 'x' }} y={{ scale: y, write, name: 'y' }}>
        <G transform={[stretchX, 0, 0, stretchY, x(region.left), y(region.top)]}>
          {drawn.map(({ id, curve, ink }) => (
            <Line key={id} {...{ id, curve, ink }} {...region} />
          ))}
        </G>
        {traced && isInView(view, traced.x) && (
          <G stroke={colors.accentInk}>
            <Path d={`M${x(traced.x)} 0V${size.height}`} strokeDasharray="4 4" />
            {traced.readings
              .filter((reading) => Math.abs(reading.y - view.y) <= view.spanY / 2)
              .map(({ id, ink, y: value }) => (
                <Circle
                  key={id}
                  cx={x(traced.x)}
                  cy={y(value)}
                  r={5}
                  fill={ink}
                  stroke={colors.surface}
                  strokeWidth={1.5}
                />
              ))}
          </G>
        )}
      </Axes>
    </View>
  );
}
