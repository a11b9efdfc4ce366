import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../api/errors';
import { deleteMedicationPhoto, uploadMedicationPhoto } from '../api/medicationPhotos';
import { useConfirmDialog } from '../context/ConfirmDialogContext';
import { upsertCachedMedication } from './medications';

/**
 * Returns `savePhoto(medication, photo)`, where a null `photo` removes the current one. The
 * medication itself is already saved, so a failure offers a retry and never rejects.
 */
export const useSaveMedicationPhoto = () => {
  const requestConfirmation = useConfirmDialog();
  const photoMutation = useMutation({
    mutationFn: ({ medicationId, photo }) =>
      photo ? uploadMedicationPhoto(medicationId, photo.file) : deleteMedicationPhoto(medicationId),
    onSuccess: upsertCachedMedication,
  });

  const savePhoto = async (medication, photo) => {
    try {
      await photoMutation.mutateAsync({ medicationId: medication.id, photo });
    } catch (error) {
      const shouldRetry = await requestConfirmation({
        title: photo ? 'The photo didn’t upload' : 'The photo wasn’t removed',
        message: `Everything else about ${medication.displayName} is saved. ${getErrorMessage(error)}`,
        confirmLabel: 'Try again',
        cancelLabel: 'Skip for now',
      });
      if (shouldRetry) await savePhoto(medication, photo);
    }
  };

  return savePhoto;
};
