import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type TextVariant } from '@/components/theme';
import { Text, type TextProps } from '@/components/ui';
import { GAP, GAP_WIDTH } from '@/utils/format';

export interface DigitLineProps extends Omit<TextProps, 'children'> {
  text: string;
  variant: TextVariant;
}

/** One line from utils/format. Its gaps are drawn as space, so its text is only the value. */
export function DigitLine({ text, ...props }: DigitLineProps): ReactElement {
  const { advance } = useTheme();
  const gap = { width: advance(props.variant) * GAP_WIDTH };
  return (
    <Text numberOfLines={1} {...props}>
      {text
        .split(GAP)
        .flatMap((group, at) => (at ? [<View key={at} style={gap} />, group] : group))}
    </Text>
  );
}
