import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { object, string } from 'yup';

import { useConfirmDialog } from '../context/ConfirmDialogContext';
import { getDeviceTimeZone } from '../services/locale';
import { nameSchema } from '../utils/accountValidation';
import { getAgeBand } from '../utils/babyAge';
import { getWeightDialog } from '../utils/babyDialogs';
import { getCalendarDate } from '../utils/dateFormat';
import { getWeightFields, isWeightUnusuallyHigh, parseWeightFields } from '../utils/weightInput';
import { useCreateBabyMutation, useUpdateBabyMutation } from './babies';
import { useActiveBaby } from './useActiveBaby';
import { useApiForm } from './useApiForm';
import { useUnitSystem } from './useUnitSystem';

const validationSchema = object({
  nickname: nameSchema.required('Enter a nickname.'),
  birthDate: string()
    .required('Choose the birth date.')
    .test(
      'not-in-future',
      'The birth date can’t be in the future.',
      (birthDate = '') => birthDate <= getCalendarDate(new Date()),
    ),
});

/** The form that edits `baby`, or creates a profile and makes it active if `baby` is undefined. */
export const useBabyForm = ({ baby, onSaved }) => {
  const [unitSystem] = useUnitSystem();
  const { setActiveBabyId } = useActiveBaby();
  const requestConfirmation = useConfirmDialog();
  const createBabyMutation = useCreateBabyMutation();
  const updateBabyMutation = useUpdateBabyMutation();
  // A retry after a timeout sends the same id, so it cannot create a second profile.
  const [newBabyId] = useState(randomUUID);

  const saveBaby = async (fields) => {
    if (baby) {
      const changes = Object.entries(fields).filter(([name, value]) => value !== baby[name]);
      await updateBabyMutation.mutateAsync({ id: baby.id, ...Object.fromEntries(changes) });
    } else {
      await createBabyMutation.mutateAsync({
        id: newBabyId,
        timeZone: getDeviceTimeZone(),
        ...fields,
      });
      setActiveBabyId(newBabyId);
    }
  };

  return useApiForm({
    initialValues: {
      nickname: baby?.nickname ?? '',
      birthDate: baby?.birthDate ?? '',
      unitSystem,
      ...getWeightFields(baby?.weightKg),
    },
    validationSchema,
    validate: (values) => parseWeightFields(values).errors,
    onSubmit: async ({ nickname, birthDate, ...weightFields }) => {
      const { weightKg } = parseWeightFields(weightFields);
      const ageBand = getAgeBand(birthDate, getCalendarDate(new Date()));
      const needsConfirmation =
        weightKg !== baby?.weightKg && isWeightUnusuallyHigh(weightKg, ageBand);
      if (needsConfirmation && !(await requestConfirmation(getWeightDialog(weightKg)))) return;
      await saveBaby({ nickname: nickname.trim(), birthDate, weightKg });
      onSaved();
    },
  });
};
