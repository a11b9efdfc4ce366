// Importing this module gives each test an empty phone and a new stand-in API server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiClient } from '../../src/api/client';
import { APP_URL_PREFIX } from '../../src/services/links';
import { queryClient } from '../../src/services/queryClient';
import { stopPersistingQueries } from '../../src/services/queryPersistence';
import { registerBackgroundHandlers } from '../../src/services/reminders/backgroundHandlers';
import { SESSION_KEY } from '../../src/services/session';
import { writeValue } from '../../src/services/storage';
import { startApiServer } from '../api-server';
import { findContractViolation } from '../api-server/contract';
import { buildUser } from '../api-server/fixtures/users';
import { SESSION_TOKEN } from '../api-server/responses';
import DevApp from '../DevApp';
import { createFakeServices } from '../services';

const DEFAULT_TIMEOUT_MS = apiClient.defaults.timeout;

configure({ asyncUtilTimeout: 15_000 });

// Garbage collection timers would keep Jest running after the last test.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, gcTime: Infinity },
});

/** The current test's stand-in API server. */
export let apiServer;

/** Unmounts the app and discards its memory. Storage stays, as after a process exit. */
export const terminateApp = () => {
  if (!screen.isDetached) screen.unmount();
  stopPersistingQueries();
  queryClient.clear();
};

/**
 * Launches the app on the deep link `path`, and returns `{ services }`. To restart, call
 * terminateApp and pass the earlier `services`.
 */
export const renderApp = async ({ path = '', isSignedIn = false, permissions, services } = {}) => {
  const appServices = { ...createFakeServices(permissions), ...services };
  if (isSignedIn) {
    await appServices.tokenStorage.writeToken(SESSION_TOKEN);
    await writeValue(SESSION_KEY, { user: buildUser(), isSignedIn: true });
  }
  Linking.getInitialURL.mockReturnValue(APP_URL_PREFIX + path);
  registerBackgroundHandlers(appServices);
  const view = render(<DevApp services={appServices} />);
  await waitFor(() => expect(view.queryAllByRole('heading')).not.toHaveLength(0));
  return { services: appServices };
};

/** Switches airplane mode. */
export const setOffline = async (isOffline) => {
  if (isOffline) apiServer.dropRequests();
  else apiServer.clearFaults();
  await act(async () => onlineManager.setOnline(!isOffline));
};

beforeEach(async () => {
  // Responses arrive over a real socket at any time, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  await AsyncStorage.clear();
  apiServer = await startApiServer();
  apiClient.defaults.baseURL = apiServer.url;
  apiClient.defaults.timeout = DEFAULT_TIMEOUT_MS;
  onlineManager.setOnline(true);
});

afterEach(async () => {
  terminateApp();
  jest.useRealTimers();
  // A stack transition leaves two nested frame callbacks, which must run before teardown.
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  await apiServer.close();
  expect(apiServer.listRequests().map(findContractViolation).filter(Boolean)).toEqual([]);
});
