import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildMedication, OTHER_CAREGIVER } from '../../../dev/api-server/fixtures/medications';
import { getInstant, getIsoTime } from '../../../dev/testing/doseFixtures';
import {
  addMorningRecord,
  closeApp,
  deliverReminder,
  expectText,
  foregroundApp,
  launchApp,
  listTriggerTimes,
  phone,
  restartApp,
  setClock,
  setMedications,
  waitForFirstTrigger,
} from '../../../dev/testing/doseScenario';
import { fillFields, findHeading, pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline } from '../../../dev/testing/renderApp';
import { reconcileReminders } from './reconcileReminders';

const PHOTO_URI = 'https://api.tendling.example/medications/1/photo?version=1';
const TWIN = buildBaby({ id: '00000000-0000-4000-8000-0000000000b2', nickname: 'Pip' });

const addTwin = ({ beanTimes, pipTimes }) => {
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

const listNotifications = () => [
  ...phone.notifications.listScheduled(),
  ...phone.notifications.listDisplayed(),
];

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

describe('with the app closed', () => {
  let reminder;

  beforeEach(async () => {
    await launchApp();
    reminder = await deliverReminder('08:00');
    await closeApp();
  });

  test.each(['taken', 'skipped'])('the %s action records the dose', async (status) => {
    await phone.notifications.press(reminder.id, status);

    expect(apiServer.tables.doseRecords).toMatchObject([
      { status, scheduledAt: getIsoTime('08:00'), doseAmount: 4.5 },
    ]);
  });

  test('the taken action works offline', async () => {
    await setOffline(true);

    await phone.notifications.press(reminder.id, 'taken');

    await restartApp();
    await expectText('1 of 2 taken');
  });

  test('an action that cannot be saved says so', async () => {
    phone.crashReporter.reportError = jest.fn();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await phone.notifications.press(reminder.id, 'taken');

    expect(phone.notifications.listDisplayed()[0].body).toContain('That wasn’t saved');
  });

  test('a snoozed reminder repeats in 10 minutes, also after a restart', async () => {
    await phone.notifications.press(reminder.id, 'snooze');
    await phone.notifications.cancelAll();

    await restartApp();

    await waitFor(() => expect(listTriggerTimes()[0].toISOString()).toContain('2027-01-11T13:10'));
  });

  test('dismissing a notification changes nothing', async () => {
    const expectedTimes = listTriggerTimes();

    phone.notifications.dismiss(reminder.id);

    await restartApp();
    await expectText('Due now');
    expect(listTriggerTimes()).toEqual(expectedTimes);
  });

  test('the background task schedules the days that the server has added', async () => {
    setMedications([buildMedication()], { dayCount: 9 });

    await phone.backgroundTask.runTask();

    expect(listTriggerTimes()).toContainEqual(getInstant('20:00', 8));
  });

  test('the background task announces a double dose once', async () => {
    addMorningRecord();
    addMorningRecord({ recordedBy: OTHER_CAREGIVER });
    const display = jest.spyOn(phone.notifications, 'display');

    await phone.backgroundTask.runTask();
    await phone.backgroundTask.runTask();

    expect(display.mock.calls).toMatchObject([[{ title: 'Bean: possible double dose' }]]);
  });

  test('a corrected amount replaces the displayed reminder of the old amount', async () => {
    setMedications([buildMedication({ doseAmount: 0.45 })]);

    await phone.backgroundTask.runTask();

    expect(phone.notifications.listDisplayed()).toMatchObject([{ data: { doseAmount: '0.45' } }]);
  });

  test('an action applies another caregiver’s new amount to the next reminder', async () => {
    setMedications([buildMedication({ doseAmount: 3 })]);

    await phone.notifications.press(reminder.id, 'taken');

    expect(phone.notifications.listScheduled()[0].title).toBe('Bean: Amoxicillin · 3\u00A0mL');
  });

  test('the taken action of a removed member leaves only a report of the dose', async () => {
    apiServer.tables.babies = [];
    setMedications([]);

    await phone.notifications.press(reminder.id, 'taken');

    expect(listNotifications()).toMatchObject([{ title: 'Not saved: Amoxicillin · 4.5\u00A0mL' }]);
  });

  test('a press that launches the app opens the schedule', async () => {
    await phone.notifications.press(reminder.id);

    await renderApp({ services: phone });

    expect(await findHeading('Medications')).toBeOnTheScreen();
  });

  test('the background task downloads a photo that another caregiver added', async () => {
    setMedications([buildMedication({ pillPhotoUri: PHOTO_URI })]);

    await phone.backgroundTask.runTask();

    expect(phone.photos.listDownloadedUris()).toEqual([PHOTO_URI]);
  });

  test('a removed member loses the reminders at the next sync', async () => {
    apiServer.tables.babies = [];

    await phone.backgroundTask.runTask();

    expect(listNotifications()).toEqual([]);
  });
});

test('pressing a reminder opens that baby’s schedule', async () => {
  addTwin({ beanTimes: ['20:00'], pipTimes: ['08:00'] });
  await launchApp({ path: '' });
  const reminder = await deliverReminder('08:00');

  await phone.notifications.press(reminder.id);

  expect(await screen.findByRole('radio', { name: 'Pip', checked: true })).toBeOnTheScreen();
});

describe('the photo of a baby who is not on screen', () => {
  const waitForDownloads = (expectedUris) =>
    waitFor(() => expect(phone.photos.listDownloadedUris()).toEqual(expectedUris));

  beforeEach(async () => {
    addTwin({ beanTimes: ['20:00'], pipTimes: ['08:00'] });
    apiServer.tables.medications[1].pillPhotoUri = PHOTO_URI;
    await launchApp();
  });

  test('is downloaded with the schedule', async () => {
    await waitForDownloads([PHOTO_URI]);
  });

  test('is deleted when the baby is removed', async () => {
    await waitForDownloads([PHOTO_URI]);
    apiServer.tables.babies.pop();

    phone.push.emit({ type: 'changed', resource: 'babies' });

    await waitForDownloads([]);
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
