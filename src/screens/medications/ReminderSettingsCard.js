import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { TEST_REMINDER_ID } from '../../constants/reminders';
import { useServices } from '../../context/ServicesContext';
import { useReminderPermissionsQuery } from '../../hooks/reminderPermissions';
import { showToast } from '../../services/toast';
import ReminderPermissionNotice from './ReminderPermissionNotice';

const TEST_DELAY_SECONDS = 5;

const ReminderSettingsCard = () => {
  const { crashReporter, notifications } = useServices();
  const isGranted = useReminderPermissionsQuery().data?.permission === 'granted';

  // A trigger, unlike an immediate notification, takes the same path as a dose reminder.
  const scheduleTestReminder = async () => {
    try {
      await notifications.schedule([
        {
          id: TEST_REMINDER_ID,
          timestamp: Date.now() + TEST_DELAY_SECONDS * 1000,
          title: 'Reminders are working',
          body: 'This is how Tendling tells you that a dose is due.',
          hasActions: false,
          data: {},
        },
      ]);
      showToast(`Your test is due in ${TEST_DELAY_SECONDS} seconds. Try locking your phone.`);
    } catch (error) {
      crashReporter.reportError(error);
      showToast('We couldn’t set the test reminder. Check Tendling’s notification settings.');
    }
  };

  return (
    <Card>
      <SectionHeader title="Dose reminders" />
      {isGranted && (
        <ListRow
          icon="bell-ring"
          tone="success"
          title="Notifications are on"
          subtitle="Reminders work without a connection."
        />
      )}
      <ReminderPermissionNotice />
      {isGranted && (
        <AppButton variant="tonal" label="Send a test reminder" onPress={scheduleTestReminder} />
      )}
    </Card>
  );
};

export default ReminderSettingsCard;
