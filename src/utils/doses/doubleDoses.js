import { millisecondsInDay } from 'date-fns/constants';

import { listLimitViolations } from './doseLimits';
import { getDoseKey } from './doseList';

// Long enough for a record that waited a day or two on a phone without a connection.
const MAX_AGE_MS = 3 * millisecondsInDay;

const findViolation = (record, earlierRecords) => {
  const otherRecord = earlierRecords.find((other) => getDoseKey(other) === getDoseKey(record));
  if (otherRecord) return { type: 'sameDose', otherRecord };
  const { medication, actedAt } = record;
  return listLimitViolations({ medication, records: earlierRecords, actedAt })[0];
};

/** Returns `{ record, violation }` for each recent record that repeats a dose or exceeds a limit. */
export const listDoubleDoses = (records, now) => {
  const takenRecords = records.filter((record) => record.status === 'taken');
  return takenRecords.flatMap((record, index) => {
    if (now - Date.parse(record.actedAt) > MAX_AGE_MS) return [];
    const violation = findViolation(record, takenRecords.slice(0, index));
    return violation ? [{ record, violation }] : [];
  });
};
