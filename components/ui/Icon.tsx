import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { readableOn, size as sizes, useTheme } from '@/components/theme';

import type { Tone } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface IconProps {
  name: IconName;
  tone?: Tone;
  /** A colour of the user's, such as a tag's. It takes the tone's place, adjusted to stay readable. */
  color?: string;
  size?: number;
}

/** Icons grow with the text, as far as fits a control. */
const LARGEST = 1.4;

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'text', color, size = sizes.icon }: IconProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const ink = color ? readableOn(color, [colors.surface]) : colors[tone];
  const scaled = size * Math.min(fontScale, LARGEST);
  return <MaterialCommunityIcons aria-hidden name={name} size={scaled} color={ink} />;
}
