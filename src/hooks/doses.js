import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchDoseEvents, fetchDoseRecords } from '../api/doses';
import { fetchMedicationHistory } from '../api/medications';
import { flattenPages, PAGINATION_OPTIONS } from '../api/pagination';
import { doseQueue } from '../services/doses/doseQueue';
import { PERSIST_FOR_USER } from '../services/queryPersistence';
import { getCalendarDate } from '../utils/dateFormat';
import { addCalendarDays, convertToInstant } from '../utils/doses/calendar';
import { useQueueQuery } from './queues';

/** The schedule holds this many days before today, and as many after it. */
export const SCHEDULE_DAY_RADIUS = 7;
const RECENT_RECORD_DAY_COUNT = 30;

// No key holds a date, so that the cached data still opens on a later day.
export const doseKeys = {
  baby: (babyId) => ['doses', babyId],
  schedule: (babyId) => ['doses', babyId, 'schedule'],
  recentRecords: (babyId) => ['doses', babyId, 'recent-records'],
  history: (babyId, medicationId) => ['doses', babyId, 'history', medicationId],
};

const getDateRange = (baby, pastDayCount) => {
  const today = getCalendarDate(new Date(), baby.timeZone);
  return {
    babyId: baby.id,
    from: addCalendarDays(today, -pastDayCount),
    // The server is a day ahead after a time zone change, or near midnight with a slow clock.
    to: addCalendarDays(today, SCHEDULE_DAY_RADIUS + 1),
  };
};

const fetchSchedule = async (baby) => {
  const sentOperations = (await doseQueue.readOperations()).filter((operation) => operation.isSent);
  const dateRange = getDateRange(baby, SCHEDULE_DAY_RADIUS);
  const [events, records] = await Promise.all([
    fetchDoseEvents(dateRange),
    fetchDoseRecords(dateRange),
  ]);
  return {
    startsAt: convertToInstant(dateRange.from, '00:00', baby.timeZone).toISOString(),
    events,
    records,
    // The server had accepted these before the requests began, so the responses reflect them.
    includedOperationIds: sentOperations.map((operation) => operation.id),
  };
};

export const getScheduleQueryOptions = (baby) => ({
  queryKey: doseKeys.schedule(baby.id),
  queryFn: () => fetchSchedule(baby),
  ...PERSIST_FOR_USER,
});

/** `data` is `olderDoses` for useDoseLogQuery: the records of the last 30 days. */
export const useRecentRecordsQuery = (baby) =>
  useQuery({
    queryKey: doseKeys.recentRecords(baby.id),
    queryFn: async () => ({
      events: [],
      records: await fetchDoseRecords(getDateRange(baby, RECENT_RECORD_DAY_COUNT)),
    }),
    ...PERSIST_FOR_USER,
  });

const splitHistory = (data) => {
  const entries = flattenPages(data);
  return {
    events: entries.filter((entry) => entry.status === 'missed'),
    records: entries.filter((entry) => entry.status !== 'missed'),
  };
};

/** `data` is `olderDoses` for useDoseLogQuery: the loaded pages of the medication's history. */
export const useMedicationHistoryQuery = ({ id, babyId }) =>
  useInfiniteQuery({
    queryKey: doseKeys.history(babyId, id),
    queryFn: ({ pageParam }) => fetchMedicationHistory(id, pageParam),
    select: splitHistory,
    ...PAGINATION_OPTIONS,
  });

export const useDoseQueueQuery = () => useQueueQuery(doseQueue);
