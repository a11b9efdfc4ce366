import {
  createHealthLogEntry,
  deleteHealthLogEntry,
  restoreHealthLogEntry,
} from '../../api/healthLog';
import { getEntriesQueryOptions, healthLogKeys } from '../../hooks/healthLog';
import { formatTemperature } from '../../utils/healthLog/temperature';
import { queryClient } from '../queryClient';
import { createQueueSender } from '../queueSender';
import { entryQueue } from './entryQueue';

const REQUESTS_BY_TYPE = {
  create: createHealthLogEntry,
  delete: (entry) => deleteHealthLogEntry(entry.id),
  restore: async (entry) => {
    // The server has no row to restore if it had refused the entry.
    await createHealthLogEntry(entry);
    await restoreHealthLogEntry(entry.id);
  },
};

const refreshEntries = async (baby) => {
  const queryKey = healthLogKeys.entries(baby.id);
  await queryClient.invalidateQueries({ queryKey });
  // Invalidation refetches only for mounted components.
  await queryClient.prefetchQuery(getEntriesQueryOptions(baby.id));
  return queryClient.getQueryData(queryKey)?.includedOperationIds;
};

const describeRecord = ({ type, record: { temperature, observedAt } }) => {
  if (type === 'delete') return null;
  const label = temperature ? `Temperature of ${formatTemperature(temperature)}` : 'Symptom check';
  return { label, occurredAt: observedAt };
};

export const sendEntryQueue = createQueueSender({
  queue: entryQueue,
  sendRequest: ({ type, record }) => REQUESTS_BY_TYPE[type](record),
  refreshCache: refreshEntries,
  describeRecord,
});

export const synchronizeEntries = ({ crashReporter }) =>
  sendEntryQueue().catch(crashReporter.reportError);
