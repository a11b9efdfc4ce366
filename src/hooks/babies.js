import { useMutation, useQuery } from '@tanstack/react-query';

import { createBaby, deleteBaby, fetchBabies, updateBaby } from '../api/babies';
import { useSession } from '../context/SessionContext';
import { queryClient } from '../services/queryClient';
import { PERSIST_FOR_USER } from '../services/queryPersistence';

export const babyKeys = {
  all: ['babies'],
  list: ['babies', 'list'],
  members: (babyId) => ['babies', babyId, 'members'],
  invitations: (babyId) => ['babies', babyId, 'invitations'],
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

/** Shows a confirmed change at once, also when the refetch that follows it fails. */
const updateCachedBabies = (updateBabies) => {
  queryClient.setQueryData(babyKeys.list, (babies = []) => updateBabies(babies));
  queryClient.invalidateQueries({ queryKey: babyKeys.list });
};

export const upsertCachedBaby = (savedBaby) =>
  updateCachedBabies((babies) =>
    babies.some((baby) => baby.id === savedBaby.id)
      ? babies.map((baby) => (baby.id === savedBaby.id ? savedBaby : baby))
      : [...babies, savedBaby],
  );

export const removeCachedBaby = (babyId) =>
  updateCachedBabies((babies) => babies.filter((baby) => baby.id !== babyId));

export const useCreateBabyMutation = () =>
  useMutation({ mutationFn: createBaby, onSuccess: upsertCachedBaby });

/** Takes `{ id, ...changedFields }`. */
export const useUpdateBabyMutation = () =>
  useMutation({ mutationFn: updateBaby, onSuccess: upsertCachedBaby });

export const useDeleteBabyMutation = () =>
  useMutation({ mutationFn: deleteBaby, onSuccess: (result, babyId) => removeCachedBaby(babyId) });
