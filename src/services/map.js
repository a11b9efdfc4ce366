import { Platform } from 'react-native';

import { GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } from '../config/environment';
import GoogleMap from './GoogleMap';

/** `MapCanvas` is null without an API key: mounting the map would terminate the Android process. */
export const createMapService = (
  apiKey = Platform.select({ android: GOOGLE_MAPS_ANDROID_KEY, ios: GOOGLE_MAPS_IOS_KEY }),
) => ({ MapCanvas: apiKey ? GoogleMap : null });
