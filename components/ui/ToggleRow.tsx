import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useTheme } from '@/components/theme';

import { Column, Frame } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** A setting that is on or off. The whole row is the switch. */
export function ToggleRow({ label, hint, value, onChange, testID }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={hint ? `${label}. ${hint}` : label}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column $grow>
        <Text>{label}</Text>
        {hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      <Frame
        style={[styles.track, value && { alignItems: 'flex-end', backgroundColor: colors.accent }]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.line }]} />
      </Frame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: size.key, padding: space.xs },
  thumb: { width: space.lg, height: space.lg, borderRadius: size.line },
});
