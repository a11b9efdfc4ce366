import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildReading } from '../../../dev/api-server/fixtures/healthLog';
import {
  buildMedication,
  OTHER_CAREGIVER,
  PHOTO_URI,
} from '../../../dev/api-server/fixtures/medications';
import { getInstant, getIsoTime } from '../../../dev/testing/doseFixtures';
import {
  addMorningRecord,
  addTwin,
  closeApp,
  deliverReminder,
  expectText,
  launchApp,
  listNotifications,
  listTriggerTimes,
  phone,
  restartApp,
  setMedications,
} from '../../../dev/testing/doseScenario';
import { findHeading } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline } from '../../../dev/testing/renderApp';
import { entryQueue } from '../healthLog/entryQueue';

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

    expect(phone.notifications.listDisplayed()).toMatchObject([
      { title: 'Amoxicillin', body: expect.stringContaining('That wasn’t saved') },
    ]);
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

  test('the background task sends a temperature that was recorded offline', async () => {
    const reading = buildReading();
    await entryQueue.appendOperation({ type: 'create', babyId: reading.babyId, record: reading });

    await phone.backgroundTask.runTask();

    expect(apiServer.tables.healthLogEntries).toEqual([reading]);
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
