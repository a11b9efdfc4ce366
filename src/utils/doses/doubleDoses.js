import { millisecondsInDay } from 'date-fns/constants';

import { haveSharedIngredient, listLimitViolations } from './doseLimits';
import { getDoseKey } from './doseList';

// Long enough for a record that waited a day or two on a phone without a connection.
const MAX_AGE_MS = 3 * millisecondsInDay;

const findViolation = (record, earlierRecords) => {
  const otherRecord = earlierRecords.find((other) => getDoseKey(other) === getDoseKey(record));
  if (otherRecord) return { type: 'sameDose', otherRecord };
  const { medication, actedAt } = record;
  return listLimitViolations({ medication, records: earlierRecords, actedAt })[0];
};

/** Maps each medication to those of `records` that count toward its limits, in the same order. */
const indexRelatedRecords = (records) => {
  const medications = [...new Set(records.map((record) => record.medication))];
  const listRelatedRecords = (medication) => {
    const related = medications.filter((other) => haveSharedIngredient(medication, other));
    return records.filter((record) => related.includes(record.medication));
  };
  return new Map(medications.map((medication) => [medication, listRelatedRecords(medication)]));
};

/** Returns `{ record, violation }` for each recent record that repeats a dose or exceeds a limit. */
export const listDoubleDoses = (records, now) => {
  const takenRecords = records.filter((record) => record.status === 'taken');
  const recordsByMedication = indexRelatedRecords(takenRecords);
  return takenRecords.flatMap((record) => {
    if (now - Date.parse(record.actedAt) > MAX_AGE_MS) return [];
    const relatedRecords = recordsByMedication.get(record.medication);
    const earlierRecords = relatedRecords.slice(0, relatedRecords.indexOf(record));
    const violation = findViolation(record, earlierRecords);
    return violation ? [{ record, violation }] : [];
  });
};
