import { useMutation, useQueries, useQuery } from '@tanstack/react-query';

import { ApiError } from '../api/errors';
import {
  createMedication,
  deleteMedication,
  fetchMedications,
  updateMedication,
} from '../api/medications';
import { queryClient } from '../services/queryClient';
import { PERSIST_FOR_USER } from '../services/queryPersistence';
import { combineQueries } from '../utils/combineQueries';
import { upsertById } from '../utils/upsertById';
import { useBabiesQuery } from './babies';
import { doseKeys } from './doses';

const NOT_FOUND_ERROR = new ApiError({
  kind: 'refused',
  code: 'not_found',
  message: 'This medication has been removed.',
});

export const medicationKeys = {
  list: (babyId) => ['medications', babyId],
};

export const getMedicationsQueryOptions = (babyId) => ({
  queryKey: medicationKeys.list(babyId),
  queryFn: () => fetchMedications(babyId),
  ...PERSIST_FOR_USER,
});

/** All of the baby's medications, including paused and ended ones. */
export const useMedicationsQuery = (babyId) => useQuery(getMedicationsQueryOptions(babyId));

/** Reads the babies' cached lists, so it works offline. `data` is `{ medication, baby }`. */
export const useMedicationQuery = (medicationId) => {
  const babiesQuery = useBabiesQuery();
  const babies = babiesQuery.data ?? [];
  const listQueries = useQueries({
    queries: babies.map((baby) => getMedicationsQueryOptions(baby.id)),
  });
  const medication = listQueries
    .flatMap((listQuery) => listQuery.data ?? [])
    .find(({ id }) => id === medicationId);
  const baby = babies.find(({ id }) => id === medication?.babyId);

  const query = combineQueries([babiesQuery, ...listQueries], medication && { medication, baby });
  const isNotFound = !medication && !query.isFetching && !query.error;
  return isNotFound ? { ...query, error: NOT_FOUND_ERROR } : query;
};

/** Shows a confirmed change at once, also when the refetch that follows it fails. */
const updateCachedMedications = (babyId, updateList) => {
  const queryKey = medicationKeys.list(babyId);
  queryClient.setQueryData(queryKey, (medications) => medications && updateList(medications));
  queryClient.invalidateQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey: doseKeys.baby(babyId) });
};

export const upsertCachedMedication = (saved) =>
  updateCachedMedications(saved.babyId, (medications) => upsertById(medications, saved));

/** Takes the new medication, with an `id` that stays the same across retries. */
export const useCreateMedicationMutation = () =>
  useMutation({ mutationFn: createMedication, onSuccess: upsertCachedMedication });

/** Takes `{ id, ...changedFields }`. */
export const useUpdateMedicationMutation = () =>
  useMutation({ mutationFn: updateMedication, onSuccess: upsertCachedMedication });

/** Takes the medication. */
export const useDeleteMedicationMutation = () =>
  useMutation({
    mutationFn: (medication) => deleteMedication(medication.id),
    onSuccess: (result, deleted) =>
      updateCachedMedications(deleted.babyId, (medications) =>
        medications.filter(({ id }) => id !== deleted.id),
      ),
  });
