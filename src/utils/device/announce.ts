import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
