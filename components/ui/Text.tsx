import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typeStyle, useTheme, type TextVariant } from '@/components/theme';

export type Tone = 'text' | 'muted' | 'danger' | 'success' | 'accentInk' | 'onAccent';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** For symbols such as p or kB in a variant that is set in capitals. */
  keepCase?: boolean;
  /** Makes it a heading of this level. A screen's title is 1. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  keepCase,
  level,
  style,
  ...props
}: TextProps): ReactElement {
  const { type, colors, fontScale } = useTheme();
  // Browsers know nothing of this limit, which phones apply themselves.
  const limit = Platform.OS === 'web' && props.maxFontSizeMultiplier;
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        limit && limit < fontScale ? typeStyle(variant, limit) : type[variant],
        { color: colors[tone], textAlign: align },
        keepCase && { textTransform: 'none' },
        style,
      ]}
    />
  );
}
