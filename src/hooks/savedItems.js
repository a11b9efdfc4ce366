import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getErrorMessage } from '../api/errors';
import { createSavedItem, deleteSavedItem, fetchSavedItems } from '../api/savedItems';
import { useSession } from '../context/SessionContext';
import { queryClient } from '../services/queryClient';
import { PERSIST_FOR_USER } from '../services/queryPersistence';
import { showToast } from '../services/toast';
import { applySavedChange, findSavedItem } from '../utils/savedItems';
import { getArticleQueryOptions } from './articles';
import { getConditionQueryOptions } from './conditions';
import { getDrugQueryOptions } from './drugs';
import { getPlaceQueryOptions } from './places';

export const savedItemKeys = {
  list: ['saved-items', 'list'],
  change: ['saved-items', 'change'],
};

const listQueryOptions = {
  queryKey: savedItemKeys.list,
  queryFn: fetchSavedItems,
  ...PERSIST_FOR_USER,
};

const PAGE_OPTION_GETTERS = {
  condition: getConditionQueryOptions,
  drug: getDrugQueryOptions,
  doctor: getPlaceQueryOptions,
  hospital: getPlaceQueryOptions,
  pharmacy: getPlaceQueryOptions,
  article: getArticleQueryOptions,
};

/** Returns the options of the query that the item's detail screen reads. */
export const getSavedPageQueryOptions = ({ type, refId }) => PAGE_OPTION_GETTERS[type](refId);

/** Reads the page that useSavedItemSync downloads. Sends no request. */
export const useSavedPageQuery = (item) =>
  useQuery({ ...getSavedPageQueryOptions(item), enabled: false });

/** The items that the server has confirmed, newest first. */
export const useConfirmedSavedItemsQuery = () => {
  const { user } = useSession();
  return useQuery({ ...listQueryOptions, enabled: user !== null });
};

/** Includes pending changes. They never enter the cache, so a failed one needs no rollback. */
export const useSavedItemsQuery = () => {
  const { data: confirmedItems, error, refetch } = useConfirmedSavedItemsQuery();
  const pendingChanges = useMutationState({
    filters: { mutationKey: savedItemKeys.change, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const data = useMemo(
    () => confirmedItems && pendingChanges.reduce(applySavedChange, confirmedItems),
    [confirmedItems, pendingChanges],
  );
  return { data, error, refetch };
};

const sendChange = async ({ item, isSaved }) => {
  const confirmedItems = await queryClient.ensureQueryData(listQueryOptions);
  if (isSaved) return { item: await createSavedItem(item), isSaved };
  const confirmedItem = findSavedItem(confirmedItems, item);
  if (confirmedItem) await deleteSavedItem(confirmedItem.id);
  return { item, isSaved };
};

const cacheChange = (change) => {
  queryClient.setQueryData(savedItemKeys.list, (items) => items && applySavedChange(items, change));
  queryClient.invalidateQueries({ queryKey: savedItemKeys.list });
};

/** Takes `{ item, isSaved }`. The scope sends changes one at a time, in the order of the taps. */
export const useSavedChangeMutation = () =>
  useMutation({
    mutationKey: savedItemKeys.change,
    scope: { id: 'saved-items' },
    mutationFn: sendChange,
    onSuccess: cacheChange,
    onError: (error, { isSaved }) =>
      showToast(`${isSaved ? 'Not saved.' : 'Not removed.'} ${getErrorMessage(error)}`),
  });
