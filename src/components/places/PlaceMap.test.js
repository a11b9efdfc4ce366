import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';

import { buildPlace } from '../../../dev/api-server/fixtures/places';
import { lightTheme } from '../../constants/theme';
import { ServicesContext } from '../../context/ServicesContext';
import { createMapService } from '../../services/map';
import PlaceMap, { MAP_TIMEOUT_MS } from './PlaceMap';

const mockMapHandle = { animateCamera: jest.fn(), animateToRegion: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => mockMapHandle);
    return <View testID="google-map" {...props} />;
  };
  return { __esModule: true, default: MapView, Marker: View };
});

const PLACES = [
  buildPlace({ name: 'West Clinic', lng: -98 }),
  buildPlace({ name: 'East Clinic', lng: -97 }),
];

const renderMap = ({ apiKey = 'test-key', onSelect } = {}) =>
  render(
    <ServicesContext value={{ map: createMapService(apiKey) }}>
      <ThemeProvider theme={lightTheme}>
        <PlaceMap places={PLACES} onSelect={onSelect} />
      </ThemeProvider>
    </ServicesContext>,
  );

const advanceToTimeout = () => act(() => jest.advanceTimersByTime(MAP_TIMEOUT_MS));

beforeEach(() => jest.useFakeTimers());

test('does not mount the native map without an API key', () => {
  renderMap({ apiKey: '' });

  expect(screen.queryByTestId('google-map')).toBeNull();
});

test('moves to a region that contains every place', () => {
  renderMap();

  fireEvent(screen.getByTestId('google-map'), 'mapReady');

  const [region] = mockMapHandle.animateToRegion.mock.lastCall;
  expect(region.longitude).toBe(-97.5);
  expect(region.longitudeDelta).toBeGreaterThan(1);
});

test('selects the place of a pressed marker', () => {
  const onSelect = jest.fn();
  renderMap({ onSelect });

  fireEvent.press(screen.getByLabelText('East Clinic'));

  expect(onSelect).toHaveBeenCalledWith(PLACES[1]);
});

test('replaces a map that has not loaded by the timeout', () => {
  renderMap();

  advanceToTimeout();

  expect(screen.getByText('The map didn’t load')).toBeOnTheScreen();
});

test('keeps a map that has loaded', () => {
  renderMap();
  fireEvent(screen.getByTestId('google-map'), 'mapLoaded');

  advanceToTimeout();

  expect(screen.getByTestId('google-map')).toBeOnTheScreen();
});
