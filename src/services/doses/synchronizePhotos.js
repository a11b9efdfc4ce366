import { babyKeys } from '../../hooks/babies';
import { medicationKeys } from '../../hooks/medications';
import { coalesceCalls } from '../../utils/serialExecution';
import { queryClient } from '../queryClient';
import { getSessionToken } from '../session';

const listPhotoUris = (babies) =>
  babies
    .flatMap((baby) => queryClient.getQueryData(medicationKeys.list(baby.id)) ?? [])
    .map((medication) => medication.pillPhotoUri)
    .filter(Boolean);

/** Makes the downloaded photos match the cached medications. A failure is reported, not thrown. */
export const synchronizePhotos = coalesceCalls(async (services) => {
  const token = await getSessionToken(services);
  const babies = queryClient.getQueryData(babyKeys.list);
  if (!token || !babies) return;
  await services.photos
    .replaceDownloads({ uris: listPhotoUris(babies), token })
    .catch(services.crashReporter.reportError);
});
