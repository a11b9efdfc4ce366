import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildPlace } from '../../../dev/api-server/fixtures/places';
import { pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import { placeKeys } from '../../hooks/places';
import { queryClient } from '../../services/queryClient';

const openPlace = async (overrides) => {
  const place = buildPlace(overrides);
  apiServer.tables.places = [place];
  await renderApp({ path: `places/${place.placeId}` });
  await screen.findByText(place.name);
};

test.each([/^Call/, '(512) 555-0100'])('the button %s dials the number', async (buttonName) => {
  await openPlace({ phone: '(512) 555-0100' });

  await pressButton(buttonName);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5125550100');
});

test('has no Call button without a phone number', async () => {
  await openPlace({ phone: null });

  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test.each([
  ['hours', 'Hours unknown'],
  ['rating', 'Rating unknown'],
])('says that missing %s are unknown', async (field, expectedText) => {
  await openPlace({ [field]: null });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the opening period of a day', async () => {
  await openPlace({ hours: [{ weekday: 0, opens: '08:00', closes: '17:30' }] });

  expect(screen.getByText('8:00 AM – 5:30 PM')).toBeOnTheScreen();
});

test('shows the days without an opening period as closed', async () => {
  await openPlace({ hours: [{ weekday: 0, opens: '08:00', closes: '17:30' }] });

  expect(screen.getAllByText('Closed')).toHaveLength(6);
});

test('says that a place is open now', async () => {
  await openPlace({ isOpen: true });

  expect(screen.getByText('Open now')).toBeOnTheScreen();
});

test('hides the open status of a page that was cached an hour ago', async () => {
  const place = buildPlace({ isOpen: true });
  const updatedAt = Date.now() - 60 * 60_000;
  queryClient.setQueryData(placeKeys.detail(place.placeId), place, { updatedAt });
  apiServer.dropRequests();

  await openPlace();

  expect(screen.queryByText('Open now')).toBeNull();
});

test('says that a removed place is no longer available', async () => {
  await renderApp({ path: 'places/removed' });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
