import { DISMISSED_RECORD_IDS } from '../services/reminders/doubleDoseAlerts';
import { listDoubleDoses } from '../utils/doses/doubleDoses';
import { useStoredValue } from './useStoredValue';

/** The possible double doses among `records` that have not been dismissed, oldest first. */
export const useDoubleDoses = (records, now) => {
  const [dismissedIds] = useStoredValue(DISMISSED_RECORD_IDS);
  return listDoubleDoses(records, now).filter(({ record }) => !dismissedIds.includes(record.id));
};
