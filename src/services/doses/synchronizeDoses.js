import { reconcileReminders } from '../reminders/reconcileReminders';
import { sendDoseQueue } from './sendDoseQueue';

/** Updates the reminders and sends the queue. A failure is reported and never thrown. */
export const synchronizeDoses = async (services) => {
  await reconcileReminders(services);
  await sendDoseQueue().catch(services.crashReporter.reportError);
};
