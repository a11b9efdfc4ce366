import { createDoseRecord, voidDoseRecord } from '../../api/doses';
import { ApiError } from '../../api/errors';
import { babyKeys } from '../../hooks/babies';
import { doseKeys, getScheduleQueryOptions } from '../../hooks/doses';
import { coalesceCalls } from '../../utils/serialExecution';
import { queryClient } from '../queryClient';
import { getSession } from '../session';
import { readDoseQueue, updateDoseQueue } from './doseQueue';

const updateOperation = (operationId, changes) =>
  updateDoseQueue((operations) =>
    operations.map((operation) =>
      operation.id === operationId ? { ...operation, ...changes } : operation,
    ),
  );

const removeOperations = (shouldRemove) =>
  updateDoseQueue((operations) => operations.filter((operation) => !shouldRemove(operation)));

/** Returns false if the server could not be asked, in which case later operations must wait. */
const sendOperation = async ({ id, type, record }) => {
  try {
    await (type === 'record' ? createDoseRecord(record) : voidDoseRecord(record.id));
    await updateOperation(id, { isSent: true, refusalMessage: null });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'not_found') {
      // The medication was deleted, access to the baby ended, or a refused record was undone.
      await removeOperations((operation) => operation.record.id === record.id);
    } else if (error.kind === 'refused' && error.status === 400) {
      // The dose was still given, so the record stays on this phone and is sent again later.
      const [refusalMessage = error.message] = Object.values(error.fieldErrors).flat();
      await updateOperation(id, { refusalMessage });
    } else {
      return false;
    }
  }
  return true;
};

/** An operation leaves the queue only when the cached schedule reflects it. */
const removeSentOperations = async (babyId) => {
  const baby = queryClient.getQueryData(babyKeys.list)?.find(({ id }) => id === babyId);
  if (!baby) {
    await removeOperations((operation) => operation.babyId === babyId && operation.isSent);
    return;
  }
  await queryClient.invalidateQueries({ queryKey: doseKeys.baby(babyId) });
  // Invalidation refetches only for mounted components, and the background task has none.
  await queryClient.prefetchQuery(getScheduleQueryOptions(baby));
  const includedIds = queryClient.getQueryData(doseKeys.schedule(babyId))?.includedOperationIds;
  await removeOperations(
    (operation) => operation.babyId === babyId && includedIds?.includes(operation.id),
  );
};

/** Replays the queue in order. Every request is idempotent, so a repeated one is harmless. */
export const sendDoseQueue = coalesceCalls(async () => {
  const userId = getSession().user?.id;
  const isSameSession = () => getSession().isSignedIn && getSession().user.id === userId;

  for (const operation of await readDoseQueue()) {
    if (!isSameSession()) return;
    if (!operation.isSent && !(await sendOperation(operation))) return;
  }
  const sentOperations = (await readDoseQueue()).filter((operation) => operation.isSent);
  const babyIds = new Set(sentOperations.map((operation) => operation.babyId));
  await Promise.all([...babyIds].map(removeSentOperations));
});
