import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { combineQueries } from '../utils/combineQueries';
import { buildDoseLog } from '../utils/doses/doseLog';
import { getScheduleQueryOptions, useDoseQueueQuery } from './doses';
import { useMedicationsQuery } from './medications';

/**
 * Returns a query result whose `data` is the baby's dose log (see buildDoseLog), with queued
 * records included. `syncedAt` is when the schedule last came from the server.
 */
export const useDoseLogQuery = (baby, olderDoses) => {
  const medicationsQuery = useMedicationsQuery(baby.id);
  const scheduleQuery = useQuery(getScheduleQueryOptions(baby));
  const queueQuery = useDoseQueueQuery();
  const medications = medicationsQuery.data;
  const schedule = scheduleQuery.data;
  const operations = queueQuery.data;

  const doseLog = useMemo(() => {
    if (!medications || !schedule || !operations) return undefined;
    return buildDoseLog({ baby, medications, schedule, operations, olderDoses });
  }, [baby, medications, schedule, operations, olderDoses]);

  return {
    ...combineQueries([scheduleQuery, medicationsQuery, queueQuery], doseLog),
    syncedAt: scheduleQuery.dataUpdatedAt,
  };
};
