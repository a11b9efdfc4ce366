// Clock times are `HH:mm` strings.
import { minutesInDay, minutesInHour } from 'date-fns/constants';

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
