// Limits count by ingredient across all of a baby's medications, over elapsed time. Midnight and
// daylight saving changes therefore have no effect on them.
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getShortestIntervalHours } from './doseTimes';

const AS_NEEDED_DEFAULT_INTERVAL_HOURS = 0.25;
const MAX_DEFAULT_INTERVAL_HOURS = 4;

// Screens show whole minutes, so a dose at the displayed earliest time must not be too soon.
const truncateToMinute = (instant) =>
  Math.floor(new Date(instant) / millisecondsInMinute) * millisecondsInMinute;

const getRecordTime = (record) => truncateToMinute(record.actedAt);

/** Detects a repeated dose when no interval is known: half of the shortest gap between times. */
const getDefaultIntervalHours = ({ times }) => {
  if (times.length === 0) return AS_NEEDED_DEFAULT_INTERVAL_HOURS;
  return Math.min(getShortestIntervalHours(times) / 2, MAX_DEFAULT_INTERVAL_HOURS);
};

/** A medication that is not in the drug reference counts as one ingredient with its own name. */
const listIngredients = ({ ingredients, displayName }) =>
  ingredients.length > 0 ? ingredients : [{ name: displayName }];

const containsIngredient = (medication, ingredient) =>
  listIngredients(medication).some(
    ({ name }) => name.toLowerCase() === ingredient.name.toLowerCase(),
  );

export const haveSharedIngredient = (firstMedication, secondMedication) =>
  listIngredients(firstMedication).some((ingredient) =>
    containsIngredient(secondMedication, ingredient),
  );

/** Returns each ingredient's taken records, and the stricter of its own and the entered limits. */
const listIngredientUsages = (medication, records) =>
  listIngredients(medication).map((ingredient) => ({
    ingredientName: ingredient.name,
    minIntervalHours: Math.max(ingredient.minIntervalHours ?? 0, medication.minIntervalHours ?? 0),
    maxDosesPerDay: Math.min(
      ingredient.maxDosesPerDay ?? Infinity,
      medication.maxDosesPerDay ?? Infinity,
    ),
    takenRecords: records.filter(
      (record) => record.status === 'taken' && containsIngredient(record.medication, ingredient),
    ),
  }));

const findTooSoon = ({ ingredientName, minIntervalHours, takenRecords }, medication, time) => {
  const intervalMs = (minIntervalHours || getDefaultIntervalHours(medication)) * millisecondsInHour;
  const otherRecord = takenRecords.findLast(
    (record) => Math.abs(time - getRecordTime(record)) < intervalMs,
  );
  return otherRecord && { type: 'tooSoon', ingredientName, minIntervalHours, otherRecord };
};

const findTooMany = ({ ingredientName, maxDosesPerDay, takenRecords }, time) => {
  const doseTimes = [...takenRecords.map(getRecordTime), time];
  const isInWindow = (doseTime, windowEnd) =>
    doseTime <= windowEnd && doseTime > windowEnd - millisecondsInDay;
  // A backdated dose also falls into the 24-hour windows that end at later doses.
  const doseCount = Math.max(
    ...doseTimes
      .filter((windowEnd) => isInWindow(time, windowEnd))
      .map((windowEnd) => doseTimes.filter((doseTime) => isInWindow(doseTime, windowEnd)).length),
  );
  return (
    doseCount > maxDosesPerDay && { type: 'tooMany', ingredientName, maxDosesPerDay, doseCount }
  );
};

/** Returns the limits that a dose of `medication` at `actedAt` would exceed, given `records`. */
export const listLimitViolations = ({ medication, records, actedAt }) => {
  const time = truncateToMinute(actedAt);
  return listIngredientUsages(medication, records)
    .flatMap((usage) => [findTooSoon(usage, medication, time), findTooMany(usage, time)])
    .filter(Boolean);
};

const summarizeUsage = ({ minIntervalHours, maxDosesPerDay, takenRecords }, now) => {
  const recentTimes = takenRecords
    .map(getRecordTime)
    .filter((time) => time > now - millisecondsInDay);
  const lastRecord = takenRecords.at(-1) ?? null;
  const intervalEnd = lastRecord
    ? getRecordTime(lastRecord) + minIntervalHours * millisecondsInHour
    : 0;
  const isAtMaximum = recentTimes.length >= maxDosesPerDay;
  const windowEnd = isAtMaximum ? recentTimes.at(-maxDosesPerDay) + millisecondsInDay : 0;
  return {
    lastRecord,
    doseCount: recentTimes.length,
    minIntervalHours,
    maxDosesPerDay,
    nextTimestamp: Math.max(intervalEnd, windowEnd),
  };
};

/**
 * Returns the last 24 hours of the ingredient that delays the next dose the most. Without a limit,
 * `minIntervalHours` is 0 and `maxDosesPerDay` is Infinity.
 */
export const getUsageSummary = ({ medication, records, now }) =>
  listIngredientUsages(medication, records)
    .map((usage) => summarizeUsage(usage, now))
    .sort((first, second) => second.nextTimestamp - first.nextTimestamp)[0];
