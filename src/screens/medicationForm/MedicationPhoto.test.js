import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildMedication, PHOTO_URI } from '../../../dev/api-server/fixtures/medications';
import { SESSION_TOKEN } from '../../../dev/api-server/responses';
import { createFakePhotoService } from '../../../dev/services/fakePhotos';
import { findHeading, pressButton } from '../../../dev/testing/interactions';
import {
  openMedicationForm,
  openSavedMedication,
  pressSave,
  reviewAmount,
  reviewAndSave,
} from '../../../dev/testing/medicationForm';
import { apiServer } from '../../../dev/testing/renderApp';

const findPhoto = () =>
  screen.findByLabelText('Photo of the medicine', { includeHiddenElements: true });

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
