import { createDoseRecord, voidDoseRecord } from '../../api/doses';
import { doseKeys, getScheduleQueryOptions } from '../../hooks/doses';
import { queryClient } from '../queryClient';
import { createQueueSender } from '../queueSender';
import { doseQueue } from './doseQueue';

const refreshSchedule = async (baby) => {
  await queryClient.invalidateQueries({ queryKey: doseKeys.baby(baby.id) });
  // Invalidation refetches only for mounted components, and the background task has none.
  await queryClient.prefetchQuery(getScheduleQueryOptions(baby));
  return queryClient.getQueryData(doseKeys.schedule(baby.id))?.includedOperationIds;
};

export const sendDoseQueue = createQueueSender({
  queue: doseQueue,
  sendRequest: ({ type, record }) =>
    type === 'record' ? createDoseRecord(record) : voidDoseRecord(record.id),
  refreshCache: refreshSchedule,
});
