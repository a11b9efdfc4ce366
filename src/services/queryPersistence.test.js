import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from './queryClient';
import {
  PERSIST_FOR_DEVICE,
  PERSIST_FOR_USER,
  restoreQueries,
  setPersistedQueryData,
  startPersistingQueries,
  stopPersistingQueries,
} from './queryPersistence';
import { pinQueries } from './queryPins';

const queryKey = ['example'];
const onError = jest.fn();

const waitForTimers = () => new Promise((resolve) => setTimeout(resolve));

const discardMemory = () => {
  stopPersistingQueries();
  queryClient.clear();
};

const readAfterRestart = async (userId = 'first-user') => {
  discardMemory();
  await restoreQueries({ userId, onError });
  return queryClient.getQueryData(queryKey);
};

beforeEach(async () => {
  await AsyncStorage.clear();
  startPersistingQueries({ getUserId: () => 'first-user', onError });
});

afterEach(discardMemory);

test('restores data of any age', async () => {
  setPersistedQueryData({ queryKey, ...PERSIST_FOR_USER }, 'cached', Date.UTC(2020, 0, 1));

  expect(await readAfterRestart()).toBe('cached');
});

test('restored data is refetched although it is recent', async () => {
  const options = { queryKey, ...PERSIST_FOR_USER };
  setPersistedQueryData(options, 'cached');
  await readAfterRestart();

  const data = await queryClient.fetchQuery({ ...options, queryFn: () => 'refetched' });

  expect(data).toBe('refetched');
});

test('keeps data after a failed refetch', async () => {
  const options = { queryKey, ...PERSIST_FOR_USER };
  setPersistedQueryData(options, 'cached');

  await queryClient.prefetchQuery({
    ...options,
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(await readAfterRestart()).toBe('cached');
});

test('does not restore the data of another user', async () => {
  setPersistedQueryData({ queryKey, ...PERSIST_FOR_USER }, 'cached');

  expect(await readAfterRestart('second-user')).toBeUndefined();
});

test('restores device data for a guest', async () => {
  setPersistedQueryData({ queryKey, ...PERSIST_FOR_DEVICE }, 'cached');

  expect(await readAfterRestart(null)).toBe('cached');
});

test('does not store a query that has not opted in', async () => {
  queryClient.setQueryData(queryKey, 'cached');

  expect(await readAfterRestart()).toBeUndefined();
});

test('deletes a removed query from storage', async () => {
  setPersistedQueryData({ queryKey, ...PERSIST_FOR_USER }, 'cached');

  queryClient.removeQueries({ queryKey });

  expect(await readAfterRestart()).toBeUndefined();
});

test('a corrupt entry does not prevent the others from loading', async () => {
  setPersistedQueryData({ queryKey, ...PERSIST_FOR_USER }, 'cached');
  await AsyncStorage.setItem('v1:device:query:corrupt', '{');

  expect(await readAfterRestart()).toBe('cached');
});

describe('pinned queries', () => {
  const pinAndWait = async (queryKeys) => {
    const stopStoring = pinQueries({ userId: 'first-user', queryKeys, onError });
    await waitForTimers();
    return stopStoring;
  };

  test('stores data that was loaded before the pin', async () => {
    queryClient.setQueryData(queryKey, 'cached');

    await pinAndWait([queryKey]);

    expect(await readAfterRestart()).toBe('cached');
  });

  test('stores the result of a later fetch that has no persistence options', async () => {
    queryClient.setQueryData(queryKey, 'cached');
    await pinAndWait([queryKey]);

    await queryClient.prefetchQuery({ queryKey, queryFn: () => 'refetched', staleTime: 0 });

    expect(await readAfterRestart()).toBe('refetched');
  });

  test('prevents garbage collection', async () => {
    setPersistedQueryData({ queryKey, gcTime: 0 }, 'cached');

    await pinAndWait([queryKey]);

    expect(queryClient.getQueryData(queryKey)).toBe('cached');
  });

  test('deletes a query that is no longer pinned', async () => {
    queryClient.setQueryData(queryKey, 'cached');
    const stopStoring = await pinAndWait([queryKey]);

    stopStoring();
    await pinAndWait([]);

    expect(await readAfterRestart()).toBeUndefined();
  });

  test('does not restore them for another user', async () => {
    queryClient.setQueryData(queryKey, 'cached');

    await pinAndWait([queryKey]);

    expect(await readAfterRestart('second-user')).toBeUndefined();
  });
});
