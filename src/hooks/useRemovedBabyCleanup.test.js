import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../dev/api-server/fixtures/babies';
import { apiServer, renderApp, terminateApp } from '../../dev/testing/renderApp';
import { PERSIST_FOR_USER, setPersistedQueryData } from '../services/queryPersistence';

const bean = buildBaby();
const pip = buildBaby({ id: '00000000-0000-4000-8000-0000000000b2', nickname: 'Pip' });

let services;

const cacheNotes = ({ id }) =>
  setPersistedQueryData({ queryKey: ['notes', { babyId: id }], ...PERSIST_FOR_USER }, 'cached');

const listStorageKeys = async ({ id }) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));

const removeBean = async () => {
  apiServer.tables.babies = [pip];
  services.push.emit({ type: 'changed', resource: 'babies' });
  await screen.findByText('Bean’s profile and reminders were removed.');
};

beforeEach(async () => {
  apiServer.tables.babies = [bean, pip];
  ({ services } = await renderApp({ isSignedIn: true }));
  await screen.findByText('Bean');
  [bean, pip].forEach(cacheNotes);
});

test('losing access to a baby removes its cached data', async () => {
  await removeBean();

  expect(await listStorageKeys(bean)).toEqual([]);
});

test('losing access to a baby keeps another baby’s cached data', async () => {
  await removeBean();

  expect(await listStorageKeys(pip)).toContainEqual(expect.stringContaining('notes'));
});

test('access lost while the app was closed is cleaned up at the next launch', async () => {
  terminateApp();
  apiServer.tables.babies = [pip];

  await renderApp({ services });

  await waitFor(async () => expect(await listStorageKeys(bean)).toEqual([]));
});
