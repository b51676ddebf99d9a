import { memo, type ReactElement, type ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { MONO_ADVANCE, space, useTheme } from '@/components/theme';
import { labelled, ticksOf, type Axis } from '@/utils/plot/ticks';

interface AxesProps {
  width: number;
  height: number;
  x: Axis & { name: string };
  y: Axis & { name: string };
  /** Drawn over the grid and under the labels. */
  children: ReactNode;
}

interface Label {
  key: string;
  text: string;
  left: number;
  top: number;
}

const FONT_SIZE = 12;
/** Larger labels would hide the plot. Its figures are also given as text, which grows freely. */
const LARGEST_TEXT = 1.4;

/** The size of the axes' labels, for a chart that keeps its line clear of them. */
export function useLabelSize(): { font: number; line: number; widthOf(text: string): number } {
  const font = FONT_SIZE * Math.min(useTheme().fontScale, LARGEST_TEXT);
  const widthOf = (text: string): number => text.length * font * MONO_ADVANCE + space.sm;
  return { font, line: font + space.xs, widthOf };
}

/** Most labels keep their place along one axis while the other moves. */
const LabelText = memo(function LabelText(props: { x: number; y: number; children: string }) {
  return <SvgText {...props} />;
});

/** A grid, with labels along the left and bottom edges, where they stay however the view moves. */
export function Axes({ width, height, x, y, children }: AxesProps): ReactElement {
  const { colors, type } = useTheme();
  const { font, line, widthOf } = useLabelSize();
  const across = ticksOf(x);
  const up = ticksOf(y);
  const lines = (atZero: boolean): string =>
    [
      ...across.map(({ value, at }) => ((value === 0) === atZero ? `M${at} 0V${height}` : '')),
      ...up.map(({ value, at }) => ((value === 0) === atZero ? `M0 ${at}H${width}` : '')),
    ].join('');

  const bottom = height - line;
  const nameLeft = width - widthOf(x.name);
  const labels: Label[] = [
    { key: 'x', text: x.name, left: nameLeft, top: bottom },
    { key: 'y', text: y.name, left: 0, top: 0 },
    ...labelled(
      across,
      (label) => widthOf(label) + space.xs,
      ({ label, at }) => at >= widthOf(label) / 2 && at + widthOf(label) / 2 <= nameLeft,
    ).map(({ label, at }) => ({
      key: `x${label}`,
      text: label,
      left: at - widthOf(label) / 2,
      top: bottom,
    })),
    ...labelled(
      up,
      () => 2 * line,
      ({ at }) => at - line / 2 >= line && at + line / 2 <= bottom,
    ).map(({ label, at }) => ({ key: `y${label}`, text: label, left: 0, top: at - line / 2 })),
  ];
  const backing = labels.map(
    ({ text, left, top }) => `M${left} ${top}h${widthOf(text)}v${line}H${left}z`,
  );

  return (
    <Svg width={width} height={height} pointerEvents="none">
      <Path d={lines(false)} stroke={colors.hairline} />
      <Path d={lines(true)} stroke={colors.muted} />
      {children}
      <Path d={backing.join('')} fill={colors.surface} />
      <G fontFamily={type.numberSmall.fontFamily} fontSize={font} fill={colors.muted}>
        {labels.map(({ key, text, left, top }) => (
          <LabelText key={key} x={left + space.xs} y={top + font}>
            {text}
          </LabelText>
        ))}
      </G>
    </Svg>
  );
}
