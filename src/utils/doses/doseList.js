import { millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays, convertToInstant } from './calendar';

// The server's MISSED_AFTER, repeated for a phone that is offline.
export const MISSED_AFTER_MS = 60 * millisecondsInMinute;

/** Returns the key that an event shares with its records. An unscheduled record has its own. */
export const getDoseKey = ({ id, medicationId, scheduledAt }) =>
  scheduledAt ? `${medicationId}:${Date.parse(scheduledAt)}` : id;

const getUnrecordedStatus = (timestamp, now) => {
  if (now < timestamp) return 'pending';
  return now < timestamp + MISSED_AFTER_MS ? 'due' : 'missed';
};

const buildDose = ({ key, event, records }, now) => {
  // A skipped record never overrides a taken one.
  const record = records.find(({ status }) => status === 'taken') ?? records[0] ?? null;
  const { medication, scheduledAt } = record ?? event;
  const timestamp = Date.parse(scheduledAt ?? record.actedAt);
  const status = record?.status ?? getUnrecordedStatus(timestamp, now);
  // A dose that is still to be given has the current amount, even if its cached event is older.
  const { doseAmount, doseUnit } = record ?? (status === 'missed' ? event : medication);
  return { key, medication, scheduledAt, timestamp, doseAmount, doseUnit, status, record, records };
};

/**
 * Joins a dose log's events and records into doses, in ascending order of `timestamp`. A dose's
 * `status` is `pending`, `due`, `missed`, `taken` or `skipped`. `record` is the one among its
 * `records` that determines the status, or null.
 */
export const listDoses = ({ events, records }, now) => {
  const groups = new Map();
  const getGroup = (row) => {
    const key = getDoseKey(row);
    if (!groups.has(key)) groups.set(key, { key, event: null, records: [] });
    return groups.get(key);
  };
  for (const event of events) getGroup(event).event = event;
  for (const record of records) getGroup(record).records.push(record);

  return (
    [...groups.values()]
      .map((group) => buildDose(group, now))
      // A paused medication asks for no dose, even if the cached events predate the pause.
      .filter((dose) => dose.medication.active || dose.record || dose.status === 'missed')
      .sort((first, second) => first.timestamp - second.timestamp)
  );
};

/** Returns a dose of `medication` that has neither an event nor a record. */
export const createUnscheduledDose = (medication) => ({
  medication,
  scheduledAt: null,
  doseAmount: medication.doseAmount,
  doseUnit: medication.doseUnit,
});

/** Omits each dose whose medication has a later dose that is due or past. */
export const omitSupersededDoses = (doses, now) => {
  const pastDoses = doses.filter((dose) => dose.timestamp <= now);
  const latestDoses = new Map(pastDoses.map((dose) => [dose.medication.id, dose]));
  return doses.filter(
    (dose) => dose.timestamp > now || latestDoses.get(dose.medication.id) === dose,
  );
};

/**
 * Returns the doses to list under `date`. Today adds a dose from before midnight while it is still
 * due, and leaves the as-needed doses to their own cards.
 */
export const selectDayDoses = (doses, date, { timeZone, today }) => {
  const dayStart = convertToInstant(date, '00:00', timeZone);
  const dayEnd = convertToInstant(addCalendarDays(date, 1), '00:00', timeZone);
  const isOnDate = ({ timestamp }) => timestamp >= dayStart && timestamp < dayEnd;
  if (date !== today) return doses.filter(isOnDate);
  return doses
    .filter((dose) => dose.scheduledAt || !dose.medication.isAsNeeded)
    .filter((dose) => isOnDate(dose) || dose.status === 'due');
};
