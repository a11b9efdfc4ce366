import { fireEvent, screen } from '@testing-library/react-native';

import { buildBaby } from '../api-server/fixtures/babies';
import { buildDrug } from '../api-server/fixtures/drugs';
import { fillFields, pressButton } from './interactions';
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

export const reviewAmount = async (amount = '2.5') => {
  await fillFields({ 'Amount per dose': amount });
  await pressButton('Review');
};

/** Does not wait for the save, which can stop at a dialog. */
export const pressSave = async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'Save medication', disabled: false }));
};

export const pickValue = async (fieldName, value) => {
  await pressButton(fieldName);
  await fillFields({ 'Picker value': value });
  await pressButton('Done');
};
