import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say something, if one is on. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
