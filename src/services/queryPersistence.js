// React Query's own persister expires its snapshot and drops a query after one failed refetch.
// This one stores each query that opts in under its own key, for as long as it has data.
import { queryClient } from './queryClient';
import { getDeviceKey, getUserKey, listKeys, readValue, removeValue, writeValue } from './storage';

/** Query options that keep the data across restarts, for guests too. */
export const PERSIST_FOR_DEVICE = { gcTime: Infinity, meta: { persistence: 'device' } };

/** Query options that keep the data across restarts, until the user signs out. */
export const PERSIST_FOR_USER = { gcTime: Infinity, meta: { persistence: 'user' } };

const KEY_PREFIX = 'query:';
export const PINNED_KEY_PREFIX = 'pinned-query:';

let unsubscribe = () => {};

const getStorageKey = (query, userId) => {
  const name = KEY_PREFIX + query.queryHash;
  if (query.meta?.persistence === 'device') return getDeviceKey(name);
  if (query.meta?.persistence === 'user' && userId) return getUserKey(userId, name);
  return null;
};

/** Like queryClient.setQueryData, but a query that does not exist yet is created with `options`. */
export const setPersistedQueryData = (options, updater, updatedAt) => {
  queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(options));
  queryClient.setQueryData(options.queryKey, updater, { updatedAt });
};

export const storeQuery = async (storageKey, queryKey) => {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (data !== undefined) await writeValue(storageKey, { queryKey, data, dataUpdatedAt });
};

const restoreQuery = async (storageKey, options) => {
  const { queryKey, data, dataUpdatedAt } = await readValue(storageKey);
  if (queryClient.getQueryData(queryKey) !== undefined) return;
  setPersistedQueryData({ queryKey, ...options }, data, dataUpdatedAt);
};

export const restoreQueries = async ({ userId, onError }) => {
  const deviceKeys = await listKeys(getDeviceKey(KEY_PREFIX));
  const userKeys = userId ? await listKeys(getUserKey(userId, KEY_PREFIX)) : [];
  const pinnedKeys = userId ? await listKeys(getUserKey(userId, PINNED_KEY_PREFIX)) : [];
  await Promise.all([
    ...deviceKeys.map((key) => restoreQuery(key, PERSIST_FOR_DEVICE).catch(onError)),
    ...userKeys.map((key) => restoreQuery(key, PERSIST_FOR_USER).catch(onError)),
    ...pinnedKeys.map((key) => restoreQuery(key, { gcTime: Infinity }).catch(onError)),
  ]);
  // One call for all queries, because each call scans the whole cache.
  queryClient.invalidateQueries({ refetchType: 'none' });
};

export const stopPersistingQueries = () => unsubscribe();

export const startPersistingQueries = ({ getUserId, onError }) => {
  stopPersistingQueries();
  unsubscribe = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    const storageKey = getStorageKey(query, getUserId());
    if (!storageKey) return;
    if (type === 'removed') {
      removeValue(storageKey).catch(onError);
    } else if (type === 'updated' && action.type === 'success') {
      storeQuery(storageKey, query.queryKey).catch(onError);
    }
  });
};

export const removeUserQueries = () =>
  queryClient.removeQueries({ predicate: (query) => query.meta?.persistence !== 'device' });
