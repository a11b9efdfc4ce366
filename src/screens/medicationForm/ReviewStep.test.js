import { screen } from '@testing-library/react-native';

import { buildDrug, buildInteraction } from '../../../dev/api-server/fixtures/drugs';
import {
  buildAsNeededMedication,
  buildMedication,
} from '../../../dev/api-server/fixtures/medications';
import {
  fillFields,
  findHeading,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {
  ACETAMINOPHEN,
  AMOXICILLIN,
  openMedicationForm,
  reviewAmount,
  saveMedication,
} from '../../../dev/testing/medicationForm';
import { apiServer } from '../../../dev/testing/renderApp';

test('Back returns to the typed input', async () => {
  await openMedicationForm();
  await reviewAmount('1,5');
  await findHeading('Check and save');

  await pressButton('Back');

  expect(await screen.findByLabelText('Amount per dose')).toHaveDisplayValue('1,5');
});

test('a typed name is marked as not checked', async () => {
  await openMedicationForm({ query: '' });
  await fillFields({ 'Medicine name': 'Pharmacy mix' });

  await reviewAmount();

  expect(await screen.findByText('This medicine is not checked')).toBeOnTheScreen();
});

test('a tenfold amount disables Save', async () => {
  await openMedicationForm();

  await reviewAmount('25');

  expect(await screen.findByRole('button', { name: 'Save medication' })).toBeDisabled();
});

test('a drug with an age limit is saved after an acknowledgement', async () => {
  const ageLimits = [{ underMonths: null, level: 'do_not_give', message: 'Reye syndrome.' }];
  apiServer.tables.drugs.push(buildDrug({ rxcui: '1191', name: 'aspirin', ageLimits }));
  await openMedicationForm({ query: 'rxcui=1191' });
  await reviewAmount();
  await screen.findByText('This applies to Bean. Reye syndrome.');

  await pressControl('checkbox', /I’ve checked this/);

  expect((await saveMedication()).rxcui).toBe('1191');
});

test('the same drug twice is flagged', async () => {
  apiServer.tables.medications.push(buildAsNeededMedication({ displayName: 'Tylenol' }));
  await openMedicationForm();

  await reviewAmount();

  expect(await screen.findByText(/It’s on the list as Tylenol/)).toBeOnTheScreen();
});

test('a failed interaction check is not an all-clear', async () => {
  apiServer.tables.medications.push(buildMedication());
  apiServer.failRequests('POST /interactions');
  await openMedicationForm();

  await reviewAmount();

  expect(await screen.findByText('Interactions not checked')).toBeOnTheScreen();
  expect(screen.queryByText(/No known interactions/)).toBeNull();
});

test('Check again shows the interaction that a failed check missed', async () => {
  apiServer.tables.medications.push(buildMedication());
  apiServer.tables.interactions.push(buildInteraction(ACETAMINOPHEN, AMOXICILLIN));
  apiServer.failRequests('POST /interactions');
  await openMedicationForm();
  await reviewAmount();
  await screen.findByText('Interactions not checked');
  apiServer.clearFaults();

  await pressButton('Check again');

  expect(await findHeading('Acetaminophen with Amoxicillin')).toBeOnTheScreen();
});
