import { waitFor } from '@testing-library/react-native';

import { PHOTO_URI } from '../../../dev/api-server/fixtures/medications';
import { addTwin, launchApp, phone } from '../../../dev/testing/doseScenario';
import { apiServer } from '../../../dev/testing/renderApp';

describe('the photo of a baby who is not on screen', () => {
  const waitForDownloads = (expectedUris) =>
    waitFor(() => expect(phone.photos.listDownloadedUris()).toEqual(expectedUris));

  beforeEach(async () => {
    addTwin({ beanTimes: ['20:00'], pipTimes: ['08:00'] });
    apiServer.tables.medications[1].pillPhotoUri = PHOTO_URI;
    await launchApp();
  });

  test('is downloaded with the schedule', async () => {
    await waitForDownloads([PHOTO_URI]);
  });

  test('is deleted when the baby is removed', async () => {
    await waitForDownloads([PHOTO_URI]);
    apiServer.tables.babies.pop();

    phone.push.emit({ type: 'changed', resource: 'babies' });

    await waitForDownloads([]);
  });
});
