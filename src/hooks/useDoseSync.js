import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { doseQueue } from '../services/doses/doseQueue';
import { synchronizeDoses } from '../services/doses/recordDose';
import { sendDoseQueue } from '../services/doses/sendDoseQueue';
import { synchronizePhotos } from '../services/doses/synchronizePhotos';
import { subscribeToNotificationPresses } from '../services/reminders/notificationPresses';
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
const useScheduleReconciliation = (services) => {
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

const useNotificationNavigation = ({ notifications, crashReporter }) => {
  const navigation = useNavigation();

  useEffect(() => {
    const openSchedule = (notification) => {
      const babyId = notification?.data?.babyId;
      if (babyId) navigation.navigate('Medications', { babyId });
    };
    notifications.getLaunchNotification().then(openSchedule).catch(crashReporter.reportError);
    return subscribeToNotificationPresses(openSchedule);
  }, [navigation, notifications, crashReporter]);
};

export const useDoseSync = () => {
  const services = useServices();
  useScheduleReconciliation(services);
  useLifecycleSync(synchronizeDoses);
  useLifecycleSync(synchronizePhotos);
  useQueueRetry(doseQueue, sendDoseQueue);
  useNotificationNavigation(services);
};
