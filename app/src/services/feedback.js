import * as Haptics from 'expo-haptics';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './apiErrors';

const ACTION_TOAST_DURATION_MS = 8000;

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

/** Confirms a save with a haptic and a toast. `action` is `{ actionLabel, onAction }`. */
export function showSuccess(message, action) {
  playSuccessHaptic();
  Toast.show({
    type: 'success',
    text1: message,
    ...(action && { props: action, visibilityTime: ACTION_TOAST_DURATION_MS }),
  });
}

export function showErrorMessage(message) {
  Toast.show({ type: 'error', text1: message });
}

export function showError(error) {
  showErrorMessage(getErrorMessage(error));
}
