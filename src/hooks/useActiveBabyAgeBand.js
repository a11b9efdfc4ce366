import { getAgeBand } from '../utils/babyAge';
import { getCalendarDate } from '../utils/dateFormat';
import { useActiveBaby } from './useActiveBaby';

/** Returns null without an active baby, and from the baby's fourth birthday. */
export const useActiveBabyAgeBand = () => {
  const { activeBaby } = useActiveBaby();
  if (!activeBaby) return null;
  return getAgeBand(activeBaby.birthDate, getCalendarDate(new Date(), activeBaby.timeZone));
};
