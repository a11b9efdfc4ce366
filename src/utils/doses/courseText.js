import { formatCalendarDate } from '../dateFormat';
import { formatCount, joinDetails } from '../text';
import { countCourseDays } from './course';
import { formatTimes } from './doseText';

export const formatFrequency = (timeCount) =>
  timeCount === 1 ? 'Once a day' : `${timeCount} times a day`;

/** Returns "4 hours or more apart · up to 5 doses in 24 hours", or "" if both limits are null. */
const formatDoseLimits = ({ minIntervalHours, maxDosesPerDay }) =>
  joinDetails(
    minIntervalHours && `${formatCount(minIntervalHours, 'hour')} or more apart`,
    maxDosesPerDay && `up to ${formatCount(maxDosesPerDay, 'dose')} in 24 hours`,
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
