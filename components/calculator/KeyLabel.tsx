import type { ReactElement } from 'react';

import type { TextVariant } from '@/components/theme';
import { Text, type Tone } from '@/components/ui';

interface KeyLabelProps {
  variant: TextVariant;
  tone?: Tone;
  children: string;
}

/** Keys cannot grow, so their labels follow the user's text size only as far as they fit. */
export function KeyLabel({ variant, tone, children }: KeyLabelProps): ReactElement {
  const most = children.length <= 2 ? 1.4 : 1.15;
  return (
    <Text
      variant={variant}
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={most}
    >
      {children}
    </Text>
  );
}
