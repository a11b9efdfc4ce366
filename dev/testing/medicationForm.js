// Importing this module starts each test at 07:00.
import { screen, waitFor } from '@testing-library/react-native';

import { buildBaby } from '../api-server/fixtures/babies';
import { buildDrug } from '../api-server/fixtures/drugs';
import { getInstant } from './doseFixtures';
import { startFakeClock } from './fakeClock';
import { fillFields, pressButton, pressEnabledButton } from './interactions';
import { apiServer, renderApp } from './renderApp';

export const ACETAMINOPHEN = buildDrug({ minIntervalHours: 4, maxDosesPerDay: 5 });
export const AMOXICILLIN = buildDrug({ rxcui: '723', name: 'amoxicillin' });

/** `query` holds the route's params. Other options go to renderApp. */
export const openMedicationForm = async ({ query = 'rxcui=161', ...options } = {}) => {
  apiServer.tables.babies.unshift(buildBaby());
  apiServer.tables.drugs.push(ACETAMINOPHEN, AMOXICILLIN);
  const app = await renderApp({ path: `medication-form?${query}`, isSignedIn: true, ...options });
  await screen.findByLabelText('Amount per dose');
  return app;
};

export const openSavedMedication = (medication, options) => {
  apiServer.tables.medications.push(medication);
  return openMedicationForm({ query: `medicationId=${medication.id}`, ...options });
};

export const reviewAmount = async (amount = '2.5') => {
  await fillFields({ 'Amount per dose': amount });
  await pressButton('Review');
};

/** Does not wait for the save, which can stop at a dialog. */
export const pressSave = () => pressEnabledButton('Save medication');

/** Resolves to the stand-in's row once the form has left the review. */
export const saveMedication = async () => {
  await pressSave();
  await waitFor(() => expect(screen.queryByText('Check and save')).not.toBeOnTheScreen());
  return apiServer.tables.medications.at(-1);
};

export const reviewAndSave = async () => {
  await reviewAmount();
  return saveMedication();
};

// After 08:00, the default dose time, saving would also ask about that dose.
beforeEach(() => startFakeClock(getInstant('07:00')));
