import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, typeStyle, useTheme } from '@/components/theme';
import { Text } from '@/components/ui';

export const BALLOON = 28;

interface BalloonProps {
  mark: string;
  state?: 'plain' | 'current' | 'ahead';
}

/** Decoration of one fixed size: the step's heading says its number. */
export function Balloon({ mark, state = 'plain' }: BalloonProps): ReactElement {
  const { colors } = useTheme();
  const look = {
    plain: { borderColor: colors.text, backgroundColor: colors.surface },
    current: { borderColor: colors.accentInk, backgroundColor: colors.accent },
    ahead: { borderColor: colors.line, borderStyle: 'dashed' as const },
  }[state];
  const tone = ({ plain: 'text', current: 'onAccent', ahead: 'muted' } as const)[state];
  return (
    <View aria-hidden style={[styles.balloon, look]}>
      <Text tone={tone} allowFontScaling={false} style={typeStyle('numberSmall', 1)}>
        {mark}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  balloon: {
    width: BALLOON,
    height: BALLOON,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BALLOON / 2,
    borderWidth: size.line,
  },
});
