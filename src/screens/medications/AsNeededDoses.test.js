import { screen } from '@testing-library/react-native';

import {
  ACETAMINOPHEN_INGREDIENT,
  buildAsNeededMedication,
  buildDoseRecord,
  buildMedication,
  OTHER_CAREGIVER,
} from '../../../dev/api-server/fixtures/medications';
import { getIsoTime } from '../../../dev/testing/doseFixtures';
import {
  addMorningRecord,
  expectText,
  launchApp,
  setMedications,
  waitForRecords,
} from '../../../dev/testing/doseScenario';
import { pressButton } from '../../../dev/testing/interactions';
import { apiServer, setOffline } from '../../../dev/testing/renderApp';

const addRecordBySam = () =>
  apiServer.tables.doseRecords.push(
    buildDoseRecord(buildAsNeededMedication(), {
      actedAt: getIsoTime('05:10'),
      recordedBy: OTHER_CAREGIVER,
    }),
  );

beforeEach(() => setMedications([buildAsNeededMedication()]));

test.each([
  ['the last dose', 'Last given by Sam at 5:10 AM'],
  ['the dose count', '1 of 5 doses in 24 hours'],
  ['the earliest next time', 'Not before 9:10 AM'],
])('the card shows %s', async (_, expectedText) => {
  addRecordBySam();

  await launchApp();

  await expectText(expectedText);
});

test('the card shows the instructions', async () => {
  setMedications([buildAsNeededMedication({ instructions: 'Only above 102.' })]);

  await launchApp();

  await expectText('Only above 102.');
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

describe('after a dose that was too soon, the medication’s page', () => {
  const medication = buildAsNeededMedication();

  beforeEach(() => {
    addRecordBySam();
    apiServer.tables.doseRecords.push(
      buildDoseRecord(medication, { actedAt: getIsoTime('06:30') }),
    );
  });

  test('offers to call Poison Control', async () => {
    await launchApp({ path: `medications/${medication.id}` });

    await expectText('Call 1-800-222-1222');
  });

  test('does not repeat the alert that opened it', async () => {
    await launchApp();

    await pressButton('Fix a record');

    await expectText('History');
    expect(screen.queryByText('Possible double dose')).toBeNull();
  });
});
