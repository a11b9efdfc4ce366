// Screens and notification actions change a dose only through this module.
import { randomUUID } from 'expo-crypto';

import { getSession } from '../session';
import { doseQueue } from './doseQueue';
import { synchronizeDoses } from './synchronizeDoses';

const enqueueOperation = async (services, operation) => {
  await doseQueue.appendOperation(operation);
  synchronizeDoses(services);
};

/**
 * Resolves to the new record once it is in the durable queue, without waiting for the network.
 * `status` is `taken` or `skipped`, `actedAt` is a Date, and `scheduledAt` is null for an
 * unscheduled dose.
 */
export const recordDose = async (
  services,
  {
    id = randomUUID(),
    babyId,
    medicationId,
    medicationName,
    scheduledAt,
    doseAmount,
    doseUnit,
    status,
    actedAt,
  },
) => {
  const { user } = getSession();
  const record = {
    id,
    medicationId,
    scheduledAt,
    doseAmount,
    doseUnit,
    status,
    actedAt: actedAt.toISOString(),
    recordedBy: { id: user.id, displayName: user.displayName },
  };
  await enqueueOperation(services, { type: 'record', babyId, medicationName, record });
  return record;
};

export const undoDoseRecord = (services, { babyId, recordId }) =>
  enqueueOperation(services, { type: 'undo', babyId, record: { id: recordId } });
