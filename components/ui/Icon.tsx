import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { size as sizes, useTheme } from '@/components/theme';

import type { Tone } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'text', size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}
