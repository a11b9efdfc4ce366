import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { listDoses, omitSupersededDoses } from './doseList';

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
  const currentDoses = doses.filter((dose) => isCurrent(dose, now));
  const pendingDoses = doses.filter(({ status }) => status === 'pending');
  const pendingCount = currentDoses.length === 0 ? 2 : 1;
  // Doses that share a time appear together.
  const lastTimestamp = pendingDoses.slice(0, pendingCount).at(-1)?.timestamp;
  return [...currentDoses, ...pendingDoses.filter(({ timestamp }) => timestamp <= lastTimestamp)];
};
