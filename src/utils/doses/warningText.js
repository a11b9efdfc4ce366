import { millisecondsInHour } from 'date-fns/constants';

import { POISON_CONTROL_NUMBER } from '../../constants/phoneNumbers';
import { formatCount, joinSentences } from '../text';
import { listLimitViolations } from './doseLimits';
import { formatRecorderAndTime, formatTimeAndDay } from './doseText';

const EARLY_DOSE_TOLERANCE_MS = millisecondsInHour;

const VIOLATION_TITLES = {
  tooSoon: 'Too soon for another dose',
  tooMany: 'Too many doses in 24 hours',
};

const describeRecord = (record, viewer) =>
  `${record.medication.displayName} was given ${formatRecorderAndTime(record, viewer)}.`;

const describeInterval = ({ ingredientName, minIntervalHours }) =>
  minIntervalHours > 0 &&
  `Doses of ${ingredientName} need at least ${formatCount(minIntervalHours, 'hour')} between them.`;

const describeCount = ({ ingredientName, doseCount, maxDosesPerDay }) =>
  `${doseCount} doses of ${ingredientName} in 24 hours. The limit is ${maxDosesPerDay}.`;

const describeViolation = (violation, viewer) =>
  violation.type === 'tooSoon'
    ? joinSentences(describeRecord(violation.otherRecord, viewer), describeInterval(violation))
    : `This would make ${describeCount(violation)}`;

/** Returns the `{ title, message }` to show before `dose` is recorded as taken, or null. */
export const getDoseWarning = ({ dose, records, actedAt, viewer }) => {
  const violations = listLimitViolations({ medication: dose.medication, records, actedAt });
  if (violations.length > 0) {
    const paragraphs = [
      ...new Set(violations.map((violation) => describeViolation(violation, viewer))),
      `If you haven’t given it, wait. If you already have, record it and call Poison Control, even if your baby seems well:\n${POISON_CONTROL_NUMBER}`,
    ];
    return { title: VIOLATION_TITLES[violations[0].type], message: paragraphs.join('\n\n') };
  }
  if (dose.scheduledAt && Date.parse(dose.scheduledAt) - actedAt > EARLY_DOSE_TOLERANCE_MS) {
    return {
      title: 'Record this dose early?',
      message: `This is the dose for ${formatTimeAndDay(dose.scheduledAt, viewer)}. Once it’s recorded, you won’t be reminded about it.`,
    };
  }
  return null;
};

/** Describes an item of listDoubleDoses. */
export const describeDoubleDose = ({ record, violation }, viewer) => {
  if (violation.type === 'tooMany') {
    return `${describeRecord(record, viewer)} That made ${describeCount(violation)}`;
  }
  const { otherRecord } = violation;
  const bothRecords =
    otherRecord.medicationId === record.medicationId
      ? `${record.medication.displayName} was given ${formatRecorderAndTime(otherRecord, viewer)} and ${formatRecorderAndTime(record, viewer)}.`
      : joinSentences(describeRecord(otherRecord, viewer), describeRecord(record, viewer));
  return joinSentences(bothRecords, describeInterval(violation));
};

/** Describes a schedule that could not be refreshed since `syncedAt`. */
export const describeLastSync = ({ baby, syncedAt, viewer }) =>
  joinSentences(
    `Last synced at ${formatTimeAndDay(syncedAt, viewer)}.`,
    baby.isShared
      ? 'Check with the other caregiver before giving a dose.'
      : 'You can still record doses.',
  );
