import { useMutation, useQuery } from '@tanstack/react-query';

import { createBaby, deleteBaby, fetchBabies, updateBaby } from '../api/babies';
import { useSession } from '../context/SessionContext';
import { queryClient } from '../services/queryClient';
import { PERSIST_FOR_USER } from '../services/queryPersistence';
import { showErrorToast } from '../services/toast';
import { upsertById } from '../utils/upsertById';

export const babyKeys = {
  all: ['babies'],
  list: ['babies', 'list'],
  caregivers: (babyId) => ['babies', babyId, 'caregivers'],
};

export const babiesQueryOptions = {
  queryKey: babyKeys.list,
  queryFn: fetchBabies,
  ...PERSIST_FOR_USER,
};

export const useBabiesQuery = () => {
  const { user } = useSession();
  return useQuery({ ...babiesQueryOptions, enabled: user !== null });
};

/** Returns undefined for a guest, while loading, and when no listed baby has `babyId`. */
export const useBaby = (babyId) => useBabiesQuery().data?.find((baby) => baby.id === babyId);

/** Shows a confirmed change at once, also when the refetch that follows it fails. */
const updateCachedBabies = (updateBabies) => {
  queryClient.setQueryData(babyKeys.list, (babies) => babies && updateBabies(babies));
  queryClient.invalidateQueries({ queryKey: babyKeys.list });
};

export const upsertCachedBaby = (savedBaby) =>
  updateCachedBabies((babies) => upsertById(babies, savedBaby));

export const removeCachedBaby = (babyId) =>
  updateCachedBabies((babies) => babies.filter((baby) => baby.id !== babyId));

export const useCreateBabyMutation = () =>
  useMutation({ mutationFn: createBaby, onSuccess: upsertCachedBaby });

/** Takes `{ id, ...changedFields }`. */
export const useUpdateBabyMutation = () =>
  useMutation({ mutationFn: updateBaby, onSuccess: upsertCachedBaby });

export const useDeleteBabyMutation = () =>
  useMutation({
    mutationFn: deleteBaby,
    onError: showErrorToast,
    onSuccess: (result, babyId) => removeCachedBaby(babyId),
  });
