import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CoveredEdge } from './Page';

export interface OverlayProps {
  label: string;
  /** Called for Escape and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A layer over the whole window that holds the focus while its screen is in view. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider onAccessibilityEscape={onClose}>
        <CoveredEdge value={null}>{children}</CoveredEdge>
      </SafeAreaProvider>
    </Modal>
  );
}
