import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getDeviceTimeZone, uses24HourClock } from '../services/locale';

// No time zone changes its offset on this date, so every clock time exists on it.
const REFERENCE_DATE = '2001-01-10';

const getTimePattern = () => (uses24HourClock() ? 'HH:mm' : 'h:mm\u00A0a');

// date-fns-tz's function of this name imports all of date-fns into the bundle.
export const formatInTimeZone = (instant, timeZone, pattern) =>
  format(toZonedTime(instant, timeZone), pattern);

/** Formats an instant (a Date or an ISO string) with the phone's 12- or 24-hour setting. */
export const formatTime = (instant, timeZone = getDeviceTimeZone()) =>
  formatInTimeZone(instant, timeZone, getTimePattern());

/** Returns the `yyyy-MM-dd` date of an instant in `timeZone`. */
export const getCalendarDate = (instant, timeZone = getDeviceTimeZone()) =>
  formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');

/** Converts `HH:mm` to a Date in the phone's time zone. */
export const parseClockTime = (clockTime) => parseISO(`${REFERENCE_DATE}T${clockTime}`);

/** Formats `HH:mm` with the phone's 12- or 24-hour setting. */
export const formatClockTime = (clockTime) => format(parseClockTime(clockTime), getTimePattern());

/** Formats a `yyyy-MM-dd` date. */
export const formatCalendarDate = (calendarDate, pattern = 'MMM d, yyyy') =>
  format(parseISO(calendarDate), pattern);

/** Formats the date of an instant in `timeZone`. */
export const formatDate = (instant, pattern, timeZone) =>
  formatCalendarDate(getCalendarDate(instant, timeZone), pattern);
