// A dose log is everything that the phone knows about one baby's doses:
// `{ baby, medications, events, records }`. Each event and record has its `medication` attached.

const NO_OLDER_DOSES = { events: [], records: [] };

const removeDuplicates = (rows) => [...new Map(rows.map((row) => [row.id, row])).values()];

/** A queued record gets `isUnsent`, and `refusalMessage` if the server has refused it. */
const applyOperations = (records, operations) => {
  const undoneIds = operations.filter(({ type }) => type === 'undo').map(({ record }) => record.id);
  const queuedRecords = operations
    .filter(({ type }) => type === 'record')
    .map(({ record, isSent, refusalMessage }) => ({
      ...record,
      isUnsent: !isSent,
      refusalMessage,
    }));
  return removeDuplicates([...queuedRecords, ...records]).filter(
    ({ id }) => !undoneIds.includes(id),
  );
};

/**
 * Applies the queue's `operations` to the cached `schedule`. `olderDoses` supplies the events and
 * records from before the schedule's first day. Records are in ascending order of `actedAt`.
 */
export const buildDoseLog = ({
  baby,
  medications,
  schedule,
  operations,
  olderDoses = NO_OLDER_DOSES,
}) => {
  const medicationsById = new Map(medications.map((medication) => [medication.id, medication]));
  const attachMedications = (rows) =>
    rows
      .filter((row) => medicationsById.has(row.medicationId))
      .map((row) => ({ ...row, medication: medicationsById.get(row.medicationId) }));

  const isBeforeSchedule = (instant) => Date.parse(instant) < Date.parse(schedule.startsAt);
  const olderEvents = olderDoses.events.filter((event) => isBeforeSchedule(event.scheduledAt));
  const olderRecords = olderDoses.records.filter((record) => isBeforeSchedule(record.actedAt));
  const records = applyOperations([...olderRecords, ...schedule.records], operations);

  return {
    baby,
    medications,
    events: attachMedications([...olderEvents, ...schedule.events]),
    records: attachMedications(records).sort(
      (first, second) => Date.parse(first.actedAt) - Date.parse(second.actedAt),
    ),
  };
};
