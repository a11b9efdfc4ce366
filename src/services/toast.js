import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../api/errors';

const VISIBILITY_MS = 6000;

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export const showToast = (message, action) => {
  Toast.show({ type: 'message', text1: message, props: { action }, visibilityTime: VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showErrorToast = (error) => showToast(getErrorMessage(error));
