import { createDoseRecord, voidDoseRecord } from '../../api/doses';
import { doseKeys, getScheduleQueryOptions } from '../../hooks/doses';
import { formatDose } from '../../utils/doseFormat';
import { joinDetails } from '../../utils/text';
import { queryClient } from '../queryClient';
import { createQueueSender } from '../queueSender';
import { doseQueue } from './doseQueue';

const refreshSchedule = async (baby) => {
  await queryClient.invalidateQueries({ queryKey: doseKeys.baby(baby.id) });
  // Invalidation refetches only for mounted components, and the background task has none.
  await queryClient.prefetchQuery(getScheduleQueryOptions(baby));
  return queryClient.getQueryData(doseKeys.schedule(baby.id))?.includedOperationIds;
};

const describeRecord = ({ record, medicationName }) => {
  if (record.status !== 'taken') return null;
  const label = joinDetails(medicationName, formatDose(record.doseAmount, record.doseUnit));
  return { label, occurredAt: record.actedAt };
};

export const sendDoseQueue = createQueueSender({
  queue: doseQueue,
  sendRequest: ({ type, record }) =>
    type === 'record' ? createDoseRecord(record) : voidDoseRecord(record.id),
  refreshCache: refreshSchedule,
  describeRecord,
});
