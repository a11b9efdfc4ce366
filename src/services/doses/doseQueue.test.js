import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { OTHER_CAREGIVER } from '../../../dev/api-server/fixtures/medications';
import { getIsoTime } from '../../../dev/testing/doseFixtures';
import {
  addMorningRecord,
  closeApp,
  expectText,
  foregroundApp,
  launchApp,
  phone,
  restartApp,
  setClock,
  setMedications,
} from '../../../dev/testing/doseScenario';
import { fillFields, findHeading, pressButton } from '../../../dev/testing/interactions';
import { apiServer, setOffline } from '../../../dev/testing/renderApp';
import { apiClient } from '../../api/client';
import { queryClient } from '../queryClient';
import { doseQueue } from './doseQueue';
import { sendDoseQueue } from './sendDoseQueue';

const markTaken = async () => {
  await pressButton('Mark taken: Amoxicillin');
  await waitFor(() => expect(apiServer.listRequests('POST /dose-records')).not.toHaveLength(0));
  await sendDoseQueue();
};

const waitForEmptyQueue = () =>
  waitFor(async () => expect(await doseQueue.readOperations()).toEqual([]));

const restart26HoursLater = async () => {
  await closeApp();
  setClock('10:05', 1);
  apiServer.tables.doseEvents[0].status = 'missed';
  await setOffline(false);
  await restartApp();
};

const expectMorningDoseOnServer = async () => {
  await waitForEmptyQueue();
  expect(apiServer.tables.doseRecords).toMatchObject([
    {
      scheduledAt: getIsoTime('08:00'),
      status: 'taken',
      actedAt: expect.stringContaining('2027-01-11T13:05'),
    },
  ]);
};

beforeEach(async () => {
  setClock('08:05');
  await launchApp();
  setClock('08:05');
});

test('a dose taken offline at 08:05 is sent as 08:05 after a restart 26 hours later', async () => {
  await setOffline(true);
  await markTaken();

  await restart26HoursLater();

  await expectMorningDoseOnServer();
});

test('a dose whose request timed out is sent as 08:05 after a restart', async () => {
  const defaultTimeoutMs = apiClient.defaults.timeout;
  apiClient.defaults.timeout = 100;
  apiServer.delayRequests(60_000, 'POST /dose-records');
  await markTaken();
  apiClient.defaults.timeout = defaultTimeoutMs;

  await restart26HoursLater();

  await expectMorningDoseOnServer();
});

test('a dose taken with an expired token is sent as 08:05 after the next sign-in', async () => {
  apiServer.refuseRequests({ status: 401, message: 'Please sign in again.' });
  await markTaken();
  await restart26HoursLater();

  await pressButton('Sign in');
  await fillFields({ Email: 'alex@example.com', Password: 'correct-horse-battery' });
  await pressButton('Sign in');

  await expectMorningDoseOnServer();
});

test('a queued record shows after an offline restart', async () => {
  await setOffline(true);
  await markTaken();

  await restartApp();

  await expectText('By you at 8:05 AM · not synced yet');
});

test('a refetch does not hide a queued record', async () => {
  apiServer.failRequests('POST /dose-records');
  await markTaken();

  await queryClient.refetchQueries();

  await expectText('1 of 2 taken');
});

test('a sent record stays visible when the refetch after it fails', async () => {
  apiServer.failRequests('GET /dose');
  await markTaken();

  await restartApp();

  await expectText('By you at 8:05 AM');
});

test('an offline record and its undo are replayed in order', async () => {
  await setOffline(true);
  await markTaken();
  await pressButton('Undo');
  await expectText('Due now');

  await setOffline(false);

  await waitForEmptyQueue();
  expect(apiServer.tables.doseRecords).toEqual([]);
});

test('a refused record stays on the phone with the server’s reason', async () => {
  apiServer.refuseRequests({ status: 400, message: 'Check your clock.' }, 'POST /dose-records');

  await markTaken();

  await expectText('Check your clock. We’ll keep trying to sync it.');
  await expectText('1 of 2 taken');
});

test('a refused record is sent again later', async () => {
  apiServer.refuseRequests({ status: 400, message: 'Check your clock.' }, 'POST /dose-records');
  await markTaken();
  apiServer.clearFaults();

  foregroundApp();

  await expectMorningDoseOnServer();
});

test('a record of a deleted medication leaves the queue', async () => {
  setMedications([]);

  await markTaken();

  expect(await doseQueue.readOperations()).toEqual([]);
});

describe('when the medication is deleted before an offline dose is sent', () => {
  const NOTICE_TITLE = 'Not saved: Amoxicillin · 4.5 mL';

  const reconnectOnHome = async () => {
    await setOffline(false);
    await waitForEmptyQueue();
    await restartApp();
    await pressButton('Back');
    await findHeading('Next doses');
  };

  beforeEach(async () => {
    phone.notifications.setPermissions({ notifications: 'denied' });
    await setOffline(true);
    await markTaken();
    setMedications([]);
  });

  test('Home reports the dose, also after a restart', async () => {
    await reconnectOnHome();

    await expectText(NOTICE_TITLE);
  });

  test('the report can be dismissed', async () => {
    await reconnectOnHome();

    await pressButton('Got it');

    await waitFor(() => expect(screen.queryByText(NOTICE_TITLE)).toBeNull());
  });

  test('a dose that was undone is not reported', async () => {
    await pressButton('Undo');
    await expectText('Due now');

    await reconnectOnHome();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});

test('a dose is not confirmed when the queue cannot be written', async () => {
  phone.crashReporter.reportError = jest.fn();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Mark taken: Amoxicillin');

  await expectText(/That wasn’t saved/);
  expect(screen.getByText('Due now')).toBeOnTheScreen();
});

test('signing out with an unsent record warns first', async () => {
  await setOffline(true);
  await markTaken();

  for (const name of ['Back', 'Account', 'Sign out']) await pressButton(name);

  expect(await findHeading('Sign out and lose unsent doses?')).toBeOnTheScreen();
});

test('an offline record of a dose that another caregiver gave is reported as a double dose', async () => {
  await setOffline(true);
  await markTaken();
  apiServer.tables.babies = [buildBaby({ isShared: true })];
  addMorningRecord({ actedAt: getIsoTime('08:02'), recordedBy: OTHER_CAREGIVER });

  await setOffline(false);

  await expectText('Possible double dose');
  expect(apiServer.tables.doseRecords).toHaveLength(2);
});
