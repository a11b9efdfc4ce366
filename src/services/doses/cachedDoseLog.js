import { doseKeys } from '../../hooks/doses';
import { medicationKeys } from '../../hooks/medications';
import { buildDoseLog } from '../../utils/doses/doseLog';
import { queryClient } from '../queryClient';
import { doseQueue } from './doseQueue';

/** Returns the baby's dose log from the cache and the queue, or null if it has never loaded. */
export const readCachedDoseLog = async (baby) => {
  const operations = await doseQueue.readOperations();
  const medications = queryClient.getQueryData(medicationKeys.list(baby.id));
  const schedule = queryClient.getQueryData(doseKeys.schedule(baby.id));
  if (!medications || !schedule) return null;
  return buildDoseLog({ baby, medications, schedule, operations });
};
