import * as Linking from 'expo-linking';

import { buildPlace } from '../../dev/api-server/fixtures/places';
import { callPlace, openDirections } from './placeLinks';

const getDestination = () => decodeURIComponent(Linking.openURL.mock.lastCall[0].split('=').at(-1));

test('directions to an exact place use its coordinates', async () => {
  await openDirections(buildPlace({ lat: 30.27, lng: -97.74 }));

  expect(getDestination()).toBe('30.27,-97.74');
});

test('directions to a place located by its zip code use its street address', async () => {
  const address = '5th & Main St #2, Austin, TX 78701';

  await openDirections(buildPlace({ isApproximate: true, address }));

  expect(getDestination()).toBe(address);
});

test('directions replace a PO box with the name of the place', async () => {
  const address = 'PO Box 428, Jackson, WY 83001';

  await openDirections(buildPlace({ isApproximate: true, name: 'Teton Hospital', address }));

  expect(getDestination()).toBe('Teton Hospital, Jackson, WY 83001');
});

test('a call does not append the extension to the number', async () => {
  await callPlace(buildPlace({ phone: '(512) 555-0100 ext. 12' }));

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:5125550100');
});
