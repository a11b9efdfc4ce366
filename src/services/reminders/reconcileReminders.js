import { MAX_TRIGGER_COUNT, TEST_REMINDER_ID } from '../../constants/reminders';
import { babyKeys } from '../../hooks/babies';
import {
  buildDoseNotification,
  listReminders,
  planNotifications,
} from '../../utils/doses/reminderPlan';
import { coalesceCalls } from '../../utils/serialExecution';
import { listDiscardedRecordAlerts } from '../discardedRecords';
import { readCachedDoseLog } from '../doses/cachedDoseLog';
import { getDeviceTimeZone } from '../locale';
import { queryClient } from '../queryClient';
import { getSession, restoreSession } from '../session';
import { announceAlerts } from './alerts';
import { listDoubleDoseAlerts } from './doubleDoseAlerts';
import { getSnoozes } from './snoozes';

// One trigger stays free for the test reminder.
const MAX_PLANNED_COUNT = MAX_TRIGGER_COUNT - 1;

const applySchedules = async (notifications, babies) => {
  const scheduledIds = await notifications.listScheduledIds();
  const displayedIds = await notifications.listDisplayedIds();
  const doseLogs = (await Promise.all(babies.map(readCachedDoseLog))).filter(Boolean);
  const now = Date.now();
  const deviceTimeZone = getDeviceTimeZone();
  const snoozes = getSnoozes();
  const reminders = doseLogs.flatMap((doseLog) => listReminders({ doseLog, snoozes, now }));
  const alerts = [
    ...doseLogs.flatMap((doseLog) => listDoubleDoseAlerts(doseLog, now)),
    ...listDiscardedRecordAlerts(),
  ];

  // A due reminder is on screen, or is an inexact alarm that has yet to fire. A baby whose
  // schedule has not loaded keeps its notifications, whose ids contain the baby's id.
  const dueReminders = reminders.filter(({ timestamp }) => timestamp <= now);
  const dueIds = dueReminders.map(({ id }) => id);
  const unloadedBabies = babies.filter((baby) => !doseLogs.some((log) => log.baby === baby));
  const isPreserved = (id) =>
    dueIds.includes(id) || unloadedBabies.some((baby) => id.includes(baby.id));

  const planned = planNotifications({
    reminders,
    doseLogs,
    maxCount: MAX_PLANNED_COUNT - scheduledIds.filter(isPreserved).length,
    deviceTimeZone,
    now,
  });
  const expectedIds = [TEST_REMINDER_ID, ...[...planned, ...alerts].map(({ id }) => id)];
  const obsoleteIds = [...scheduledIds, ...displayedIds].filter(
    (id) => !expectedIds.includes(id) && !isPreserved(id),
  );
  // These doses are still due, and their obsolete notification named a previous amount.
  const correctedReminders = dueReminders.filter(
    ({ dose }) => dose.status === 'due' && obsoleteIds.some((id) => id.includes(dose.key)),
  );

  await notifications.cancel(obsoleteIds);
  // After a force stop or a time zone change a trigger is listed but wrong, so all are upserted.
  await notifications.schedule(planned);
  for (const reminder of correctedReminders) {
    await notifications.display(buildDoseNotification(reminder, deviceTimeZone));
  }
  await announceAlerts(notifications, alerts);
};

/**
 * Makes the notifications match the cached schedules and the queue. It sends no request. A
 * failure is reported and never thrown.
 */
export const reconcileReminders = coalesceCalls(async (services) => {
  try {
    // Rejects if storage was unreadable, which must not be mistaken for a sign-out.
    await restoreSession(services);
    const babies = queryClient.getQueryData(babyKeys.list);
    if (!getSession().user) await services.notifications.cancelAll();
    else if (babies) await applySchedules(services.notifications, babies);
  } catch (error) {
    services.crashReporter.reportError(error);
  }
});
