import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { space, useTheme } from '@/components/theme';
import { useTranslation } from '@/services/i18n';

import { Button } from './Button';
import { Row, Rule } from './layout';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface DialogProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  testID?: string;
  children: ReactNode;
}

export function Dialog({
  visible,
  title,
  onClose,
  actions,
  testID,
  children,
}: DialogProps): ReactElement | null {
  const { colors } = useTheme();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <SafeAreaView style={[styles.layer, styles.centre]}>
          <Sheet flush title={title} testID={testID} style={styles.sheet}>
            <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            {actions && (
              <>
                <Rule />
                <Row $wrap $gap="sm" $justify="flex-end" style={styles.actions}>
                  {actions}
                </Row>
              </>
            )}
          </Sheet>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** testIDs: `confirm-dialog`, `confirm`, `confirm-cancel`. */
export function ConfirmDialog({
  message,
  confirmLabel,
  destructive,
  onConfirm,
  onCancel,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialog}
      testID="confirm-dialog"
      onClose={onCancel}
      actions={
        <>
          <Button label={t('common.cancel')} testID="confirm-cancel" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            testID="confirm"
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text>{message}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  sheet: { width: '100%', maxWidth: 420, flexShrink: 1 },
  body: { padding: space.md, gap: space.md },
  actions: { padding: space.md },
});
