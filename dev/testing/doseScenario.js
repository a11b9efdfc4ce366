// Importing this module starts each test at 07:00 with Bean's amoxicillin, due at 08:00 and 20:00.
import { focusManager } from '@tanstack/react-query';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../src/services/queryClient';
import { registerBackgroundHandlers } from '../../src/services/reminders/backgroundHandlers';
import { buildBaby } from '../api-server/fixtures/babies';
import { buildDoseRecord, buildMedication } from '../api-server/fixtures/medications';
import { buildDoseEvents, getInstant, getIsoTime } from './doseFixtures';
import { startFakeClock } from './fakeClock';
import { apiServer, renderApp, terminateApp } from './renderApp';

/** The fake services of the current test's phone. */
export let phone;

export const setClock = (...instantArguments) =>
  jest.setSystemTime(getInstant(...instantArguments));

/** Replaces the server's medications, and gives them events. */
export const setMedications = (medications, eventOptions) => {
  apiServer.tables.medications = medications;
  apiServer.tables.doseEvents = medications.flatMap((row) => buildDoseEvents(row, eventOptions));
};

const TWIN = buildBaby({ id: '00000000-0000-4000-8000-0000000000b2', nickname: 'Pip' });

export const addTwin = ({ beanTimes, pipTimes }) => {
  apiServer.tables.babies.push(TWIN);
  setMedications(
    [
      buildMedication({ times: beanTimes }),
      buildMedication({
        id: '00000000-0000-4000-8000-0000000000e3',
        babyId: TWIN.id,
        times: pipTimes,
      }),
    ],
    { dayCount: 7 },
  );
};

export const listNotifications = () => [
  ...phone.notifications.listScheduled(),
  ...phone.notifications.listDisplayed(),
];

/** Adds a record of today's 08:00 dose to the server. */
export const addMorningRecord = (overrides) =>
  apiServer.tables.doseRecords.push(
    buildDoseRecord(buildMedication(), { scheduledAt: getIsoTime('08:00'), ...overrides }),
  );

/** Opens the app signed in, and waits until its requests have finished. */
export const launchApp = async (options) => {
  ({ services: phone } = await renderApp({ path: 'medications', isSignedIn: true, ...options }));
  await waitFor(() => {
    expect(apiServer.listRequests('GET /dose-events')).not.toHaveLength(0);
    expect(queryClient.isFetching()).toBe(0);
  });
};

/** Leaves what the system starts for a notification action: the entry file, with no component. */
export const closeApp = async () => {
  await cleanupAsync();
  terminateApp();
  registerBackgroundHandlers({ ...phone });
};

export const restartApp = async () => {
  await closeApp();
  ({ services: phone } = await renderApp({ path: 'medications', services: phone }));
};

export const foregroundApp = () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
};

export const listTriggerTimes = () =>
  phone.notifications.listScheduled().map(({ timestamp }) => new Date(timestamp));

export const waitForFirstTrigger = (...instantArguments) =>
  waitFor(() => expect(listTriggerTimes()[0]).toEqual(getInstant(...instantArguments)));

/** Moves the clock to `clockTime`, and returns the notification that is then on screen. */
export const deliverReminder = async (clockTime) => {
  await waitForFirstTrigger(clockTime);
  setClock(clockTime);
  phone.notifications.deliverDueTriggers();
  return phone.notifications.listDisplayed().at(-1);
};

export const waitForRecords = (expectedRecords) =>
  waitFor(() => expect(apiServer.tables.doseRecords).toMatchObject(expectedRecords));

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

beforeEach(() => {
  startFakeClock(getInstant('07:00'));
  apiServer.tables.babies = [buildBaby()];
  setMedications([buildMedication()]);
});
