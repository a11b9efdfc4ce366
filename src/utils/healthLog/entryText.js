import { getCareHeadline } from '../careText';
import { formatCount, joinNames } from '../text';

export const formatSymptomNames = ({ symptomNames }) => joinNames(symptomNames);

export const formatCheckAdvice = (symptomCheck) => getCareHeadline(symptomCheck) ?? 'See a doctor';

/** Returns "5 hours", "2 days" or "2 days 3 hours", rounded down, or '' under one hour. */
export const formatFeverDuration = (feverHours) => {
  const dayCount = Math.floor(feverHours / 24);
  const hourCount = Math.floor(feverHours % 24);
  return [
    dayCount > 0 && formatCount(dayCount, 'day'),
    hourCount > 0 && formatCount(hourCount, 'hour'),
  ]
    .filter(Boolean)
    .join(' ');
};
