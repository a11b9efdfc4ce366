import { millisecondsInHour } from 'date-fns/constants';

import { isFever } from './temperature';

// Medicine lowers a fever for hours, so a normal reading alone does not end an episode.
const FEVER_FREE_HOURS = 24;
// Readings taken once a day can be more than 24 hours apart.
const MAX_UNMEASURED_HOURS = 48;

const countHoursBetween = (start, end) => (new Date(end) - new Date(start)) / millisecondsInHour;

/** A caregiver's report of fever in a symptom check counts without a reading. */
export const hasFever = ({ temperature, symptomCheck }) =>
  temperature ? isFever(temperature) : symptomCheck.hasFever;

export const isRecentEntry = (entry, now) =>
  countHoursBetween(entry.observedAt, now) <= FEVER_FREE_HOURS;

/**
 * Returns the fever entries of the ongoing episode, or [] after 24 hours without one. `entries`
 * and the result are oldest first.
 */
export const findFeverEpisode = (entries, now) => {
  let episode = [];
  let maxGapHours = MAX_UNMEASURED_HOURS;
  for (const entry of entries) {
    if (hasFever(entry)) {
      const previousEntry = episode.at(-1) ?? entry;
      if (countHoursBetween(previousEntry.observedAt, entry.observedAt) > maxGapHours) episode = [];
      episode.push(entry);
      maxGapHours = MAX_UNMEASURED_HOURS;
    } else if (entry.temperature) {
      maxGapHours = FEVER_FREE_HOURS;
    }
  }
  return episode.some((entry) => isRecentEntry(entry, now)) ? episode : [];
};

/** Counts from the first to the last entry, because the log shows nothing about the time since. */
export const countFeverHours = (episode) =>
  episode.length === 0 ? 0 : countHoursBetween(episode[0].observedAt, episode.at(-1).observedAt);
