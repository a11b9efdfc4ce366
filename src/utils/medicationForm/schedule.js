// Clock times are `HH:mm` strings, and dates are `yyyy-MM-dd` strings.
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { formatCalendarDate } from '../dateFormat';
import { countDaysBetween } from '../doses/calendar';
import { formatTimes } from '../doses/doseText';
import { formatCount, joinDetails } from '../text';

export const MAX_TIMES_PER_DAY = 12;
const ROUNDING_MINUTES = 5;

const convertToMinutes = (clockTime) => {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return hours * minutesInHour + minutes;
};

const convertToClockTime = (minutes) =>
  [Math.floor((minutes % minutesInDay) / minutesInHour), minutes % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

// Three doses from 08:00 would end at midnight; from 06:00 they end at 22:00.
const getDefaultFirstTime = (timeCount) => (timeCount <= 2 ? '08:00' : '06:00');

/** Spaces `timeCount` times evenly over 24 hours. A first time that the caregiver chose stays. */
export const proposeTimes = (timeCount, currentTimes = []) => {
  const isFirstTimeCustom =
    currentTimes.length > 0 && currentTimes[0] !== getDefaultFirstTime(currentTimes.length);
  const firstTime = isFirstTimeCustom ? currentTimes[0] : getDefaultFirstTime(timeCount);
  return Array.from({ length: timeCount }, (_, index) => {
    const stepCount = Math.round((index * minutesInDay) / timeCount / ROUNDING_MINUTES);
    return convertToClockTime(convertToMinutes(firstTime) + stepCount * ROUNDING_MINUTES);
  });
};

/** Includes the interval across midnight. */
export const getShortestIntervalHours = (times) => {
  const minutes = [...times].sort().map(convertToMinutes);
  const nextMinutes = [...minutes.slice(1), minutes[0] + minutesInDay];
  return Math.min(...minutes.map((minute, index) => nextMinutes[index] - minute)) / minutesInHour;
};

/** Counts both the first and the last date. Returns null without `endDate`. */
export const countCourseDays = ({ startDate, endDate }) =>
  endDate ? countDaysBetween(startDate, endDate) + 1 : null;

export const formatFrequency = (timeCount) =>
  timeCount === 1 ? 'Once a day' : `${timeCount} times a day`;

/** Returns "4 hours or more apart · up to 5 doses in 24 hours", or "" if both limits are null. */
const formatDoseLimits = ({ minIntervalHours, maxDosesPerDay }) =>
  joinDetails(
    minIntervalHours && `${formatCount(minIntervalHours, 'hour')} or more apart`,
    maxDosesPerDay && `up to ${formatCount(maxDosesPerDay, 'dose')} in 24\u00A0hours`,
  );

/** Returns `{ title, subtitle }`. */
export const describeFrequency = (medication) =>
  medication.isAsNeeded
    ? { title: 'As needed', subtitle: formatDoseLimits(medication) || 'No limits entered' }
    : { title: formatFrequency(medication.times.length), subtitle: formatTimes(medication) };

/** Returns `{ title, subtitle }`. The title of a scheduled course holds its total doses. */
export const describeCourse = ({ isAsNeeded, times, startDate, endDate }) => {
  const firstDate = formatCalendarDate(startDate);
  if (!endDate) return { title: 'No end date', subtitle: `From ${firstDate}` };
  const dayCount = countCourseDays({ startDate, endDate });
  const days = formatCount(dayCount, 'day');
  const doses = formatCount(dayCount * times.length, 'dose');
  return {
    title: isAsNeeded ? `For ${days}` : `${doses} over ${days}`,
    subtitle: `${firstDate} to ${formatCalendarDate(endDate)}`,
  };
};
