import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '../constants/typography';
import { connectQueryClientToDevice } from '../services/queryClient';
import { restoreSession } from '../services/session';

/** Returns true once the fonts and the cache have loaded or failed: the app must always open. */
export const useAppStartup = (services) => {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...MaterialCommunityIcons.font });
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    connectQueryClientToDevice();
    restoreSession(services)
      .catch(services.crashReporter.reportError)
      .finally(() => setIsRestored(true));
  }, [services]);

  return isRestored && (areFontsLoaded || fontError !== null);
};
