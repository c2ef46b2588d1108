import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../i18n/errorMessages';

interface ToastOptions {
  detail?: string;
  onPress?: () => void;
}

const TOAST_DURATION_MS = 5000;

export function showToast(
  type: 'success' | 'info' | 'notification' | 'error',
  title: string,
  options: ToastOptions = {},
): void {
  // iOS has no live regions.
  AccessibilityInfo.announceForAccessibility([title, options.detail].filter(Boolean).join('\n'));
  Toast.show({
    type,
    text1: title,
    text2: options.detail,
    visibilityTime: TOAST_DURATION_MS,
    onPress: () => {
      Toast.hide();
      options.onPress?.();
    },
  });
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
