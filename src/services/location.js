import * as Location from 'expo-location';

export const POSITION_TIMEOUT_MS = 10_000;
const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 500 };

const readPosition = async () =>
  (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });

// getCurrentPositionAsync has no timeout, and can wait forever indoors.
const readPositionWithTimeout = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Location timeout')), POSITION_TIMEOUT_MS);
    readPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const createLocationService = () => ({
  /** Resolves to `{ lat, lng }`, or to `{ failure }`: `denied`, `disabled` or `unavailable`. */
  requestPosition: async () => {
    try {
      // Checked first, because iOS reports the permission as denied while the services are off.
      if (!(await Location.hasServicesEnabledAsync())) return { failure: 'disabled' };
      const permission = await Location.requestForegroundPermissionsAsync();
      if (!permission.granted) return { failure: 'denied' };
      const { coords } = await readPositionWithTimeout();
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return { failure: 'unavailable' };
    }
  },
});
