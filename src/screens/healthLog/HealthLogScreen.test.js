import { screen, waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildReading } from '../../../dev/api-server/fixtures/healthLog';
import {
  buildAsNeededMedication,
  buildDoseRecord,
  OTHER_CAREGIVER,
} from '../../../dev/api-server/fixtures/medications';
import {
  fillFields,
  findHeading,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';
import { pickSymptoms } from '../../../dev/testing/symptomChecker';
import { signOut } from '../../services/session';

const TWIN = buildBaby({ id: '00000000-0000-4000-8000-0000000000b2', nickname: 'Twin' });

const openLog = () => renderApp({ path: 'health-log', isSignedIn: true });

const addTemperature = async (text, nickname = 'Bean') => {
  await pressButton('Add temperature');
  await fillFields({ [`${nickname}’s temperature`]: text });
  await pressButton('Save');
};

const addTemperatureOffline = async () => {
  const { services } = await openLog();
  await findHeading(/No temperatures/);
  await setOffline(true);
  await addTemperature('101.5');
  await screen.findByText(/not synced yet/);
  return services;
};

const shareSummary = async ({ pdf }) => {
  await pressButton('Share with the doctor');
  await screen.findByRole('button', { name: 'Share PDF', disabled: false });
  await pressButton('Share PDF');
  return waitFor(() => pdf.getCachedDocument().html);
};

const openResults = async (options) => {
  await renderApp({ path: 'symptoms?ageBand=3-12m', ...options });
  await pickSymptoms('Cough');
  await pressButton(/See results/);
};

const expectServerEntries = (expectedEntries) =>
  waitFor(() => expect(apiServer.tables.healthLogEntries).toMatchObject(expectedEntries));

beforeEach(() => {
  apiServer.tables.babies.push(buildBaby());
});

test('the emergency banner shows for a log that has never loaded', async () => {
  apiServer.tables.babies[0] = buildBaby({ ageDays: 30 });
  apiServer.dropRequests('GET /health-log');
  apiServer.dropRequests('POST /health-log');
  await openLog();

  await addTemperature('100.4');
  await screen.findByText(/not synced yet/);

  expect(await findHeading('Fever at this age needs emergency care now')).toBeOnTheScreen();
});

test('a value in the other unit is refused', async () => {
  await openLog();

  await addTemperature('38.5');

  expect(await screen.findByRole('alert', { name: /looks like Celsius/ })).toBeOnTheScreen();
  expect(apiServer.tables.healthLogEntries).toEqual([]);
});

test('an entry made offline is sent after a restart', async () => {
  const services = await addTemperatureOffline();

  terminateApp();
  await setOffline(false);
  await renderApp({ services });

  await expectServerEntries([{ temperature: { degrees: 101.5, unit: 'F' } }]);
});

test('signing out warns about an unsent entry', async () => {
  const services = await addTemperatureOffline();
  terminateApp();
  await renderApp({ path: 'account', services });

  await pressButton('Sign out');

  expect(await screen.findByText(/You’ll lose 1 health log entry/)).toBeOnTheScreen();
});

test('a refused entry stays in the log with the server’s message', async () => {
  apiServer.refuseRequests(
    { status: 400, message: 'This health log is full.' },
    'POST /health-log',
  );
  await openLog();

  await addTemperature('101.5');

  expect(await screen.findByText('This health log is full.')).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  const entry = buildReading({ note: 'After a nap' });
  apiServer.tables.healthLogEntries.push(entry);
  await openLog();
  await pressButton(/After a nap/);
  await pressButton('Delete entry');
  await findHeading(/No temperatures/);

  await pressButton('Undo');

  expect(await screen.findByText('After a nap')).toBeOnTheScreen();
  await waitFor(() =>
    expect(apiServer.listRequests(`POST /health-log-entries/${entry.id}/restore`)).toHaveLength(1),
  );
});

test('a live update shows another caregiver’s entry with their name', async () => {
  const { services } = await openLog();
  await findHeading(/No temperatures/);
  apiServer.tables.healthLogEntries.push(buildReading({ recordedBy: OTHER_CAREGIVER }));

  services.push.emit({ type: 'changed', resource: 'health-log' });

  expect(await screen.findByText(/by Sam/)).toBeOnTheScreen();
});

test('the summary holds nothing about a twin, not even an unsent entry', async () => {
  const { tables } = apiServer;
  const twinMedication = buildAsNeededMedication({ babyId: TWIN.id });
  tables.babies.push(TWIN);
  tables.medications.push(twinMedication);
  tables.doseRecords.push(buildDoseRecord(twinMedication));
  tables.healthLogEntries.push(buildReading({ degrees: 101.2 }));
  apiServer.dropRequests('POST /health-log');
  const { services } = await openLog();
  await pressControl('radio', 'Twin');
  await findHeading(/No temperatures/);
  await addTemperature('103.7', 'Twin');
  await pressControl('radio', 'Bean');
  await screen.findByText('101.2 °F');

  const summary = await shareSummary(services);

  expect(summary).toContain('101.2');
  expect(summary).not.toMatch(/Twin|103\.7|Acetaminophen/);
});

test('the summary cannot be shared before the doses have loaded', async () => {
  apiServer.failRequests('GET /dose-records');
  await openLog();

  await pressButton('Share with the doctor');

  expect(await screen.findByText(/hasn’t reached this phone yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('signing out deletes the shared PDF', async () => {
  const { services } = await openLog();
  await shareSummary(services);

  await signOut(services);

  await waitFor(() => expect(services.pdf.getCachedDocument()).toBeNull());
});

describe('keeping a symptom check', () => {
  test('the button names the only baby in the age band', async () => {
    apiServer.tables.babies.unshift(buildBaby({ id: TWIN.id, nickname: 'Pip', ageDays: 800 }));
    await openResults({ isSignedIn: true });

    await pressButton('Keep in Bean’s health log');

    await expectServerEntries([
      {
        babyId: buildBaby().id,
        symptomCheck: { symptomNames: ['Cough'], careLevel: 'see_doctor' },
      },
    ]);
  });

  test('the caregiver chooses between twins', async () => {
    apiServer.tables.babies.push(TWIN);
    await openResults({ isSignedIn: true });

    await pressButton('Keep in the health log');
    await pressControl('radio', /Twin/);

    await expectServerEntries([{ babyId: TWIN.id }]);
  });

  test('a guest’s check is kept after sign-in', async () => {
    await openResults();
    await pressButton('Keep in the health log');

    await fillFields({ Email: 'alex@example.com', Password: 'correct-horse-battery' });
    await pressButton('Sign in');

    await expectServerEntries([{ babyId: buildBaby().id }]);
  });
});
