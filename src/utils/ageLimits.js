// An age limit is `{ underMonths, level, message }`. `underMonths` is null for every age.
import { getAgeBand, getAgeInMonths } from './babyAge';
import { formatCount } from './text';

export const AGE_LIMIT_LEVELS = {
  do_not_give: { instruction: 'Do not give', icon: 'cancel', tone: 'danger', rank: 0 },
  ask_doctor: { instruction: 'Ask a doctor', icon: 'doctor', tone: 'warning', rank: 1 },
};

/** `birthDate` and `today` are yyyy-MM-dd strings. */
const isUnderAgeLimit = ({ underMonths }, birthDate, today) => {
  if (underMonths === null) return true;
  // A 3-month limit ends on the same day as the young-infant fever rule.
  if (underMonths === 3) return getAgeBand(birthDate, today) === '0-3m';
  return getAgeInMonths(birthDate, today) < underMonths;
};

/** Returns a copy of `ageLimits` with the strictest level first. */
export const sortAgeLimits = (ageLimits) =>
  [...ageLimits].sort(
    (first, second) => AGE_LIMIT_LEVELS[first.level].rank - AGE_LIMIT_LEVELS[second.level].rank,
  );

/** Returns the limits that apply to a baby, the strictest first. */
export const getApplicableAgeLimits = (ageLimits, birthDate, today) =>
  sortAgeLimits(ageLimits).filter((ageLimit) => isUnderAgeLimit(ageLimit, birthDate, today));

const getEndMonth = ({ underMonths }) => underMonths ?? Number.MAX_SAFE_INTEGER;

/** Returns the one limit to show in a list: of the strictest level, the one that ends last. */
export const getBroadestAgeLimit = (ageLimits) =>
  sortAgeLimits(
    [...ageLimits].sort((first, second) => getEndMonth(second) - getEndMonth(first)),
  )[0];

const formatMonths = (months) =>
  months % 12 === 0 ? formatCount(months / 12, 'year') : formatCount(months, 'month');

/** Returns "Under 6 months: ask a doctor", or "Do not give" for a limit at every age. */
export const formatAgeLimit = ({ underMonths, level }) => {
  const { instruction } = AGE_LIMIT_LEVELS[level];
  if (underMonths === null) return instruction;
  return `Under ${formatMonths(underMonths)}: ${instruction.toLowerCase()}`;
};

export const describeApplicableLimit = ({ message }, { nickname }) =>
  `This applies to ${nickname}. ${message}`;
