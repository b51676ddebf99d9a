import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space, useTheme } from '@/components/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children' | 'accented'> {
  spokenLabel?: string;
  /** Given, the chip is a filter that is on or off. Left out, it is a button. */
  selected?: boolean;
  icon?: IconName;
  iconColor?: string;
  /** Sets the label as an expression. */
  mono?: boolean;
}

/** An example, a tag or a filter. Its label keeps its case. */
export function Chip({
  label,
  spokenLabel = label,
  selected,
  icon,
  iconColor,
  mono,
  style,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      {...props}
      label={spokenLabel}
      accented={selected}
      style={[styles.chip, { borderColor: colors.line, backgroundColor: colors.surface }, style]}
    >
      {icon && <Icon name={icon} tone={tone} color={selected ? undefined : iconColor} size={18} />}
      <Text variant={mono ? 'numberSmall' : 'small'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: size.line,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
