import { screen } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildMedication } from '../../../dev/api-server/fixtures/medications';
import {
  fillFields,
  findHeading,
  pickValue,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {
  openMedicationForm,
  openSavedMedication,
  reviewAndSave,
} from '../../../dev/testing/medicationForm';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

test('a guest is asked to sign in', async () => {
  await renderApp({ path: 'medication-form' });

  expect(await findHeading('Get a reminder for every dose')).toBeOnTheScreen();
});

test('a picked suggestion links the drug', async () => {
  await openMedicationForm({ query: '' });

  await fillFields({ 'Medicine name': 'amox' });
  await pressButton(/^Amoxicillin/);

  expect(await reviewAndSave()).toMatchObject({ rxcui: '723', displayName: 'Amoxicillin' });
});

test('a time from the picker is saved in order', async () => {
  await openMedicationForm();

  await pressButton('More times a day');
  await pickValue(/^Dose 2/, '01:15');

  expect((await reviewAndSave()).times).toEqual(['01:15', '08:00']);
});

test('as needed takes its limits from the drug', async () => {
  await openMedicationForm();

  await pressControl('radio', 'As needed');

  expect(await reviewAndSave()).toMatchObject({
    times: [],
    minIntervalHours: 4,
    maxDosesPerDay: 5,
  });
});

test('the medication goes to the selected baby', async () => {
  const twin = buildBaby({ id: '00000000-0000-4000-8000-0000000000b2', nickname: 'Pip' });
  apiServer.tables.babies.push(twin);
  await openMedicationForm();

  await pressControl('radio', 'Pip');

  expect((await reviewAndSave()).babyId).toBe(twin.id);
});

test('leaving with typed input asks first', async () => {
  await openMedicationForm();
  await fillFields({ 'Amount per dose': '2.5' });

  await pressButton('Back');

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

test('the drug of a saved medication cannot be changed', async () => {
  await openSavedMedication(buildMedication());

  expect(screen.queryByRole('button', { name: 'Change medicine' })).toBeNull();
});

test('renaming keeps the drug', async () => {
  await openSavedMedication(buildMedication());

  await fillFields({ 'Name to show': 'Pink medicine' });

  expect(await reviewAndSave()).toMatchObject({ rxcui: '723', displayName: 'Pink medicine' });
});
