import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { size, useTheme } from '@/components/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Fills it with the accent. */
  accented?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a spoken name, a thumb-sized target and a pressed fill. */
export function Touchable({
  label,
  role = 'button',
  accented,
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web lets the space bar press buttons only.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...(spaceBar as object)}
      {...props}
      style={({ pressed }) => [
        { minHeight: size.control, minWidth: size.control, borderRadius: size.radius },
        style,
        accented && { backgroundColor: colors.accent },
        pressed && { backgroundColor: accented ? colors.accentPressed : colors.pressed },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}
