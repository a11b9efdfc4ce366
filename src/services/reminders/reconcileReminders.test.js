import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildMedication, OTHER_CAREGIVER } from '../../../dev/api-server/fixtures/medications';
import { getInstant } from '../../../dev/testing/doseFixtures';
import {
  addMorningRecord,
  addTwin,
  closeApp,
  deliverReminder,
  foregroundApp,
  launchApp,
  listNotifications,
  listTriggerTimes,
  phone,
  restartApp,
  setClock,
  waitForFirstTrigger,
} from '../../../dev/testing/doseScenario';
import { fillFields, pressButton } from '../../../dev/testing/interactions';
import { apiServer, setOffline } from '../../../dev/testing/renderApp';
import { reconcileReminders } from './reconcileReminders';

describe('reconciliation', () => {
  test('each future pending dose has one reminder', async () => {
    await launchApp();

    const eventTimes = apiServer.tables.doseEvents.map(({ scheduledAt }) => new Date(scheduledAt));
    await waitFor(() => expect(listTriggerTimes().slice(0, -1)).toEqual(eventTimes));
  });

  test('twins with 84 doses get the earliest reminders and the final notice', async () => {
    addTwin({
      beanTimes: ['08:00', '11:00', '14:00', '17:00', '20:00', '23:00'],
      pipTimes: ['08:30', '11:30', '14:30', '17:30', '20:30', '23:30'],
    });
    const eventTimes = apiServer.tables.doseEvents.map(({ scheduledAt }) => scheduledAt).sort();

    await launchApp();

    expect(eventTimes).toHaveLength(84);
    await waitFor(() =>
      expect(listTriggerTimes()).toEqual(eventTimes.slice(0, 49).map((time) => new Date(time))),
    );
    expect(listNotifications().at(-1).title).toBe('Open Tendling to keep your reminders');
  });

  test('recording a dose early cancels its reminder offline', async () => {
    setClock('07:30');
    await launchApp();
    await waitForFirstTrigger('08:00');
    await setOffline(true);

    await pressButton('8:00 AM');
    await pressButton('Given just now');

    await waitForFirstTrigger('20:00');
  });

  test('returning to the foreground restores triggers that the system dropped', async () => {
    await launchApp();
    await waitForFirstTrigger('08:00');
    await phone.notifications.cancelAll();

    foregroundApp();

    await waitForFirstTrigger('08:00');
  });

  test('an inexact alarm that is late is not cancelled', async () => {
    await launchApp();
    await waitForFirstTrigger('08:00');
    await closeApp();
    setClock('08:20');

    await phone.backgroundTask.runTask();

    expect(listTriggerTimes()[0]).toEqual(getInstant('08:00'));
  });

  test('another caregiver’s record removes the reminder from the screen', async () => {
    await launchApp();
    await deliverReminder('08:00');
    addMorningRecord({ recordedBy: OTHER_CAREGIVER });

    phone.push.emit({ type: 'changed', resource: 'doses' });

    await waitFor(() => expect(phone.notifications.listDisplayed()).toEqual([]));
  });

  test('an expired token keeps the reminders', async () => {
    await launchApp();
    await waitForFirstTrigger('08:00');
    await closeApp();
    apiServer.refuseRequests({ status: 401, message: 'Please sign in again.' });

    await phone.backgroundTask.runTask();

    expect(listTriggerTimes()).toHaveLength(17);
  });

  test('a schedule that cannot be loaded keeps its reminders', async () => {
    await launchApp();
    await waitForFirstTrigger('08:00');
    await AsyncStorage.multiRemove(
      (await AsyncStorage.getAllKeys()).filter((key) => key.includes('schedule')),
    );
    await setOffline(true);
    await restartApp();

    await reconcileReminders(phone);

    expect(listTriggerTimes()).toHaveLength(17);
  });
});

describe('no pending or displayed notification remains after', () => {
  test.each([
    [
      'deleting the medication',
      `medications/${buildMedication().id}`,
      'Delete',
      'Delete medication',
    ],
    ['ending the medication', `medications/${buildMedication().id}`, 'End', 'End medication'],
    ['deleting the profile', `baby?babyId=${buildBaby().id}`, 'Delete profile', 'Delete for good'],
    ['signing out', 'account', 'Sign out', 'Yes, sign out'],
  ])('%s', async (title, path, buttonName, confirmationName) => {
    await launchApp({ path });
    await deliverReminder('08:00');

    await pressButton(buttonName);
    await pressButton(confirmationName);

    await waitFor(() => expect(listNotifications()).toEqual([]));
  });

  test('deleting the account', async () => {
    await launchApp({ path: 'account/delete' });
    await deliverReminder('08:00');

    await fillFields({ Password: 'correct-horse-battery' });
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await waitFor(() => expect(listNotifications()).toEqual([]));
  });
});
