// The doses of a new medication whose times had already passed today when it was saved.
import { getCalendarDate } from '../dateFormat';
import { convertToInstant } from '../doses/calendar';
import { getMedicationState } from '../doses/course';
import { MISSED_AFTER_MS } from '../doses/doseList';

/** Returns `{ date, time, scheduledAt }` for each of them. */
export const listPassedDoses = ({ medication, timeZone, now }) => {
  const date = getCalendarDate(now, timeZone);
  if (getMedicationState(medication, date) !== 'active') return [];
  return medication.times
    .map((time) => ({ date, time, scheduledAt: convertToInstant(date, time, timeZone) }))
    .filter(({ scheduledAt }) => scheduledAt <= now);
};

export const isStillDue = ({ scheduledAt }, now) => now - scheduledAt < MISSED_AFTER_MS;

/**
 * Returns the `{ status, actedAt }` to record, or null to record nothing. `answer` is `yes`, `no`
 * or `unsure`, and `givenTime` is the clock time that goes with `yes`.
 */
export const convertAnswerToRecord = ({ dose, answer, givenTime, timeZone, now }) => {
  if (answer === 'yes') {
    return { status: 'taken', actedAt: convertToInstant(dose.date, givenTime, timeZone) };
  }
  return answer === 'no' && !isStillDue(dose, now) ? { status: 'skipped', actedAt: now } : null;
};
