import AsyncStorage from '@react-native-async-storage/async-storage';

import { startApiServer } from '../../dev/api-server';
import { buildUser } from '../../dev/api-server/fixtures/users';
import { SESSION_TOKEN } from '../../dev/api-server/responses';
import { createFakeTokenStorage } from '../../dev/services/fakeTokenStorage';
import { fetchCurrentUser } from '../api/accounts';
import { apiClient } from '../api/client';
import { fetchSymptoms } from '../api/symptoms';
import { queryClient } from './queryClient';
import { PERSIST_FOR_USER, setPersistedQueryData, stopPersistingQueries } from './queryPersistence';
import { getSession, restoreSession, signOut, startSession } from './session';
import { getUserKey, readValue, writeValue } from './storage';

const user = buildUser();
const QUEUE_KEY = getUserKey(user.id, 'queue');
const ALL_KEPT = { cache: true, queue: true, notifications: true, photos: true };
const NONE_KEPT = { cache: false, queue: false, notifications: false, photos: false };

let apiServer;
let services;

const launchApp = async () => {
  stopPersistingQueries();
  queryClient.clear();
  services = {
    crashReporter: { reportError: jest.fn() },
    notifications: { cancelAll: jest.fn(async () => {}) },
    photos: { clearCache: jest.fn(async () => {}) },
    tokenStorage: createFakeTokenStorage(),
  };
  await restoreSession(services);
};

const describeKeptData = async () => ({
  cache: queryClient.getQueryData(['babies']) !== undefined,
  queue: (await readValue(QUEUE_KEY)) !== null,
  notifications: services.notifications.cancelAll.mock.calls.length === 0,
  photos: services.photos.clearCache.mock.calls.length === 0,
});

const sendRejectedRequest = () => expect(fetchCurrentUser()).rejects.toMatchObject({ status: 401 });

const expireToken = async () => {
  await startSession(services, { token: 'expired', user });
  await sendRejectedRequest();
};

beforeEach(async () => {
  await AsyncStorage.clear();
  apiServer = await startApiServer();
  apiClient.defaults.baseURL = apiServer.url;
  await launchApp();
  await startSession(services, { token: SESSION_TOKEN, user });
  setPersistedQueryData({ queryKey: ['babies'], ...PERSIST_FOR_USER }, []);
  await writeValue(QUEUE_KEY, ['unsent']);
});

afterEach(() => apiServer.close());

test('the session survives a restart', async () => {
  await launchApp();

  expect(await fetchCurrentUser()).toEqual(getSession().user);
});

test('the session is restored by the next call after storage was unreadable', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('storage is locked'));
  await expect(launchApp()).rejects.toThrow('storage is locked');

  await restoreSession(services);

  expect(await describeKeptData()).toEqual(ALL_KEPT);
});

test('signing out removes the user’s data when the session cannot be written', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await signOut(services);

  expect(await describeKeptData()).toEqual(NONE_KEPT);
});

test('the token is not sent with the cacheable symptom list', async () => {
  await fetchSymptoms();

  expect(apiServer.listRequests()[0].headers.authorization).toBeUndefined();
});

test('a token that survived a reinstall is not sent', async () => {
  await AsyncStorage.clear();
  await services.tokenStorage.writeToken(SESSION_TOKEN);
  await launchApp();

  await sendRejectedRequest();

  expect(apiServer.listRequests()[0].headers.authorization).toBeUndefined();
});

test('a 401 expires the session', async () => {
  await expireToken();

  expect(getSession()).toEqual({ user, isSignedIn: false });
});

test('an expired session keeps the user’s data', async () => {
  await expireToken();

  expect(await describeKeptData()).toEqual(ALL_KEPT);
});

test('a late 401 for an earlier token does not expire the new session', async () => {
  await startSession(services, { token: 'expired', user });
  apiServer.delayRequests(200);
  const rejectedRequest = sendRejectedRequest();
  await new Promise((resolve) => setTimeout(resolve));

  await startSession(services, { token: SESSION_TOKEN, user });
  await rejectedRequest;

  expect(getSession().isSignedIn).toBe(true);
});

test('a failed read of the token is not a sign-out', async () => {
  await launchApp();
  jest.spyOn(services.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('locked'));

  await sendRejectedRequest();

  expect(await fetchCurrentUser()).toEqual(user);
});

test('signing in again as the same user keeps their data', async () => {
  await expireToken();

  await startSession(services, { token: SESSION_TOKEN, user });

  expect(await describeKeptData()).toEqual(ALL_KEPT);
});

test('signing in as someone else removes the previous user’s data', async () => {
  await expireToken();

  await startSession(services, { token: SESSION_TOKEN, user: buildUser({ id: 'other' }) });

  expect(await describeKeptData()).toEqual(NONE_KEPT);
});

test('signing out offline removes the token', async () => {
  apiServer.dropRequests();

  await signOut(services);

  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('signing out offline removes the user’s data', async () => {
  apiServer.dropRequests();

  await signOut(services);

  expect(await describeKeptData()).toEqual(NONE_KEPT);
});

test('one failed removal does not stop the others', async () => {
  jest.spyOn(services.tokenStorage, 'deleteToken').mockRejectedValueOnce(new Error('locked'));

  await signOut(services);

  expect(await describeKeptData()).toEqual(NONE_KEPT);
});
