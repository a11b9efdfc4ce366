// Calculates which notifications should exist. services/reminders/ applies the result.
import { formatTime, getCalendarDate } from '../dateFormat';
import { addCalendarDays, convertToInstant, formatTimeZone, hasSameOffset } from './calendar';
import { listLimitViolations } from './doseLimits';
import { listDoses, omitSupersededDoses } from './doseList';
import { formatDoseTitle } from './doseText';

const compareTimestamps = (first, second) => first.timestamp - second.timestamp;

/**
 * Returns `{ id, timestamp, dose, doseLog }` for each unrecorded dose. One whose `timestamp` has
 * passed may still be on screen. `snoozes` maps a dose's key to a later timestamp.
 */
export const listReminders = ({ doseLog, snoozes, now }) =>
  omitSupersededDoses(listDoses(doseLog, now), now)
    .filter((dose) => !dose.record && dose.medication.active)
    .map((dose) => {
      // With the amount in the id, a correction replaces a displayed reminder of the old amount.
      const id = `dose:${doseLog.baby.id}:${dose.key}:${dose.doseAmount}${dose.doseUnit}`;
      return { id, timestamp: snoozes[dose.key] ?? dose.timestamp, dose, doseLog };
    });

const getAdvice = ({ timestamp, dose: { medication }, doseLog: { baby, records } }) => {
  if (listLimitViolations({ medication, records, actedAt: timestamp }).length > 0) {
    return 'Open Tendling before giving it: it may be too soon after an earlier dose.';
  }
  if (baby.isShared) return 'Open Tendling before giving it, in case someone else already has.';
  return medication.instructions;
};

export const buildDoseNotification = (reminder, deviceTimeZone) => {
  const { id, timestamp, dose } = reminder;
  const { baby } = reminder.doseLog;
  const isPhoneTime = hasSameOffset(baby.timeZone, deviceTimeZone, dose.timestamp);
  const zoneSuffix = isPhoneTime ? '' : ` ${formatTimeZone(baby.timeZone)}`;
  const dueTime = formatTime(dose.timestamp, baby.timeZone) + zoneSuffix;
  return {
    id,
    timestamp,
    title: `${baby.nickname}: ${formatDoseTitle(dose)}`,
    body: `Due at ${dueTime}. ${getAdvice(reminder)}`.trim(),
    hasActions: true,
    // Holds everything that a record needs, so that an action does not depend on the cache.
    data: {
      babyId: baby.id,
      medicationId: dose.medication.id,
      medicationName: dose.medication.displayName,
      scheduledAt: dose.scheduledAt,
      doseAmount: String(dose.doseAmount),
      doseUnit: dose.doseUnit,
    },
  };
};

/** Returns the timestamp of the medication's first future dose after its cached events. */
const findFirstUncachedDose = (medication, { baby, events }, now) => {
  const lastEvent = events.findLast((event) => event.medicationId === medication.id);
  const dateAfterCache =
    lastEvent && addCalendarDays(getCalendarDate(lastEvent.scheduledAt, baby.timeZone), 1);
  const firstDate = [getCalendarDate(now, baby.timeZone), medication.startDate, dateAfterCache]
    .filter(Boolean)
    .sort()
    .at(-1);
  return [firstDate, addCalendarDays(firstDate, 1)]
    .filter((date) => !medication.endDate || date <= medication.endDate)
    .flatMap((date) =>
      medication.times.map((time) => convertToInstant(date, time, baby.timeZone).getTime()),
    )
    .find((timestamp) => timestamp > now);
};

const listUncachedDoses = (doseLog, now) =>
  doseLog.medications
    .filter((medication) => medication.active)
    .map((medication) => ({ doseLog, timestamp: findFirstUncachedDose(medication, doseLog, now) }))
    .filter(({ timestamp }) => timestamp !== undefined);

const buildFinalNotice = ({ timestamp, doseLog: { baby } }) => ({
  id: `final-notice:${baby.id}`,
  timestamp,
  title: 'Open Tendling to keep your reminders',
  body: `${baby.nickname} has more doses scheduled. Reminders stop here until you open the app with a connection.`,
  hasActions: false,
  data: { babyId: baby.id },
});

/**
 * Returns at most `maxCount` notifications to schedule: the soonest future `reminders`, and a
 * final notice at the time of the first dose that has no reminder.
 */
export const planNotifications = ({ reminders, doseLogs, maxCount, deviceTimeZone, now }) => {
  const futureReminders = reminders
    .filter(({ timestamp }) => timestamp > now)
    .sort(compareTimestamps);
  const reminderCount = Math.max(maxCount - 1, 0);
  const [firstDoseWithoutReminder] = [
    ...futureReminders.slice(reminderCount),
    ...doseLogs.flatMap((doseLog) => listUncachedDoses(doseLog, now)),
  ].sort(compareTimestamps);

  const notifications = futureReminders
    .slice(0, reminderCount)
    .map((reminder) => buildDoseNotification(reminder, deviceTimeZone));
  if (firstDoseWithoutReminder) notifications.push(buildFinalNotice(firstDoseWithoutReminder));
  return notifications;
};
