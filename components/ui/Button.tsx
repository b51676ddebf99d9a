import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space, useTheme } from '@/components/theme';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'accented'> {
  /** A fuller name for screen readers, where the label leans on what stands beside it. */
  spokenLabel?: string;
  /** A screen has one primary button. */
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  keepCase?: boolean;
}

const TONES = { primary: 'onAccent', secondary: 'text', quiet: 'text', danger: 'danger' } as const;

export function Button({
  label,
  spokenLabel = label,
  variant = 'secondary',
  icon,
  keepCase,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = {
    primary: colors.accentInk,
    secondary: colors.line,
    quiet: 'transparent',
    danger: colors.danger,
  }[variant];
  const quiet = variant === 'quiet';
  return (
    <Touchable
      {...props}
      label={spokenLabel}
      accented={variant === 'primary'}
      style={[styles.button, quiet && styles.quiet, { borderColor }, style]}
    >
      {icon && <Icon name={icon} tone={TONES[variant]} size={20} />}
      <Text
        variant={quiet ? 'label' : 'heading'}
        tone={TONES[variant]}
        align="center"
        keepCase={keepCase}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ icon, tone, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.icon, style]}>
      <Icon name={icon} tone={props.accented ? 'onAccent' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: size.line,
  },
  quiet: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
