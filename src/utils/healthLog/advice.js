// docs/health-log.md lists these rules.
import { TEMPERATURE_ADVICE } from '../../constants/temperatureAdvice';
import { getAgeBand, getAgeInMonths } from '../babyAge';
import { getCalendarDate } from '../dateFormat';
import { countFeverHours, findFeverEpisode, hasFever, isRecentEntry } from './feverEpisode';
import { classifyTemperature } from './temperature';

const getLevel = ({ temperature }) => temperature && classifyTemperature(temperature);

const isLow = (entry) => getLevel(entry) === 'low';

const isVeryHigh = (entry) => getLevel(entry) === 'veryHigh';

const isAtLeastHigh = (entry) => getLevel(entry) === 'high' || isVeryHigh(entry);

const isEmergencyCheck = ({ symptomCheck }) => symptomCheck?.careLevel === 'emergency';

const isUrgentCheck = ({ symptomCheck }) => symptomCheck?.urgency === 'now';

const isDoctorCheck = ({ symptomCheck }) => symptomCheck?.careLevel === 'see_doctor';

/**
 * Returns the most urgent value of TEMPERATURE_ADVICE that applies, or null. `entries` are oldest
 * first. The age on the day of an entry applies, so that advice does not lapse at midnight.
 */
export const getTemperatureAdvice = ({ baby: { birthDate, timeZone }, entries, now }) => {
  const getDate = (entry) => getCalendarDate(entry.observedAt, timeZone);
  const getAgeMonths = (entry) => getAgeInMonths(birthDate, getDate(entry));
  const recentEntries = entries.filter((entry) => isRecentEntry(entry, now));

  const youngInfantEntries = recentEntries.filter(
    (entry) => getAgeBand(birthDate, getDate(entry)) === '0-3m',
  );
  if (youngInfantEntries.some(hasFever)) return TEMPERATURE_ADVICE.youngInfantFever;
  if (youngInfantEntries.some(isLow)) return TEMPERATURE_ADVICE.youngInfantLow;
  if (recentEntries.some(isEmergencyCheck)) return TEMPERATURE_ADVICE.emergencyCheck;
  if (recentEntries.some(isUrgentCheck)) return TEMPERATURE_ADVICE.urgentCheck;

  const episode = findFeverEpisode(entries, now);
  const feverHours = countFeverHours(episode);
  const veryHighCount = episode.filter(isVeryHigh).length;
  const feversUnderSixMonths = episode.filter((entry) => getAgeMonths(entry) < 6);
  const latestReading = recentEntries.filter((entry) => entry.temperature).at(-1);

  if (veryHighCount > 1) return TEMPERATURE_ADVICE.repeatedVeryHigh;
  if (feversUnderSixMonths.some(isAtLeastHigh)) return TEMPERATURE_ADVICE.highUnderSixMonths;
  if (feverHours >= 5 * 24) return TEMPERATURE_ADVICE.fiveDays;
  if (veryHighCount === 1) return TEMPERATURE_ADVICE.veryHigh;
  if (latestReading && isLow(latestReading)) return TEMPERATURE_ADVICE.low;
  if (feversUnderSixMonths.length > 0) return TEMPERATURE_ADVICE.underSixMonths;
  if (episode.length === 0) return null;

  const isUnderTwo = getAgeMonths(episode[0]) < 24;
  if (isUnderTwo && feverHours > 24) return TEMPERATURE_ADVICE.overOneDay;
  if (feverHours > 72) return TEMPERATURE_ADVICE.overThreeDays;
  if (recentEntries.some(isDoctorCheck)) return TEMPERATURE_ADVICE.doctorCheck;
  return isUnderTwo ? TEMPERATURE_ADVICE.homeCareUnderTwo : TEMPERATURE_ADVICE.homeCareFromTwo;
};
