import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes screen readers speak `message` when it appears or changes. */
export const useAnnouncement = (message) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
