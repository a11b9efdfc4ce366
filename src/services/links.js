import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { showToast } from './toast';

export const APP_URL_PREFIX = 'tendling://';

/** Opens `url` in another app. Shows `failureMessage` when no app can open it. */
export const openUrl = async (url, failureMessage = 'We couldn’t open that link.') => {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(failureMessage);
  }
};

export const callPhoneNumber = (phoneNumber) =>
  openUrl(
    `tel:${phoneNumber.replace(/[^\d+]/g, '')}`,
    `The call didn’t start. Dial ${phoneNumber} from a phone.`,
  );

export const openAppSettings = async () => {
  try {
    await Linking.openSettings();
  } catch {
    showToast('Open your phone’s Settings, then choose Tendling.');
  }
};

/** Opens the share sheet. Shows `failureMessage` when it cannot open. */
export const shareText = async (message, failureMessage = 'We couldn’t open sharing.') => {
  try {
    await Share.share({ message });
  } catch {
    showToast(failureMessage);
  }
};
