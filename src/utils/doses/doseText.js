// A `viewer` is `{ userId, timeZone, now }`: who reads the text, the baby's time zone, and when.
import { millisecondsInMinute } from 'date-fns/constants';

import { formatCalendarDate, formatClockTime, formatTime, getCalendarDate } from '../dateFormat';
import { formatDose } from '../doseFormat';
import { capitalizeFirstLetter, formatList, joinDetails } from '../text';
import { countDaysBetween } from './calendar';
import { getCourseProgress } from './course';

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns "yesterday", "today", "tomorrow", or undefined for any other date. */
const getRelativeDayName = (date, today) => RELATIVE_DAY_NAMES[countDaysBetween(today, date)];

/** Returns "Yesterday", "Today" or "Tomorrow", or any other `date` in `pattern`. */
export const formatDayTitle = (date, today, pattern) =>
  capitalizeFirstLetter(getRelativeDayName(date, today) ?? formatCalendarDate(date, pattern));

/** Returns "8:00 AM" for today, and otherwise "8:00 AM yesterday" or "8:00 AM on Jan 5". */
export const formatTimeAndDay = (instant, { timeZone, now }) => {
  const date = getCalendarDate(instant, timeZone);
  const today = getCalendarDate(now, timeZone);
  const time = formatTime(instant, timeZone);
  if (date === today) return time;
  return `${time} ${getRelativeDayName(date, today) ?? `on ${formatCalendarDate(date, 'MMM d')}`}`;
};

/** Returns "25 min", "4 hr" or "1 hr 30 min", rounded up to the minute. */
export const formatDuration = (durationMs) => {
  const totalMinutes = Math.ceil(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours}\u00A0hr`, minutes > 0 && `${minutes}\u00A0min`]
    .filter(Boolean)
    .join('\u00A0');
};

/** Returns "Amoxicillin · 4.5 mL" for a dose or a record. */
export const formatDoseTitle = ({ medication, doseAmount, doseUnit }) =>
  joinDetails(medication.displayName, formatDose(doseAmount, doseUnit));

export const formatRecorder = ({ recordedBy }, userId) => {
  if (recordedBy?.id === userId) return 'you';
  return recordedBy?.displayName || 'another caregiver';
};

/** Returns "by Sam at 8:04 AM". */
export const formatRecorderAndTime = (record, viewer) =>
  `by ${formatRecorder(record, viewer.userId)} at ${formatTimeAndDay(record.actedAt, viewer)}`;

/** Returns "day 4 of 10", or null if getCourseProgress does. */
export const formatCourseDay = (medication, date) => {
  const progress = getCourseProgress(medication, date);
  return progress && `day ${progress.dayNumber} of ${progress.dayCount}`;
};

export const formatTimes = ({ isAsNeeded, times }) =>
  isAsNeeded ? 'As needed' : formatList(times.map(formatClockTime));

/** `lastRecord` can belong to another product that shares an ingredient with `medication`. */
export const describeLastDose = (medication, lastRecord, viewer) => {
  if (!lastRecord) return 'Not given in the last 7 days';
  const subject =
    lastRecord.medicationId === medication.id
      ? 'Last given'
      : `Same ingredient as ${lastRecord.medication.displayName}, given`;
  return `${subject} ${formatRecorderAndTime(lastRecord, viewer)}`;
};

/** Returns "By Sam at 8:04 AM" for a recorded dose, with the day if it is not the dose's own. */
export const formatRecordSummary = ({ record, timestamp }, viewer) => {
  const { timeZone, userId } = viewer;
  const isSameDay =
    getCalendarDate(record.actedAt, timeZone) === getCalendarDate(timestamp, timeZone);
  const time = isSameDay
    ? formatTime(record.actedAt, timeZone)
    : formatTimeAndDay(record.actedAt, viewer);
  return joinDetails(
    `By ${formatRecorder(record, userId)} at ${time}`,
    record.isUnsent && 'not synced yet',
  );
};
