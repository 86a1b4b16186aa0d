import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playHaptic } from './haptics';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export function showToast(message: string, action?: ToastAction, secondaryAction?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'success',
    text1: message,
    props: { action, secondaryAction },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showErrorToast(message: string): void {
  playHaptic('error');
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'error', text1: message, props: {}, visibilityTime: LONG_DURATION_MS });
}

export function hideToast(): void {
  Toast.hide();
}
