import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryClient } from '../services/queryClient';
import { setPersistedQueryData } from '../services/queryPersistence';

const getQueryOptions = ({ name, persistence }) => ({
  queryKey: ['stored-values', name],
  queryFn: skipToken,
  ...persistence,
});

export const getStoredValue = (definition) =>
  queryClient.getQueryData(getQueryOptions(definition).queryKey) ?? definition.defaultValue;

export const setStoredValue = (definition, value) =>
  setPersistedQueryData(getQueryOptions(definition), value);

/**
 * State that components share and that survives a restart. `definition` is a module constant:
 * `{ name, defaultValue, persistence }`, with PERSIST_FOR_DEVICE or PERSIST_FOR_USER.
 */
export const useStoredValue = (definition) => {
  const { data } = useQuery(getQueryOptions(definition));
  const setValue = useCallback((value) => setStoredValue(definition, value), [definition]);
  return [data ?? definition.defaultValue, setValue];
};
