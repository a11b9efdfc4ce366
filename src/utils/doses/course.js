import { countDaysBetween } from './calendar';

/**
 * Returns `active`, `upcoming`, `paused` or `ended`. `today` is the date in the baby's time zone.
 * Ending a medication clears `active` and sets `endDate` to that day.
 */
export const getMedicationState = ({ active, startDate, endDate }, today) => {
  if (endDate && (endDate < today || (endDate === today && !active))) return 'ended';
  if (!active) return 'paused';
  return startDate > today ? 'upcoming' : 'active';
};

/** Counts both the first and the last date. Returns null without `endDate`. */
export const countCourseDays = ({ startDate, endDate }) =>
  endDate ? countDaysBetween(startDate, endDate) + 1 : null;

/** Returns `{ dayNumber, dayCount }`, or null if the course has no end or `date` is outside it. */
export const getCourseProgress = ({ startDate, endDate }, date) => {
  if (!endDate || date < startDate || date > endDate) return null;
  return {
    dayNumber: countDaysBetween(startDate, date) + 1,
    dayCount: countCourseDays({ startDate, endDate }),
  };
};

export const listAsNeededMedications = (medications, today) =>
  medications.filter(
    (medication) => medication.isAsNeeded && getMedicationState(medication, today) === 'active',
  );
