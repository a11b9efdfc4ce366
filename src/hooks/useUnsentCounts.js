import { doseQueue } from '../services/doses/doseQueue';
import { entryQueue } from '../services/healthLog/entryQueue';
import { useQueueQuery } from './queues';

const countUnsentRecords = (operations = []) => {
  const unsentOperations = operations.filter((operation) => !operation.isSent);
  return new Set(unsentOperations.map((operation) => operation.record.id)).size;
};

/** Counts the dose records and health log entries with a change that the server has not accepted. */
export const useUnsentCounts = () => ({
  doseCount: countUnsentRecords(useQueueQuery(doseQueue).data),
  entryCount: countUnsentRecords(useQueueQuery(entryQueue).data),
});
