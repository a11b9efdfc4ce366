import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildLocation, buildPlace } from '../../../dev/api-server/fixtures/places';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { searchLocation } from '../../../dev/testing/placeSearch';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';

const getLastSearch = () => apiServer.listRequests('GET /places').at(-1).query;

const openResults = async (options) => {
  await renderApp({ path: 'doctors', ...options });
  await pressButton('Use my location');
  await screen.findByRole('button', { name: /^Specialty/ });
};

beforeEach(() => {
  apiServer.tables.places = [
    buildPlace({ name: 'Juniper Pediatrics' }),
    buildPlace({ name: 'Larkspur Clinic', distanceKm: 3.4, isApproximate: true }),
  ];
  apiServer.tables.locations.set('78701', { location: buildLocation(), choices: [] });
});

describe('location', () => {
  test('sends the position of the phone with three decimals', async () => {
    await openResults();

    expect(getLastSearch()).toMatchObject({ lat: '30.267', lng: '-97.743' });
  });

  test.each(['denied', 'disabled', 'unavailable'])(
    'falls back to typed search when the position is %s',
    async (failure) => {
      await renderApp({ path: 'doctors', permissions: { location: failure } });
      await pressButton('Use my location');
      await screen.findByText(/Type a zip code or city instead/);

      await searchLocation(' 78701 ');

      expect(await screen.findByText('Juniper Pediatrics')).toBeOnTheScreen();
    },
  );

  test('links to the settings when the permission is denied', async () => {
    await renderApp({ path: 'doctors', permissions: { location: 'denied' } });
    await pressButton('Use my location');

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('makes typing the main action when the permission is denied', async () => {
    await renderApp({ path: 'doctors', permissions: { location: 'denied' } });

    await pressButton('Use my location');

    expect(
      await screen.findByRole('button', { name: 'Type a zip code or city' }),
    ).toBeOnTheScreen();
  });

  test('refuses a 4-digit zip code without a request', async () => {
    await renderApp({ path: 'doctors' });

    await searchLocation('1234');

    expect(await screen.findByText('A zip code must be exactly 5 digits.')).toBeOnTheScreen();
    expect(apiServer.listRequests('GET /locations')).toEqual([]);
  });

  test('keeps the typed text under the server’s refusal', async () => {
    await renderApp({ path: 'doctors' });

    await searchLocation('Atlantis');

    await screen.findByText(/We couldn’t find that city/);
    expect(screen.getByDisplayValue('Atlantis')).toBeOnTheScreen();
  });

  test('searches around the city chosen for an ambiguous name', async () => {
    const choices = [
      buildLocation({ label: 'Portland, OR', lat: 45.5 }),
      buildLocation({ label: 'Portland, ME', lat: 43.7 }),
    ];
    apiServer.tables.locations.set('Portland', { location: null, choices });
    await renderApp({ path: 'doctors' });
    await searchLocation('Portland');

    await pressControl('radio', 'Portland, ME');

    await waitFor(() => expect(getLastSearch().lat).toBe('43.7'));
  });

  test('restores the typed location after a restart', async () => {
    await renderApp({ path: 'doctors' });
    await searchLocation('78701');
    await screen.findByText('Juniper Pediatrics');
    terminateApp();
    await setOffline(true);

    await renderApp({ path: 'doctors' });

    expect(screen.getByDisplayValue('Austin, TX 78701')).toBeOnTheScreen();
  });

  test('ignores a position that arrives after a typed search', async () => {
    let resolvePosition;
    const position = new Promise((resolve) => (resolvePosition = resolve));
    await renderApp({
      path: 'doctors',
      services: { location: { requestPosition: () => position } },
    });
    await pressButton('Use my location');
    await searchLocation('78701');
    await screen.findByText('Juniper Pediatrics');

    resolvePosition({ lat: 40, lng: -74 });
    await pressControl('radio', 'Hospitals');

    expect(await screen.findByText(/of Austin, TX 78701/)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('prefills the specialty from the route', async () => {
    await openResults({ path: 'doctors?specialty=pediatric_dermatology' });

    expect(getLastSearch()).toMatchObject({ kind: 'doctor', specialty: 'pediatric_dermatology' });
  });

  test('ignores an unknown specialty in a deep link', async () => {
    await openResults({ path: 'doctors?specialty=astrology' });

    expect(getLastSearch().specialty).toBeUndefined();
  });

  test('searches for the chosen specialty', async () => {
    await openResults();
    await pressButton('Specialty: All specialties');

    await pressControl('radio', /^Urgent care/);

    await waitFor(() => expect(getLastSearch().specialty).toBe('urgent_care'));
  });

  test('drops the specialty when the kind changes', async () => {
    await openResults({ path: 'doctors?specialty=pediatrician' });

    await pressControl('radio', 'Pharmacies');

    await waitFor(() => expect(getLastSearch().kind).toBe('pharmacy'));
    expect(getLastSearch().specialty).toBeUndefined();
  });
});

describe('results', () => {
  test('selects the marker of a tapped row', async () => {
    await openResults();

    fireEvent.press(screen.getByText('Larkspur Clinic'));

    expect(screen.getByRole('radio', { name: 'Map pin: Larkspur Clinic' })).toBeChecked();
  });

  test('selects the row of a tapped marker', async () => {
    await openResults();

    await pressControl('radio', 'Map pin: Larkspur Clinic');

    expect(screen.getByRole('button', { name: 'Call Larkspur Clinic' })).toBeOnTheScreen();
  });

  test('lists places when the app has no map', async () => {
    await openResults({ services: { map: { MapCanvas: null } } });

    expect(screen.getByText('Larkspur Clinic')).toBeOnTheScreen();
  });

  test('shows the street of a pharmacy', async () => {
    apiServer.tables.places = [buildPlace({ kind: 'pharmacy', rating: null })];
    await openResults();

    await pressControl('radio', 'Pharmacies');

    expect(await screen.findByText('100 Main St')).toBeOnTheScreen();
  });

  test('says that a search is empty', async () => {
    apiServer.tables.places = [];

    await openResults();

    expect(screen.getByText('No places found; widen your search.')).toBeOnTheScreen();
  });

  test('widens an empty search to the radius that the server names', async () => {
    apiServer.tables.minRadiusKm = 200;
    await openResults();

    await pressButton('Search within 124 mi');

    expect(await screen.findByText('Juniper Pediatrics')).toBeOnTheScreen();
  });

  test('offers Maps after a server error', async () => {
    apiServer.failRequests('GET /places');
    await renderApp({ path: 'doctors?kind=pharmacy' });
    await pressButton('Use my location');

    await pressButton('Search in Maps');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/=pharmacy$/));
  });

  test('loads the list on Retry after a connection failure', async () => {
    await renderApp({ path: 'doctors' });
    await setOffline(true);
    await pressButton('Use my location');
    await screen.findByText('You’re offline');
    apiServer.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('Juniper Pediatrics')).toBeOnTheScreen();
  });
});
