import { fireEvent, screen } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildMedication, OTHER_CAREGIVER } from '../../../dev/api-server/fixtures/medications';
import { getIsoTime, TODAY } from '../../../dev/testing/doseFixtures';
import {
  addMorningRecord,
  expectText,
  launchApp,
  phone,
  restartApp,
  setClock,
  setMedications,
  waitForRecords,
} from '../../../dev/testing/doseScenario';
import {
  findHeading,
  pickValue,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { apiServer, setOffline } from '../../../dev/testing/renderApp';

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

    await pressControl('radio', 'Tuesday, January 12');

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

    await pressButton(/Missed/);
    await pressButton('Given earlier');
    await pickValue(/Time given/, '08:20');
    await pressButton('Record at this time');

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

    await pressButton(/Due now/);
    await pressButton('Given earlier');
    await pickValue(/Time given/, '20:20');
    await pressButton('Record at this time');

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
