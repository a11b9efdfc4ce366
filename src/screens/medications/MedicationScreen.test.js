import { waitFor } from '@testing-library/react-native';

import { buildDoseEvent, buildMedication } from '../../../dev/api-server/fixtures/medications';
import { getIsoTime, TODAY } from '../../../dev/testing/doseFixtures';
import {
  addMorningRecord,
  expectText,
  launchApp,
  listTriggerTimes,
  setClock,
  setMedications,
  waitForFirstTrigger,
  waitForRecords,
} from '../../../dev/testing/doseScenario';
import { pressButton } from '../../../dev/testing/interactions';
import { apiServer, setOffline } from '../../../dev/testing/renderApp';

const openMedication = () => launchApp({ path: `medications/${buildMedication().id}` });

test('the history includes doses from before the cached week', async () => {
  const fields = { scheduledAt: getIsoTime('20:00', -10), status: 'missed', recordedBy: null };
  apiServer.tables.doseHistory = [buildDoseEvent(buildMedication(), fields)];

  await openMedication();

  await expectText('Jan 1, 8:00 PM');
});

test('the last week of the history shows when older doses cannot be loaded', async () => {
  setClock('12:00');
  apiServer.dropRequests(`GET /medications/${buildMedication().id}/history`);

  await openMedication();

  await expectText('Today, 8:00 AM');
});

test('a record keeps its own amount after the medication’s has changed', async () => {
  addMorningRecord({ doseAmount: 1.875, actedAt: getIsoTime('06:55') });

  await openMedication();

  await expectText(/^1\.875 mL/);
});

test('a record is undone from the history', async () => {
  addMorningRecord();
  await openMedication();

  await pressButton(/Taken/);
  await pressButton(/^Undo/);

  await waitFor(() => expect(apiServer.tables.doseRecords).toEqual([]));
});

test('a dose that is recorded while one is due is the scheduled dose', async () => {
  setClock('08:05');
  await openMedication();

  await pressButton(/^Record/);
  await pressButton('Given just now');

  await waitForRecords([{ scheduledAt: getIsoTime('08:00') }]);
});

test('pausing cancels the reminders', async () => {
  await openMedication();
  await waitForFirstTrigger('08:00');

  await pressButton('Pause');

  await waitFor(() => expect(listTriggerTimes()).toEqual([]));
});

test('resuming schedules the reminders', async () => {
  setMedications([buildMedication({ active: false })]);
  await openMedication();

  await pressButton('Resume');

  await waitForFirstTrigger('08:00');
});

test('ending stops the medication today', async () => {
  await openMedication();

  await pressButton('End');
  await pressButton('End medication');

  await expectText('Ended Jan 11, 2027');
  expect(apiServer.tables.medications).toMatchObject([{ active: false, endDate: TODAY }]);
});

test('a change without a connection says why it failed', async () => {
  await openMedication();
  await setOffline(true);

  await pressButton('Pause');

  await expectText(/We can’t connect right now/);
});

test('a deleted medication says that it was removed', async () => {
  setMedications([]);

  await openMedication();

  await expectText('This medication has been removed.');
});
