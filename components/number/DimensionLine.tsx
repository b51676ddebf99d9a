import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { Row, Text } from '@/components/ui';

/** `├──── label ────┤`, as a drawing gives a length. */
export function DimensionLine({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const arm = (tick: 'borderLeftWidth' | 'borderRightWidth'): ReactElement => (
    <View style={[styles.arm, { [tick]: size.line, borderColor: colors.line }]}>
      <View style={{ height: size.line, backgroundColor: colors.line }} />
    </View>
  );
  return (
    <Row $grow $gap="sm">
      {arm('borderLeftWidth')}
      <Text variant="label" tone="muted" align="center" style={styles.label}>
        {children}
      </Text>
      {arm('borderRightWidth')}
    </Row>
  );
}

const styles = StyleSheet.create({
  arm: { flexGrow: 1, minWidth: space.sm, height: 11, justifyContent: 'center' },
  label: { flexShrink: 1 },
});
