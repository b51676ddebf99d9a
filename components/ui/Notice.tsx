import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space, useTheme } from '@/components/theme';
import { announce } from '@/services/device/announce';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Frame } from './layout';
import { Text } from './Text';

export type NoticeKind = 'info' | 'error' | 'success';

export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

export interface NoticeProps {
  message: string;
  kind?: NoticeKind;
  title?: string;
  icon?: IconName;
  action?: Action;
  /** The message's testID. */
  testID?: string;
  children?: ReactNode;
}

export const NOTICE_LOOKS = {
  info: { icon: 'information-outline', tone: 'muted' },
  error: { icon: 'alert-outline', tone: 'danger' },
  success: { icon: 'check', tone: 'success' },
} as const;

/** A note in the flow of a screen. An error is announced when it appears. */
export function Notice({
  message,
  kind = 'info',
  title,
  icon,
  action,
  testID,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const look = NOTICE_LOOKS[kind];

  useEffect(() => {
    if (kind === 'error') announce(message);
  }, [kind, message]);

  return (
    <Frame
      style={[styles.box, { borderColor: kind === 'info' ? colors.hairline : colors[look.tone] }]}
    >
      <Icon name={icon ?? look.icon} tone={look.tone} size={20} />
      <Column $grow $gap="xs">
        {title && <Text variant="label">{title}</Text>}
        <Text variant="small" tone={kind === 'error' ? 'danger' : 'text'} testID={testID}>
          {message}
        </Text>
        {children}
        {action && <Button {...action} style={styles.action} />}
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, padding: space.md },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
