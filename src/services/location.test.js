import * as Location from 'expo-location';

import { createLocationService, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const { requestPosition } = createLocationService();

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 30, longitude: -97 } });
});

test('returns the current position', async () => {
  expect(await requestPosition()).toEqual({ lat: 30, lng: -97 });
});

test('prefers a recent position, which needs no wait', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await requestPosition()).toEqual({ lat: 1, lng: 2 });
});

test('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestPosition()).toEqual({ failure: 'denied' });
});

test('reports disabled services although the permission then reads as denied', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestPosition()).toEqual({ failure: 'disabled' });
});

test('reports a native error as unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await requestPosition()).toEqual({ failure: 'unavailable' });
});

test('reports a timeout as unavailable', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = requestPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ failure: 'unavailable' });
});
