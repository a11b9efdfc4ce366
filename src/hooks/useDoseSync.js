import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { doseQueue } from '../services/doses/doseQueue';
import { sendDoseQueue } from '../services/doses/sendDoseQueue';
import { synchronizeDoses } from '../services/doses/synchronizeDoses';
import { synchronizePhotos } from '../services/doses/synchronizePhotos';
import { reconcileReminders } from '../services/reminders/reconcileReminders';
import { useBabiesQuery } from './babies';
import { getScheduleQueryOptions } from './doses';
import { getMedicationsQueryOptions } from './medications';
import { RETRY_INTERVAL_MS, useLifecycleSync, useQueueRetry } from './queues';

// Covers a live update that was lost, and a date change while the app stays open.
const REFETCH_INTERVAL_MS = 5 * 60_000;

const getRefetchInterval = (query) => (query.state.error ? RETRY_INTERVAL_MS : REFETCH_INTERVAL_MS);

const selectData = (queries) => queries.map((query) => query.data);

/** Keeps every baby's schedule loaded, and updates the reminders and photos when one changes. */
const useScheduleReconciliation = () => {
  const services = useServices();
  const { isSignedIn } = useSession();
  const { data: babies } = useBabiesQuery();
  const scheduleData = useQueries({
    queries: (babies ?? [])
      .flatMap((baby) => [getMedicationsQueryOptions(baby.id), getScheduleQueryOptions(baby)])
      .map((options) => ({ ...options, enabled: isSignedIn, refetchInterval: getRefetchInterval })),
    combine: selectData,
  });

  useEffect(() => {
    reconcileReminders(services);
    synchronizePhotos(services);
  }, [services, babies, scheduleData]);
};

export const useDoseSync = () => {
  useScheduleReconciliation();
  useLifecycleSync(synchronizeDoses);
  useLifecycleSync(synchronizePhotos);
  useQueueRetry(doseQueue, sendDoseQueue);
};
