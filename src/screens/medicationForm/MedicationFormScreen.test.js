import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildDrug, buildInteraction } from '../../../dev/api-server/fixtures/drugs';
import {
  buildAsNeededMedication,
  buildMedication,
  PHOTO_URI,
} from '../../../dev/api-server/fixtures/medications';
import { SESSION_TOKEN } from '../../../dev/api-server/responses';
import { createFakePhotoService } from '../../../dev/services/fakePhotos';
import { getInstant } from '../../../dev/testing/doseFixtures';
import { startFakeClock } from '../../../dev/testing/fakeClock';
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
  pickValue,
  pressSave,
  reviewAmount,
} from '../../../dev/testing/medicationForm';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

/** Resolves to the stand-in's row once the form has left the review. */
const saveMedication = async () => {
  await pressSave();
  await waitFor(() => expect(screen.queryByText('Check and save')).not.toBeOnTheScreen());
  return apiServer.tables.medications.at(-1);
};

const reviewAndSave = async (amount) => {
  await reviewAmount(amount);
  return saveMedication();
};

const openSavedMedication = (medication, options) => {
  apiServer.tables.medications.push(medication);
  return openMedicationForm({ query: `medicationId=${medication.id}`, ...options });
};

const findPhoto = () =>
  screen.findByLabelText('Photo of the medicine', { includeHiddenElements: true });

// After 08:00, the default dose time, saving would also ask about that dose.
beforeEach(() => startFakeClock(getInstant('07:00')));

describe('details', () => {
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
});

describe('review', () => {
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
});

describe('saving', () => {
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
});

describe('photo', () => {
  test('a denied camera links to settings', async () => {
    await openMedicationForm({ permissions: { camera: 'denied' } });

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a failed upload can be retried', async () => {
    apiServer.failRequests('PUT /medications');
    await openMedicationForm();
    await pressButton('Library');
    await screen.findByRole('button', { name: 'Remove photo' });
    await reviewAmount();
    await pressSave();
    await findHeading('The photo didn’t upload');
    apiServer.clearFaults();

    await pressButton('Try again');

    await waitFor(() => expect(apiServer.tables.medications[0].pillPhotoUri).not.toBeNull());
  });

  test('a saved photo loads with the bearer token', async () => {
    await openSavedMedication(buildMedication({ pillPhotoUri: PHOTO_URI }));

    expect((await findPhoto()).props.source).toMatchObject([
      { uri: PHOTO_URI, headers: { Authorization: `Bearer ${SESSION_TOKEN}` } },
    ]);
  });

  test('a downloaded photo loads from its file', async () => {
    const photos = { ...createFakePhotoService(), findDownload: () => 'file:///cache/photo' };

    await openSavedMedication(buildMedication({ pillPhotoUri: PHOTO_URI }), {
      services: { photos },
    });

    expect((await findPhoto()).props.source).toMatchObject([{ uri: 'file:///cache/photo' }]);
  });

  test('a removed photo is deleted by the save', async () => {
    await openSavedMedication(buildMedication({ pillPhotoUri: PHOTO_URI }));

    await pressButton('Remove photo');

    expect((await reviewAndSave()).pillPhotoUri).toBeNull();
  });
});
