import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { queryClient } from '../services/queryClient';
import { reconcileReminders } from '../services/reminders/reconcileReminders';

const REMINDER_PERMISSIONS_KEY = ['reminder-permissions'];

/** `data` is `{ permission, canUseExactAlarms }`. It is read again on return from Settings. */
export const useReminderPermissionsQuery = () => {
  const { notifications } = useServices();
  return useQuery({
    queryKey: REMINDER_PERMISSIONS_KEY,
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      canUseExactAlarms: await notifications.canUseExactAlarms(),
    }),
    staleTime: 0,
  });
};

/** Shows the system's prompt unless it has been answered, then updates banners and reminders. */
export const useRequestReminderPermissionMutation = () => {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      if ((await services.notifications.getPermission()) !== 'undetermined') return;
      await services.notifications.requestPermission();
      await reconcileReminders(services);
    },
    onError: (error) => services.crashReporter.reportError(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: REMINDER_PERMISSIONS_KEY }),
  });
};
