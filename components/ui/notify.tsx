import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageOptions } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, useTheme } from '@/components/theme';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';

import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Frame } from './layout';
import { NOTICE_LOOKS, type Action, type NoticeKind } from './Notice';
import { Text } from './Text';
import { useReducedMotion } from './useReducedMotion';

export interface NotifyOptions {
  kind?: NoticeKind;
  action?: Action;
}

type Notification = MessageOptions & NotifyOptions;

const BRIEF_MS = 2500;
/** Long enough to read an error, or to reach a button with a screen reader. */
const LONG_MS = 8000;

/** The last one mounted is on top: an overlay hides the root's. */
const hosts: FlashMessage[] = [];

/** Shows a short notice over the screen, and announces it. Its testID is `notification`. */
export function notify(message: string, { kind = 'info', action }: NotifyOptions = {}): void {
  const duration = action || kind === 'error' ? LONG_MS : BRIEF_MS;
  const notification: Notification = { message, kind, action, duration };
  hosts.at(-1)?.showMessage(notification);
  announce(action ? `${message}. ${action.label}` : message);
}

function dismiss(): void {
  hosts.at(-1)?.hideMessage();
}

function Toast({ message: notification }: { message: Notification }): ReactElement {
  const { message, kind = 'info', action } = notification;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const look = NOTICE_LOOKS[kind];
  return (
    <View style={[styles.layer, { marginTop: top, marginLeft: left, marginRight: right }]}>
      <Frame
        style={[styles.toast, { backgroundColor: colors.raised, borderColor: colors[look.tone] }]}
      >
        <Icon name={look.icon} tone={look.tone} size={20} />
        <Text variant="small" testID="notification" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            variant="quiet"
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
      </Frame>
    </View>
  );
}

/** Where notices appear. One stands at the root, and one in each full-screen overlay. */
export function NotificationHost(): ReactElement {
  const ref = useRef<FlashMessage>(null);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    const host = ref.current;
    if (!host) return;
    hosts.push(host);
    return () => void hosts.splice(hosts.indexOf(host), 1);
  }, []);

  return (
    <FlashMessage
      ref={ref}
      canRegisterAsDefault={false}
      // Its animation asks for the native driver, which browsers lack.
      animated={Platform.OS !== 'web' && !reducedMotion}
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  // Below the title bar, so that a notice's action never takes a tap meant for one of its buttons.
  layer: {
    alignItems: 'center',
    padding: space.xs,
    paddingTop: size.key + space.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.content,
    paddingLeft: space.md,
  },
  message: { flex: 1, padding: space.sm },
});
