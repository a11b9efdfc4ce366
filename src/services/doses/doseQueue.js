// The durable queue of dose changes, oldest first. An operation is
// `{ id, type: 'record' | 'undo', babyId, record, isSent, refusalMessage }`.
import { createMutex } from '../../utils/serialExecution';
import { queryClient } from '../queryClient';
import { getSession } from '../session';
import { getUserKey, readValue, writeValue } from '../storage';

const runExclusively = createMutex();

const getUserId = () => getSession().user?.id;

const getStorageKey = (userId) => getUserKey(userId, 'doseQueue');

const readOperations = async (userId) => (await readValue(getStorageKey(userId))) ?? [];

export const getDoseQueueKey = (userId) => ['dose-queue', userId];

export const readDoseQueue = () => runExclusively(() => readOperations(getUserId()));

/** Resolves after the result of `updateOperations(operations)` has been written to storage. */
export const updateDoseQueue = (updateOperations) => {
  const userId = getUserId();
  return runExclusively(async () => {
    const operations = updateOperations(await readOperations(userId));
    // A write after sign-out would leave the user's data on the phone.
    if (!userId || userId !== getUserId()) return;
    await writeValue(getStorageKey(userId), operations);
    queryClient.setQueryData(getDoseQueueKey(userId), operations);
  });
};
