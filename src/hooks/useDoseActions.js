import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useConfirmDialog } from '../context/ConfirmDialogContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { readCachedDoseLog } from '../services/doses/cachedDoseLog';
import { recordDose, undoDoseRecord } from '../services/doses/recordDose';
import { markDoubleDoseAnnounced } from '../services/reminders/doubleDoseAlerts';
import { showToast } from '../services/toast';
import { getDoseWarning } from '../utils/doses/warningText';

/** Returns `markTaken(dose, actedAt)`, `markSkipped(dose)` and `undoRecord(record)`. */
export const useDoseActions = (baby) => {
  const services = useServices();
  const { user } = useSession();
  const requestConfirmation = useConfirmDialog();
  const isBusyRef = useRef(false);

  // A second tap can arrive before the first one's record has rendered.
  const runAction = async (action) => {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    try {
      await action();
    } catch (error) {
      services.crashReporter.reportError(error);
      showToast('That wasn’t saved. Check that your phone has free space, then try again.');
    } finally {
      isBusyRef.current = false;
    }
  };

  const undoRecord = (record) =>
    runAction(async () => {
      await undoDoseRecord(services, { babyId: baby.id, recordId: record.id });
      showToast('The record was removed.');
    });

  const saveRecord = async ({ medication, scheduledAt, doseAmount, doseUnit }, fields) => {
    const record = await recordDose(services, {
      babyId: baby.id,
      medicationId: medication.id,
      medicationName: medication.displayName,
      scheduledAt,
      doseAmount,
      doseUnit,
      ...fields,
    });
    services.haptics.playSuccess();
    showToast(`${medication.displayName} marked as ${record.status}.`, {
      label: 'Undo',
      onPress: () => undoRecord(record),
    });
  };

  const confirmWarning = (warning) =>
    requestConfirmation({
      ...warning,
      confirmLabel: 'I gave it. Record it',
      cancelLabel: 'Don’t record',
      isDestructive: true,
    });

  const markTaken = (dose, actedAt = new Date()) =>
    runAction(async () => {
      const id = randomUUID();
      const { records } = await readCachedDoseLog(baby);
      const viewer = { userId: user.id, timeZone: baby.timeZone, now: new Date() };
      const warning = getDoseWarning({ dose, records, actedAt, viewer });
      if (warning) {
        if (!(await confirmWarning(warning))) return;
        markDoubleDoseAnnounced(baby.id, id);
      }
      await saveRecord(dose, { id, status: 'taken', actedAt });
    });

  const markSkipped = (dose) =>
    runAction(() => saveRecord(dose, { status: 'skipped', actedAt: new Date() }));

  return { markTaken, markSkipped, undoRecord };
};
