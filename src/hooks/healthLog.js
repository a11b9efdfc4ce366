import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchHealthLogEntries } from '../api/healthLog';
import { entryQueue } from '../services/healthLog/entryQueue';
import { PERSIST_FOR_USER } from '../services/queryPersistence';
import { combineQueries } from '../utils/combineQueries';
import { applyEntryOperations } from '../utils/healthLog/timeline';
import { useRecentRecordsQuery } from './doses';
import { useQueueQuery } from './queues';
import { useDoseLogQuery } from './useDoseLogQuery';

export const healthLogKeys = { entries: (babyId) => ['health-log', babyId] };

const fetchEntries = async (babyId) => {
  // The server accepted these before the request began, so the response reflects them.
  const sentOperations = (await entryQueue.readOperations()).filter(({ isSent }) => isSent);
  return {
    entries: await fetchHealthLogEntries(babyId),
    includedOperationIds: sentOperations.map(({ id }) => id),
  };
};

export const getEntriesQueryOptions = (babyId) => ({
  queryKey: healthLogKeys.entries(babyId),
  queryFn: () => fetchEntries(babyId),
  ...PERSIST_FOR_USER,
});

/**
 * `data` is the baby's entries with the queued changes applied. Queued entries are returned even
 * if the log has never loaded (`hasLoaded` is false), so that their advice needs no network.
 */
export const useEntriesQuery = (babyId) => {
  const serverQuery = useQuery(getEntriesQueryOptions(babyId));
  const queueQuery = useQueueQuery(entryQueue);
  const serverEntries = serverQuery.data?.entries;
  const operations = queueQuery.data;

  const entries = useMemo(() => {
    const babyOperations = (operations ?? []).filter((operation) => operation.babyId === babyId);
    if (!serverEntries && babyOperations.length === 0) return undefined;
    return applyEntryOperations(serverEntries ?? [], babyOperations);
  }, [babyId, serverEntries, operations]);

  return {
    ...combineQueries([serverQuery, queueQuery], entries),
    hasLoaded: Boolean(serverEntries),
  };
};

/** `data` is `{ baby, entries, medications, doseRecords, isComplete }`. */
export const useHealthLogQuery = (baby) => {
  const entriesQuery = useEntriesQuery(baby.id);
  const recentRecordsQuery = useRecentRecordsQuery(baby);
  const doseLogQuery = useDoseLogQuery(baby, recentRecordsQuery.data);
  const entries = entriesQuery.data;
  const doseLog = doseLogQuery.data;
  const isComplete = Boolean(entriesQuery.hasLoaded && recentRecordsQuery.data && doseLog);

  const healthLog = useMemo(() => {
    const { medications = [], records: doseRecords = [] } = doseLog ?? {};
    return entries && { baby, entries, medications, doseRecords, isComplete };
  }, [baby, entries, doseLog, isComplete]);

  return combineQueries([entriesQuery, doseLogQuery, recentRecordsQuery], healthLog);
};
