import { hashKey, QueryObserver } from '@tanstack/react-query';

import { queryClient } from './queryClient';
import { PINNED_KEY_PREFIX, storeQuery } from './queryPersistence';
import { getUserKey, listKeys, removeValue } from './storage';

/** The observer never fetches. It prevents garbage collection until it is unsubscribed. */
const subscribeToData = (queryKey, listener) =>
  new QueryObserver(queryClient, {
    queryKey,
    enabled: false,
    notifyOnChangeProps: ['data', 'dataUpdatedAt'],
  }).subscribe(listener);

/**
 * Persists the queries of `queryKeys` for the user, and deletes all other pinned queries from
 * storage. Returns a function that stops storing updates.
 *
 * A pin cannot be part of `meta`, which each useQuery of the same key replaces with its own.
 */
export const pinQueries = ({ userId, queryKeys, onError }) => {
  const prefix = getUserKey(userId, PINNED_KEY_PREFIX);
  const pins = new Map(queryKeys.map((queryKey) => [prefix + hashKey(queryKey), queryKey]));
  const subscriptions = [...pins].map(([storageKey, queryKey]) =>
    subscribeToData(queryKey, () => storeQuery(storageKey, queryKey).catch(onError)),
  );
  let isStopped = false;

  const reconcileStorage = async () => {
    const storedKeys = await listKeys(prefix);
    if (isStopped) return;
    const obsoleteKeys = storedKeys.filter((key) => !pins.has(key));
    const missingKeys = [...pins.keys()].filter((key) => !storedKeys.includes(key));
    await Promise.all([
      ...obsoleteKeys.map((key) => removeValue(key)),
      ...missingKeys.map((key) => storeQuery(key, pins.get(key))),
    ]);
  };
  reconcileStorage().catch(onError);

  return () => {
    isStopped = true;
    subscriptions.forEach((endSubscription) => endSubscription());
  };
};
