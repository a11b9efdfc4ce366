import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import {
  ACETAMINOPHEN_INGREDIENT,
  buildAsNeededMedication,
  buildDoseRecord,
  buildMedication,
  OTHER_CAREGIVER,
} from '../../../dev/api-server/fixtures/medications';
import { getIsoTime, TODAY } from '../../../dev/testing/doseFixtures';
import {
  addMorningRecord,
  expectText,
  foregroundApp,
  launchApp,
  phone,
  restartApp,
  setClock,
  setMedications,
  waitForFirstTrigger,
} from '../../../dev/testing/doseScenario';
import { fillFields, findHeading, pressButton } from '../../../dev/testing/interactions';
import { apiServer, setOffline } from '../../../dev/testing/renderApp';

const waitForRecords = (expectedRecords) =>
  waitFor(() => expect(apiServer.tables.doseRecords).toMatchObject(expectedRecords));

describe('schedule', () => {
  test('at 21:00 in Los Angeles, the 20:00 dose of a course that ends today is under Today', async () => {
    const timeZone = 'America/Los_Angeles';
    setClock('21:00', 0, timeZone);
    apiServer.tables.babies = [buildBaby({ timeZone })];
    setMedications([buildMedication({ endDate: TODAY })], { dayCount: 1, timeZone });

    await launchApp();

    await findHeading('Today');
    await expectText('8:00 PM · day 4 of 4');
    await expectText('Day 4 of 4');
  });

  test('the day strip opens another day', async () => {
    await launchApp();

    fireEvent.press(await screen.findByRole('radio', { name: 'Tuesday, January 12' }));

    expect(await findHeading('Tomorrow')).toBeOnTheScreen();
  });

  test('a double tap records one dose', async () => {
    setClock('08:05');
    await launchApp();
    const button = await screen.findByRole('button', { name: 'Mark taken: Amoxicillin' });

    fireEvent.press(button);
    fireEvent.press(button);

    await expectText(/^By you at 8:0\d AM$/);
    expect(apiServer.tables.doseRecords).toHaveLength(1);
  });

  test('a missed dose is recorded with its real time', async () => {
    setClock('12:00');
    await launchApp();

    for (const name of [/Missed/, 'Given earlier', /Time given/]) await pressButton(name);
    await fillFields({ 'Picker value': '08:20' });
    for (const name of ['Done', 'Record at this time']) await pressButton(name);

    await waitForRecords([{ scheduledAt: getIsoTime('08:00'), actedAt: getIsoTime('08:20') }]);
  });

  test('a missed dose that is given now has the current amount', async () => {
    setClock('12:00');
    apiServer.tables.medications = [buildMedication({ doseAmount: 2 })];
    await launchApp();

    await pressButton(/Missed/);
    await pressButton('Given just now');

    await waitForRecords([{ doseAmount: 2 }]);
  });

  test('a time in the future is refused', async () => {
    setClock('08:30');
    await launchApp();

    for (const name of [/Due now/, 'Given earlier', /Time given/]) await pressButton(name);
    await fillFields({ 'Picker value': '20:20' });
    for (const name of ['Done', 'Record at this time']) await pressButton(name);

    await expectText(/That time hasn’t come yet/);
  });

  test('recording the evening dose in the morning asks first', async () => {
    await launchApp();

    await pressButton('8:00 PM');
    await pressButton('Given just now');

    expect(await findHeading('Record this dose early?')).toBeOnTheScreen();
  });

  test('an open sheet shows another caregiver’s record as it arrives', async () => {
    setClock('08:05');
    await launchApp();
    await pressButton(/Due now/);
    addMorningRecord({ actedAt: getIsoTime('08:04'), recordedBy: OTHER_CAREGIVER });

    phone.push.emit({ type: 'changed', resource: 'doses' });

    await expectText('Taken by Sam at 8:04 AM');
  });

  test('a record of a deleted account is attributed to another caregiver', async () => {
    addMorningRecord({ actedAt: getIsoTime('06:55'), recordedBy: null });

    await launchApp();

    await expectText('By another caregiver at 6:55 AM');
  });

  test('Home records the due dose', async () => {
    setClock('08:05');
    await launchApp({ path: '' });

    await pressButton('Mark taken: Amoxicillin');

    await waitForRecords([{ scheduledAt: getIsoTime('08:00'), status: 'taken' }]);
  });
});

