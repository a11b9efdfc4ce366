import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { listDoses, omitSupersededDoses } from './doseList';

const MAX_PENDING_COUNT = 2;

const isCurrent = ({ status, timestamp, record }, now) => {
  // A recorded dose stays for a while, so that the next caregiver sees that it was given.
  if (record) return now - Date.parse(record.actedAt) < millisecondsInHour;
  return status !== 'pending' && now - timestamp < millisecondsInDay;
};

/** Returns Home's doses: those that are due, just missed or just recorded, and the next ones. */
export const listNextDoses = (doseLog, now) => {
  const scheduledDoses = listDoses(doseLog, now).filter(
    (dose) => dose.scheduledAt && dose.medication.active,
  );
  const doses = omitSupersededDoses(scheduledDoses, now);
  const pendingDoses = doses.filter(({ status }) => status === 'pending');
  // Doses that share a time appear together.
  const lastTimestamp = pendingDoses.slice(0, MAX_PENDING_COUNT).at(-1)?.timestamp;
  return doses.filter(
    (dose) =>
      isCurrent(dose, now) || (dose.status === 'pending' && dose.timestamp <= lastTimestamp),
  );
};
