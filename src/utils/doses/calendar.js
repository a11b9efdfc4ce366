// Calendar dates are `yyyy-MM-dd` strings, and clock times are `HH:mm` strings.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { millisecondsInDay } from 'date-fns/constants';

export const addCalendarDays = (calendarDate, dayCount) =>
  new Date(Date.parse(calendarDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);

export const countDaysBetween = (firstDate, lastDate) =>
  (Date.parse(lastDate) - Date.parse(firstDate)) / millisecondsInDay;

export const convertToInstant = (calendarDate, clockTime, timeZone) =>
  fromZonedTime(`${calendarDate}T${clockTime}`, timeZone);

export const getClockTime = (instant, timeZone) => formatInTimeZone(instant, timeZone, 'HH:mm');

/** Compares offsets, because one zone can have several names. */
export const hasSameOffset = (firstZone, secondZone, instant) =>
  formatInTimeZone(instant, firstZone, 'xxx') === formatInTimeZone(instant, secondZone, 'xxx');

/** Returns "New York time" for "America/New_York". */
export const formatTimeZone = (timeZone) =>
  `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
