import { ApiError } from '../api/errors';
import { babyKeys } from '../hooks/babies';
import { coalesceCalls } from '../utils/serialExecution';
import { reportDiscardedRecord } from './discardedRecords';
import { queryClient } from './queryClient';
import { getSession } from './session';

/**
 * Returns a function that replays `queue` in order. `sendRequest(operation)` must be idempotent.
 * `refreshCache(baby)` resolves to the ids of the operations that the cached data reflects.
 * `describeRecord(operation)` returns `{ label, occurredAt }` if the caregiver must be told when
 * `operation` is discarded, and otherwise null.
 */
export const createQueueSender = ({ queue, sendRequest, refreshCache, describeRecord }) => {
  const updateOperation = (operationId, changes) =>
    queue.updateOperations((operations) =>
      operations.map((operation) =>
        operation.id === operationId ? { ...operation, ...changes } : operation,
      ),
    );

  const removeOperations = (shouldRemove) =>
    queue.updateOperations((operations) =>
      operations.filter((operation) => !shouldRemove(operation)),
    );

  const discardRecord = async (id) => {
    const isOfRecord = ({ record }) => record.id === id;
    // The last operation decides, because a record that was undone is no loss.
    const lastOperation = (await queue.readOperations()).findLast(isOfRecord);
    const description = lastOperation && describeRecord(lastOperation);
    if (description) reportDiscardedRecord({ id, ...description });
    await removeOperations(isOfRecord);
    // The cache still holds the parent row, and would offer its dose again.
    queryClient.invalidateQueries();
  };

  /** Returns false if the server could not be asked, in which case later operations must wait. */
  const sendOperation = async (operation) => {
    try {
      await sendRequest(operation);
      await updateOperation(operation.id, { isSent: true, refusalMessage: null });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'not_found') {
        // The parent row was deleted, access to the baby ended, or a refused record was undone.
        await discardRecord(operation.record.id);
      } else if (error.kind === 'refused' && error.status === 400) {
        // The record describes a real event, so it stays on this phone and is sent again later.
        const [refusalMessage = error.message] = Object.values(error.fieldErrors).flat();
        await updateOperation(operation.id, { refusalMessage });
      } else {
        return false;
      }
    }
    return true;
  };

  const removeSentOperations = async (babyId) => {
    const baby = queryClient.getQueryData(babyKeys.list)?.find(({ id }) => id === babyId);
    if (!baby) {
      await removeOperations((operation) => operation.babyId === babyId && operation.isSent);
      return;
    }
    const includedIds = await refreshCache(baby);
    await removeOperations(
      (operation) => operation.babyId === babyId && includedIds?.includes(operation.id),
    );
  };

  return coalesceCalls(async () => {
    const userId = getSession().user?.id;
    const isSameSession = () => getSession().isSignedIn && getSession().user.id === userId;

    for (const operation of await queue.readOperations()) {
      if (!isSameSession()) return;
      if (!operation.isSent && !(await sendOperation(operation))) return;
    }
    const sentOperations = (await queue.readOperations()).filter((operation) => operation.isSent);
    const babyIds = new Set(sentOperations.map((operation) => operation.babyId));
    await Promise.all([...babyIds].map(removeSentOperations));
  });
};
