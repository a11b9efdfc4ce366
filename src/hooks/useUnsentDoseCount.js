import { useDoseQueueQuery } from './doses';

/** Returns the number of dose records with a change that the server has not accepted. */
export const useUnsentDoseCount = () => {
  const { data: operations = [] } = useDoseQueueQuery();
  const unsentOperations = operations.filter((operation) => !operation.isSent);
  return new Set(unsentOperations.map((operation) => operation.record.id)).size;
};
