import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { medicationSchema } from '../utils/medicationForm/validation';
import { applyDrugLimits, convertToMedication } from '../utils/medicationForm/values';
import { useDrugQuery } from './drugs';
import { useCreateMedicationMutation, useUpdateMedicationMutation } from './medications';
import { useRequestReminderPermissionMutation } from './reminderPermissions';
import { useApiForm } from './useApiForm';
import { useSaveMedicationPhoto } from './useSaveMedicationPhoto';

/** Prefills the as-needed limits from `drug`, unless they were already saved for it. */
const useDrugLimitPrefill = ({ values, initialValues, setValues }, drug) => {
  const hasSavedLimits = initialValues.isAsNeeded && initialValues.rxcui === values.rxcui;
  const shouldPrefill = values.isAsNeeded && !hasSavedLimits;
  useEffect(() => {
    if (drug && shouldPrefill) setValues((current) => applyDrugLimits(current, drug));
  }, [drug, shouldPrefill, setValues]);
};

/** One form across two steps: submitting the details opens the review, and submitting that saves. */
export const useMedicationForm = ({ initialValues, isNew, onSaved }) => {
  const [isReviewing, setIsReviewing] = useState(false);
  const createMutation = useCreateMedicationMutation();
  const updateMutation = useUpdateMedicationMutation();
  const permissionMutation = useRequestReminderPermissionMutation();
  const savePhoto = useSaveMedicationPhoto();
  const saveMutation = isNew ? createMutation : updateMutation;

  const closeReview = () => setIsReviewing(false);

  const showRejectedFields = ({ fieldErrors = {} }) => {
    if (Object.keys(fieldErrors).length > 0) closeReview();
  };

  const saveMedication = async (values) => {
    const medication = await saveMutation.mutateAsync(convertToMedication(values), {
      onError: showRejectedFields,
    });
    permissionMutation.mutate();
    if (values.photo?.uri !== initialValues.photo?.uri) await savePhoto(medication, values.photo);
    onSaved(medication);
  };

  const openReview = () => {
    Keyboard.dismiss();
    setIsReviewing(true);
  };

  const form = useApiForm({
    initialValues,
    validationSchema: medicationSchema,
    onSubmit: isReviewing ? saveMedication : openReview,
  });
  const { data: drug } = useDrugQuery(form.values.rxcui);
  useDrugLimitPrefill(form, drug);

  return { form, drug, isReviewing, closeReview, hasAttemptedSave: !saveMutation.isIdle };
};
