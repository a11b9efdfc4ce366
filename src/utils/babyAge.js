// `birthDate` and `today` are yyyy-MM-dd strings.
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';

const YOUNGEST_BAND_LAST_DAY = 90;

/** Returns 0 on the day that the baby turns `months` old, and a negative number before it. */
const countDaysSinceAge = (birthDate, today, months) =>
  differenceInCalendarDays(parseISO(today), addMonths(parseISO(birthDate), months));

const getAgeInDays = (birthDate, today) => countDaysSinceAge(birthDate, today, 0);

/** Returns the number of completed calendar months. */
export const getAgeInMonths = (birthDate, today) => {
  const months = differenceInCalendarMonths(parseISO(today), parseISO(birthDate));
  return countDaysSinceAge(birthDate, today, months) < 0 ? months - 1 : months;
};

/** Returns `0-3m`, `3-12m` or `1-3y`, or null from the fourth birthday. */
export const getAgeBand = (birthDate, today) => {
  // Guidelines end the young-infant fever rule at either 90 days or 3 months. The later one applies.
  const isYoungInfant =
    getAgeInDays(birthDate, today) <= YOUNGEST_BAND_LAST_DAY ||
    countDaysSinceAge(birthDate, today, 3) <= 0;
  if (isYoungInfant) return '0-3m';
  const months = getAgeInMonths(birthDate, today);
  if (months < 12) return '3-12m';
  return months < 48 ? '1-3y' : null;
};

/** Uses the unit that parents use at that age: "5 days", "6 weeks", "18 months", "2 years". */
export const formatAge = (birthDate, today) => {
  const days = getAgeInDays(birthDate, today);
  const months = getAgeInMonths(birthDate, today);
  if (days < 1) return 'Newborn';
  if (days < 14) return formatCount(days, 'day');
  if (months < 3) return formatCount(Math.floor(days / 7), 'week');
  if (months < 24) return formatCount(months, 'month');
  const years = formatCount(Math.floor(months / 12), 'year');
  return months % 12 === 0 ? years : `${years} ${formatCount(months % 12, 'month')}`;
};
