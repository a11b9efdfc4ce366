import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import {
  useReminderPermissionsQuery,
  useRequestReminderPermissionMutation,
} from '../../hooks/reminderPermissions';
import { openAppSettings } from '../../services/links';

/** Explains a missing permission that stops or delays reminders. Empty when none is missing. */
const ReminderPermissionNotice = () => {
  const { notifications } = useServices();
  const { data: permissions } = useReminderPermissionsQuery();
  const requestPermissionMutation = useRequestReminderPermissionMutation();
  if (!permissions) return null;

  if (permissions.permission !== 'granted') {
    return (
      <Notice
        tone="warning"
        icon="bell-off"
        title="Reminders are off"
        message="Allow notifications to be reminded of each dose. Until then, check the schedule."
        action={
          permissions.permission === 'denied'
            ? { label: 'Open settings', onPress: openAppSettings }
            : { label: 'Allow notifications', onPress: requestPermissionMutation.mutate }
        }
      />
    );
  }
  if (permissions.canUseExactAlarms) return null;
  return (
    <Notice
      tone="warning"
      icon="alarm-off"
      title="Reminders may be up to an hour late"
      message="Allow “Alarms & reminders” for Tendling to get them on time."
      action={{ label: 'Open alarm settings', onPress: notifications.openExactAlarmSettings }}
    />
  );
};

export default ReminderPermissionNotice;
