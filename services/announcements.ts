import { AccessibilityInfo } from 'react-native';

/** Speaks `message` after the current speech. VoiceOver interrupts it by default. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
