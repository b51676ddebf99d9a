import { scaleLinear } from 'd3-scale';
import { useMemo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useNumberStyle } from '@/components/number';
import { Axes, useLabelSize } from '@/components/plot/Axes';
import { space, useTheme } from '@/components/theme';
import { useTranslation } from '@/services/i18n';
import type { CollatzPoint } from '@/types/collatz';
import { formatDouble } from '@/utils/format';

interface PathChartProps {
  trace: CollatzPoint[];
  /** The point that playback has reached. */
  at: number;
  width: number;
  height: number;
}

/** Past 10,000 a linear scale would flatten most of a path onto its floor. */
export const needsLogScale = (trace: CollatzPoint[]): boolean =>
  trace.some(({ log10 }) => log10 > 4);

/** The whole path in a faint line, and the part played so far in ink. */
export function PathChart({ trace, at, width, height }: PathChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = useNumberStyle();
  const label = useLabelSize();
  const margin = 1.5 * label.line + space.xs;
  const characterWidth = label.widthOf('00') - label.widthOf('0');

  const { x, y, points, moves, whole } = useMemo(() => {
    const isLog = needsLogScale(trace);
    const levels = trace.map(({ log10, digits }) => (isLog ? log10 : Number(digits)));
    const [least, most] = [Math.min(...levels), Math.max(...levels)];
    const plain = (value: number): string => formatDouble(value, style);
    const write = (level: number): string =>
      isLog && level > 2 ? `1e${level}` : plain(isLog ? 10 ** level : level);
    const gutter = characterWidth * write(Math.ceil(most)).length + space.md;
    const steps = Math.max(1, trace[trace.length - 1].step);
    const across = scaleLinear([0, steps], [gutter, width - space.lg]);
    const up = scaleLinear([isLog ? least : 0, most], [height - margin, margin]);
    const placed = trace.map(({ step }, i) => ({ cx: across(step), cy: up(levels[i]) }));
    const parts = placed.map(
      ({ cx, cy }, i) => `${i ? 'L' : 'M'}${cx.toFixed(1)} ${cy.toFixed(1)}`,
    );
    return {
      x: { scale: across, write: plain, whole: true },
      y: { scale: up, write, whole: true },
      points: placed,
      moves: parts,
      whole: parts.join(''),
    };
  }, [trace, width, height, style, margin, characterWidth]);

  return (
    <Axes
      {...{ width, height }}
      x={{ ...x, name: t('collatz.stepAxis') }}
      y={{ ...y, name: t('collatz.valueAxis') }}
    >
      <Path d={whole} fill="none" stroke={colors.line} strokeLinejoin="round" opacity={0.6} />
      <Path
        d={moves.slice(0, at + 1).join('')}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle {...points[at]} r={4} fill={colors.accent} stroke={colors.accentInk} />
    </Axes>
  );
}
