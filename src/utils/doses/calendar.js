// Calendar dates are `yyyy-MM-dd` strings, and clock times are `HH:mm` strings.
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { millisecondsInDay } from 'date-fns/constants';

import { formatInTimeZone } from '../dateFormat';

export const addCalendarDays = (calendarDate, dayCount) =>
  new Date(Date.parse(calendarDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);

export const countDaysBetween = (firstDate, lastDate) =>
  (Date.parse(lastDate) - Date.parse(firstDate)) / millisecondsInDay;

export const getClockTime = (instant, timeZone) => formatInTimeZone(instant, timeZone, 'HH:mm');

/** As on the server, a time that daylight saving skips moves forward; a repeated one is its first. */
export const convertToInstant = (calendarDate, clockTime, timeZone) => {
  const localTimestamp = Date.parse(`${calendarDate}T${clockTime}Z`);
  const candidates = [localTimestamp - millisecondsInDay, localTimestamp + millisecondsInDay]
    .map((timestamp) => getTimezoneOffset(timeZone, new Date(timestamp)))
    .map((offsetMs) => new Date(localTimestamp - offsetMs));
  return (
    candidates.find((instant) => getClockTime(instant, timeZone) === clockTime) ?? candidates[0]
  );
};

/** Compares offsets, because one zone can have several names. */
export const hasSameOffset = (firstZone, secondZone, instant) =>
  toZonedTime(instant, firstZone).getTime() === toZonedTime(instant, secondZone).getTime();

/** Returns "New York time" for "America/New_York". */
export const formatTimeZone = (timeZone) =>
  `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
