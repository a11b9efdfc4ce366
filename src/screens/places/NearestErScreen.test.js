import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildLocation, buildPlace } from '../../../dev/api-server/fixtures/places';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { searchLocation } from '../../../dev/testing/placeSearch';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const HOSPITAL_NAME = 'Bluebird Medical Center';

const expectEmergencyActions = () => {
  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find ER in Maps' })).toBeOnTheScreen();
};

const openFromDoctorsTab = async () => {
  await screen.findByRole('button', { name: /^Specialty/ });
  await pressControl('radio', 'Hospitals');
  await pressButton('Nearest ER');
};

beforeEach(() => {
  apiServer.tables.emergencyRooms = [buildPlace({ kind: 'hospital', name: HOSPITAL_NAME })];
});

describe('offers 911 and Maps', () => {
  test('with results', async () => {
    await renderApp({ path: 'nearest-er' });
    await screen.findByText(HOSPITAL_NAME);

    expectEmergencyActions();
  });

  test('while loading', async () => {
    apiServer.delayRequests(60_000);
    await renderApp({ path: 'nearest-er' });
    await screen.findByRole('progressbar', { name: 'Loading' });

    expectEmergencyActions();
  });

  test('without results', async () => {
    apiServer.tables.emergencyRooms = [];
    await renderApp({ path: 'nearest-er' });
    await screen.findByText('No ER in our list');

    expectEmergencyActions();
  });

  test('offline', async () => {
    apiServer.dropRequests();
    await renderApp({ path: 'nearest-er' });
    await screen.findByText('You’re offline');

    expectEmergencyActions();
  });

  test('without a location', async () => {
    await renderApp({ path: 'nearest-er', permissions: { location: 'denied' } });
    await screen.findByText('Where are you?');

    expectEmergencyActions();
  });
});

test.each([
  ['Call 911', /^tel:911$/],
  ['Find ER in Maps', /=emergency%20room$/],
])('%s opens its URL', async (label, expectedUrl) => {
  await renderApp({ path: 'nearest-er' });

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

test('searches from the phone’s position, not from the stored city', async () => {
  apiServer.tables.locations.set('Boston', { location: buildLocation({ lat: 42.3 }), choices: [] });
  await renderApp({ path: 'doctors' });
  await searchLocation('Boston');

  await openFromDoctorsTab();
  await screen.findByText(HOSPITAL_NAME);

  const requests = apiServer.listRequests('GET /emergency-rooms');
  expect(requests.map(({ query }) => query.lat)).toEqual(['30.267']);
});

test('discards an earlier position that the phone can no longer confirm', async () => {
  const { services } = await renderApp({ path: 'doctors' });
  await pressButton('Use my location');
  await screen.findByDisplayValue('My location');
  services.location.setStatus('unavailable');

  await openFromDoctorsTab();

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});
