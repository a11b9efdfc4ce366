// The only module that imports notifee. A notification is
// `{ id, title, body, data, hasActions, timestamp }`, and the values of `data` are strings.
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { REMINDER_ACTIONS } from '../constants/reminders';
import { lightTheme } from '../constants/theme';
import { getDeviceKey, readValue, writeValue } from './storage';

const CHANNEL_ID = 'dose-reminders';
const CATEGORY_ID = 'dose-reminder';
// The id for which notifee opens the app.
const OPEN_ACTION_ID = 'default';
// The default is the launcher icon, which Android draws as a blank shape.
const SMALL_ICON_NAME = 'notification_icon';
const PERMISSION_REQUESTED_KEY = getDeviceKey('notificationPermissionRequested');
// notifee throws for a timestamp that has passed, which one can do between planning and the call.
const MIN_TRIGGER_DELAY_MS = 2000;

/** Android renders the title and the body as HTML. */
const escapeText = (text) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

const registerChannelAndCategory = async () => {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Dose reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // On iOS, Expo starts JavaScript only when a scene connects. A terminated app would therefore
  // never receive an action that leaves it in the background.
  const actions = REMINDER_ACTIONS.map((action) => ({ ...action, foreground: true }));
  await notifee.setNotificationCategories([{ id: CATEGORY_ID, actions }]);
};

const convertNotification = ({ id, title, body, data, hasActions }) => ({
  id,
  title: escapeText(title),
  body: escapeText(body),
  data,
  android: {
    channelId: CHANNEL_ID,
    smallIcon: SMALL_ICON_NAME,
    color: lightTheme.colors.primary,
    // By default, Do Not Disturb allows an alarm and silences the REMINDER category.
    category: AndroidCategory.ALARM,
    pressAction: { id: OPEN_ACTION_ID },
    style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    actions: hasActions
      ? REMINDER_ACTIONS.map((action) => ({ title: action.title, pressAction: { id: action.id } }))
      : [],
  },
  ios: {
    sound: 'default',
    // Delivers the reminder during a Focus such as Sleep.
    interruptionLevel: 'timeSensitive',
    ...(hasActions && { categoryId: CATEGORY_ID }),
  },
});

const getPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }
  // Android reports a permission that was never requested as denied.
  const canRequest = Platform.OS === 'android' && !(await readValue(PERMISSION_REQUESTED_KEY));
  return canRequest ? 'undetermined' : 'denied';
};

const canUseExactAlarms = async () => {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
};

const scheduleNotifications = async (notifications) => {
  await registerChannelAndCategory();
  // Without the permission, Android accepts an exact trigger and never fires it.
  const alarmType = (await canUseExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await Promise.all(
    notifications.map(async (notification) =>
      notifee.createTriggerNotification(convertNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.timestamp, Date.now() + MIN_TRIGGER_DELAY_MS),
        alarmManager: { type: alarmType },
      }),
    ),
  );
};

/** The event is `{ actionId, notification }`. `actionId` is `open` or in REMINDER_ACTIONS. */
const setEventHandler = (handleEvent) => {
  const forwardEvent = async ({ type, detail: { notification, pressAction } }) => {
    const isAction = type === EventType.ACTION_PRESS;
    const opensApp = type === EventType.PRESS || (isAction && Platform.OS === 'ios');
    if (opensApp) await handleEvent({ actionId: 'open', notification });
    if (isAction) await handleEvent({ actionId: pressAction.id, notification });
  };
  notifee.onBackgroundEvent(forwardEvent);
  notifee.onForegroundEvent(forwardEvent);
};

/** Resolves to the notification whose press launched the app. iOS sends an event instead. */
const getLaunchNotification = async () => {
  if (Platform.OS !== 'android') return null;
  const { notification = null, pressAction } = (await notifee.getInitialNotification()) ?? {};
  // notifee also returns the last action that ran in the background, however long ago that was.
  const isBackgroundAction = pressAction && pressAction.id !== OPEN_ACTION_ID;
  return isBackgroundAction ? null : notification;
};

export const createNotificationService = () => ({
  /** Resolves to `granted`, `denied` or `undetermined`, as requestPermission does. */
  getPermission,
  requestPermission: async () => {
    await notifee.requestPermission();
    await writeValue(PERMISSION_REQUESTED_KEY, true);
    return getPermission();
  },
  canUseExactAlarms,
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  /** Replaces any trigger that has the same id. */
  schedule: scheduleNotifications,
  display: async (notification) => {
    await registerChannelAndCategory();
    await notifee.displayNotification(convertNotification(notification));
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  listDisplayedIds: async () => {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.map(({ id }) => id).filter(Boolean);
  },
  /** Removes both triggers and displayed notifications. */
  cancel: (ids) => Promise.all(ids.map((id) => notifee.cancelNotification(id))),
  cancelAll: () => notifee.cancelAllNotifications(),

  setEventHandler,
  getLaunchNotification,
});
