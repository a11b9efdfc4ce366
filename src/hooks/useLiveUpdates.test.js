import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../dev/api-server/fixtures/babies';
import { buildUser } from '../../dev/api-server/fixtures/users';
import { apiServer, renderApp, terminateApp } from '../../dev/testing/renderApp';
import { queryClient } from '../services/queryClient';
import { PERSIST_FOR_USER, setPersistedQueryData } from '../services/queryPersistence';

const bean = buildBaby();
const pip = buildBaby({ id: '00000000-0000-4000-8000-0000000000b2', nickname: 'Pip' });

const openHome = async () => {
  apiServer.tables.babies = [bean, pip];
  const { services } = await renderApp({ isSignedIn: true });
  await screen.findByText('Bean');
  return services;
};

const cacheNotes = ({ id }) =>
  setPersistedQueryData({ queryKey: ['notes', { babyId: id }], ...PERSIST_FOR_USER }, 'cached');

const listStorageKeys = async ({ id }) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));

afterEach(() => focusManager.setFocused(undefined));

test('a guest opens no socket', async () => {
  const { services } = await renderApp();

  expect(services.push.getRegisteredToken()).toBeNull();
});

test('the socket is open only in the foreground', async () => {
  const { push } = await openHome();

  await act(async () => focusManager.setFocused(false));
  expect(push.getRegisteredToken()).toBeNull();

  await act(async () => focusManager.setFocused(true));
  expect(push.getRegisteredToken()).toBe(buildUser().pushToken);
});

test.each([{ type: 'changed', resource: 'babies' }, { type: 'connected' }])(
  '%j refetches the babies',
  async (message) => {
    const { push } = await openHome();
    apiServer.tables.babies = [{ ...bean, nickname: 'Beanie' }, pip];

    push.emit(message);

    expect(await screen.findByText('Beanie')).toBeOnTheScreen();
  },
);

test('losing access to a baby removes its cached data and no other baby’s', async () => {
  const { push } = await openHome();
  [bean, pip].forEach(cacheNotes);
  apiServer.tables.babies = [pip];

  push.emit({ type: 'changed', resource: 'babies' });

  await screen.findByText('Bean’s profile and reminders were removed.');
  expect(await listStorageKeys(bean)).toEqual([]);
  expect(queryClient.getQueryData(['notes', { babyId: pip.id }])).toBe('cached');
});

test('access lost while the app was closed is cleaned up at the next launch', async () => {
  const services = await openHome();
  cacheNotes(bean);
  terminateApp();
  apiServer.tables.babies = [pip];

  await renderApp({ services });

  await waitFor(async () => expect(await listStorageKeys(bean)).toEqual([]));
});