describe('offline', () => {
  test('the schedule opens from the cache three days later', async () => {
    await launchApp();
    await setOffline(true);
    setClock('09:01', 3);

    await restartApp();

    await expectText('Missed');
    await expectText('Pending');
  });

  test('a day beyond the cache is not shown as free of doses', async () => {
    await launchApp();
    await setOffline(true);
    setClock('07:00', 9);

    await restartApp();

    await expectText(/This day hasn’t loaded yet/);
  });

  test.each(['medications', ''])('"/%s" shows a shared baby’s last sync', async (path) => {
    apiServer.tables.babies = [buildBaby({ isShared: true })];
    await launchApp({ path });

    await setOffline(true);

    await expectText(/Last synced at 7:0\d AM\. Check with the other caregiver/);
  });
});

describe('as needed', () => {
  const addRecordBySam = () =>
    apiServer.tables.doseRecords.push(
      buildDoseRecord(buildAsNeededMedication(), {
        actedAt: getIsoTime('05:10'),
        recordedBy: OTHER_CAREGIVER,
      }),
    );

  beforeEach(() => setMedications([buildAsNeededMedication()]));

  test('the card shows the last dose, the count and the earliest next time', async () => {
    addRecordBySam();

    await launchApp();

    await expectText('Last given by Sam at 5:10 AM');
    await expectText('1 of 5 doses in 24 hours');
    await expectText('Not before 9:10 AM');
  });

  test('the card counts a scheduled product with the same ingredient', async () => {
    const combination = buildMedication({
      displayName: 'Hycet',
      ingredients: [ACETAMINOPHEN_INGREDIENT],
    });
    setMedications([buildAsNeededMedication(), combination]);
    addMorningRecord({ actedAt: getIsoTime('06:55') });

    await launchApp();

    await expectText('Same ingredient as Hycet, given by you at 6:55 AM');
  });

  test('one tap records a dose offline', async () => {
    await launchApp();
    await setOffline(true);

    await pressButton('Record dose: Acetaminophen');

    await expectText('1 of 5 doses in 24 hours');
  });

  test('a dose that is too soon gets a warning with Poison Control’s number first', async () => {
    addRecordBySam();
    await launchApp();

    await pressButton('Record dose: Acetaminophen');

    await expectText(/need at least 4 hours.*1-800-222-1222/);
    expect(apiServer.listRequests('POST /dose-records')).toEqual([]);
  });

  test('a dose that was too soon can still be recorded', async () => {
    addRecordBySam();
    await launchApp();

    await pressButton('Record dose: Acetaminophen');
    await pressButton('I gave it. Record it');

    await waitForRecords([{ recordedBy: OTHER_CAREGIVER }, { scheduledAt: null, doseAmount: 2.5 }]);
  });
});

describe('when the phone is in another time zone', () => {
  beforeEach(async () => {
    apiServer.tables.babies = [buildBaby({ timeZone: 'America/Chicago' })];
    await launchApp();
  });

  test('the schedule moves after the caregiver agrees', async () => {
    await pressButton('Move the schedule');

    await waitFor(() => expect(apiServer.tables.babies[0].timeZone).toBe('America/New_York'));
  });

  test('the reminders follow the moved schedule without a live update', async () => {
    setMedications([buildMedication({ times: ['09:00'] })]);

    await pressButton('Move the schedule');

    await waitForFirstTrigger('09:00');
  });

  test('a declined move is not asked again', async () => {
    await pressButton('Keep Chicago time');

    await restartApp();

    await expectText('Times are in Chicago time');
  });
});

describe('permissions', () => {
  test('denied notifications get a banner that opens settings', async () => {
    await launchApp({ permissions: { notifications: 'denied' } });

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the exact alarm banner goes away on return from its settings', async () => {
    await launchApp({ permissions: { exactAlarms: 'denied' } });
    await pressButton('Open alarm settings');

    foregroundApp();

    await waitFor(() => expect(screen.queryByText(/up to an hour late/)).toBeNull());
  });

  test('a caregiver who was never asked can allow notifications from the banner', async () => {
    await launchApp({ permissions: { notifications: 'undetermined' } });

    await pressButton('Allow notifications');

    await waitFor(() => expect(screen.queryByText('Reminders are off')).toBeNull());
  });

  test('Account sends a test reminder', async () => {
    await launchApp({ path: 'account' });

    await pressButton('Send a test reminder');
    setClock('07:10');

    await expectText('Reminders are working');
  });
});
