import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { subscribeToNotificationPresses } from '../services/reminders/notificationPresses';

/** Opens the schedule of the baby whose notification was pressed. */
export const useNotificationNavigation = () => {
  const { notifications, crashReporter } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const openSchedule = (notification) => {
      const babyId = notification?.data?.babyId;
      if (babyId) navigation.navigate('Medications', { babyId });
    };
    notifications.getLaunchNotification().then(openSchedule).catch(crashReporter.reportError);
    return subscribeToNotificationPresses(openSchedule);
  }, [navigation, notifications, crashReporter]);
};
