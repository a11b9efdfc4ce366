import { screen, waitFor } from '@testing-library/react-native';

import { buildMedication } from '../../../dev/api-server/fixtures/medications';
import { pickValue, pressButton, pressControl } from '../../../dev/testing/interactions';
import {
  openMedicationForm,
  openSavedMedication,
  pressSave,
  reviewAmount,
  reviewAndSave,
  saveMedication,
} from '../../../dev/testing/medicationForm';
import { apiServer } from '../../../dev/testing/renderApp';

test('a refused field shows the server’s message', async () => {
  const message = 'Choose a date from 2000 to 2100.';
  const error = { status: 400, message, fieldErrors: { startDate: [message] } };
  apiServer.refuseRequests(error, 'POST /medications');
  await openMedicationForm();
  await reviewAmount();

  await pressSave();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the notification permission is requested by the save', async () => {
  const { services } = await openMedicationForm({
    permissions: { notifications: 'undetermined' },
  });
  await reviewAmount();
  expect(await services.notifications.getPermission()).toBe('undetermined');

  await saveMedication();

  expect(await services.notifications.getPermission()).toBe('granted');
});

test('a passed dose that was given is recorded', async () => {
  await openMedicationForm();
  await pickValue(/^Dose 1/, '00:00');
  await reviewAndSave();

  await pressControl('radio', 'Yes');
  await pressButton('Finish');

  await waitFor(() => expect(apiServer.tables.doseRecords).toMatchObject([{ status: 'taken' }]));
});

test('an edit warns before it reverts another caregiver’s change', async () => {
  const { services } = await openSavedMedication(buildMedication());
  apiServer.tables.medications[0].doseAmount = 3;
  services.push.emit({ type: 'changed', resource: 'medications' });

  await pressButton('Review');

  expect(await screen.findByText(/It was changed to: 3\smL/)).toBeOnTheScreen();
});

test('an edit does not ask about passed doses', async () => {
  await openSavedMedication(buildMedication({ times: ['00:00'] }));

  await reviewAndSave();

  expect(await screen.findByText('Changes saved.')).toBeOnTheScreen();
});
