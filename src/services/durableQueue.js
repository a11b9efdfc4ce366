// A durable queue holds the user's changes, oldest first, until the cache reflects them. An
// operation is `{ id, type, babyId, record, isSent, refusalMessage }`.
import { randomUUID } from 'expo-crypto';

import { createMutex } from '../utils/serialExecution';
import { queryClient } from './queryClient';
import { getSession } from './session';
import { getUserKey, readValue, writeValue } from './storage';

const getUserId = () => getSession().user?.id;

/** `name` is part of the storage key. */
export const createDurableQueue = (name) => {
  const runExclusively = createMutex();
  const getQueryKey = (userId) => ['queues', name, userId];
  const readStorage = async (userId) => (await readValue(getUserKey(userId, name))) ?? [];

  /** Resolves after the result of `transform(operations)` has been written to storage. */
  const updateOperations = (transform) => {
    const userId = getUserId();
    return runExclusively(async () => {
      const operations = transform(await readStorage(userId));
      // A write after sign-out would leave the user's data on the phone.
      if (!userId || userId !== getUserId()) return;
      await writeValue(getUserKey(userId, name), operations);
      queryClient.setQueryData(getQueryKey(userId), operations);
    });
  };

  return {
    getQueryKey,
    updateOperations,
    readOperations: () => runExclusively(() => readStorage(getUserId())),
    appendOperation: (operation) =>
      updateOperations((operations) => [
        ...operations,
        { ...operation, id: randomUUID(), isSent: false, refusalMessage: null },
      ]),
  };
};
