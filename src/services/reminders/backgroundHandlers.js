// These handlers also run while no component is mounted, so they use no React context.
import { babiesQueryOptions, babyKeys } from '../../hooks/babies';
import { getScheduleQueryOptions } from '../../hooks/doses';
import { getMedicationsQueryOptions } from '../../hooks/medications';
import { getDoseKey } from '../../utils/doses/doseList';
import { recordDose } from '../doses/recordDose';
import { synchronizeDoses } from '../doses/synchronizeDoses';
import { synchronizePhotos } from '../doses/synchronizePhotos';
import { synchronizeEntries } from '../healthLog/sendEntryQueue';
import { queryClient } from '../queryClient';
import { getSession, restoreSession } from '../session';
import { reportNotificationPress } from './notificationPresses';
import { reconcileReminders } from './reconcileReminders';
import { snoozeReminder } from './snoozes';

const refetchSchedules = async () => {
  const refetchQuery = (options) => queryClient.prefetchQuery({ ...options, staleTime: 0 });
  await refetchQuery(babiesQueryOptions);
  const babies = queryClient.getQueryData(babyKeys.list) ?? [];
  await Promise.all(
    babies
      .flatMap((baby) => [getMedicationsQueryOptions(baby.id), getScheduleQueryOptions(baby)])
      .map(refetchQuery),
  );
};

const synchronizeInBackground = async (services) => {
  await restoreSession(services);
  await synchronizeDoses(services);
  if (!getSession().isSignedIn) return;
  await refetchSchedules();
  await reconcileReminders(services);
  await synchronizeEntries(services);
  await synchronizePhotos(services);
};

const applyAction = async (services, { actionId, notification }) => {
  await restoreSession(services);
  if (!getSession().user) return;
  if (actionId === 'snooze') {
    snoozeReminder(getDoseKey(notification.data));
    return;
  }
  await recordDose(services, {
    ...notification.data,
    doseAmount: Number(notification.data.doseAmount),
    status: actionId,
    actedAt: new Date(),
  });
};

const buildFailureNotice = ({ id, data }) => ({
  id,
  title: data.medicationName,
  body: 'That wasn’t saved. Open Tendling to record this dose.',
  hasActions: false,
  data,
});

const handleNotificationEvent = async (services, event) => {
  if (event.actionId === 'open') {
    reportNotificationPress(event.notification);
    return;
  }
  try {
    await applyAction(services, event);
  } catch (error) {
    services.crashReporter.reportError(error);
    // The system has removed the notification, which the caregiver takes as a confirmation.
    await services.notifications.display(buildFailureNotice(event.notification));
    return;
  }
  // For a caregiver who never opens the app, this can be the only synchronization. It is awaited,
  // because the system can suspend the app as soon as the handler resolves.
  await synchronizeInBackground(services);
};

export const registerBackgroundHandlers = (services) => {
  services.notifications.setEventHandler((event) => handleNotificationEvent(services, event));
  services.backgroundTask
    .registerTask(() => synchronizeInBackground(services).catch(services.crashReporter.reportError))
    .catch(services.crashReporter.reportError);
};
