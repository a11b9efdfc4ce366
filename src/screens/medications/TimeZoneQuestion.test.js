import { waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildMedication } from '../../../dev/api-server/fixtures/medications';
import {
  expectText,
  launchApp,
  restartApp,
  setMedications,
  waitForFirstTrigger,
} from '../../../dev/testing/doseScenario';
import { pressButton } from '../../../dev/testing/interactions';
import { apiServer } from '../../../dev/testing/renderApp';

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
