import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import withNotificationIcon from '../../plugins/withNotificationIcon';
import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const service = createNotificationService();

const setSettings = ({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });

const scheduleReminder = async (overrides) => {
  const reminder = { id: 'dose', title: 'Title', body: 'Body', data: {}, hasActions: true };
  await service.schedule([{ ...reminder, timestamp: Date.now() + 60_000, ...overrides }]);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
};

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setSettings({});
  notifee.isChannelBlocked.mockResolvedValue(false);
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, a trigger uses %s', async (setting, expectedType) => {
  setSettings({ alarm: AndroidNotificationSetting[setting] });

  const { trigger } = await scheduleReminder();

  expect(trigger.alarmManager.type).toBe(AlarmType[expectedType]);
});

test('a timestamp that has just passed moves into the future', async () => {
  const passedTimestamp = Date.now() - 1;

  const { trigger } = await scheduleReminder({ timestamp: passedTimestamp });

  expect(trigger.timestamp).toBeGreaterThan(passedTimestamp + 1000);
});

test('a reminder has a sound on both platforms', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.ios.sound).toBe('default');
  expect(notifee.createChannel.mock.lastCall).toMatchObject([
    { id: notification.android.channelId, sound: 'default' },
  ]);
});

test('a reminder has its actions on both platforms', async () => {
  const expectedActions = [{ title: 'Taken' }, { title: 'Skip' }, { title: 'Snooze 10 min' }];

  const { notification } = await scheduleReminder();

  expect(notification.android.actions).toMatchObject(expectedActions);
  expect(notifee.setNotificationCategories.mock.lastCall).toMatchObject([
    [{ id: notification.ios.categoryId, actions: expectedActions }],
  ]);
});

test('a reminder is exempt from Do Not Disturb on both platforms', async () => {
  const { notification } = await scheduleReminder();

  expect(notification).toMatchObject({
    android: { category: 'alarm' },
    ios: { interruptionLevel: 'timeSensitive' },
  });
});

test('each iOS action opens the app, so that JavaScript starts', async () => {
  await scheduleReminder();

  const [[{ actions }]] = notifee.setNotificationCategories.mock.lastCall;
  expect(actions.map((action) => action.foreground)).toEqual([true, true, true]);
});

test('a reminder passes notifee’s validators', async () => {
  const { notification, trigger } = await scheduleReminder();

  expect(() => [validateNotification(notification), validateTrigger(trigger)]).not.toThrow();
});

test('the small icon is the drawable that the config plugin adds', async () => {
  const platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'tendling-icon-'));
  const modRequest = { projectRoot: process.cwd(), platformProjectRoot };
  await withNotificationIcon({}).mods.android.dangerous({ modRequest });
  const fileNames = await readdir(path.join(platformProjectRoot, 'app/src/main/res/drawable'));
  await rm(platformProjectRoot, { recursive: true });

  const { notification } = await scheduleReminder();

  expect(fileNames).toEqual([`${notification.android.smallIcon}.xml`]);
});

test('typed text is escaped where the platform renders HTML', async () => {
  const { notification } = await scheduleReminder({ body: 'Give if <b & fussy' });

  expect(notification.body).toBe(
    Platform.select({ android: 'Give if &lt;b &amp; fussy', ios: 'Give if <b & fussy' }),
  );
});

test('a permission that was never requested is undetermined', async () => {
  const { DENIED, NOT_DETERMINED } = AuthorizationStatus;
  setSettings({ authorizationStatus: Platform.select({ android: DENIED, ios: NOT_DETERMINED }) });

  expect(await service.getPermission()).toBe('undetermined');
});

test('a refused request is denied', async () => {
  setSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await service.requestPermission()).toBe('denied');
});

test('a blocked channel counts as denied', async () => {
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect(await service.getPermission()).toBe('denied');
});

describe.each(['onBackgroundEvent', 'onForegroundEvent'])('%s', (subscriptionName) => {
  test.each([
    ['PRESS', ['open']],
    ['ACTION_PRESS', Platform.select({ android: ['taken'], ios: ['open', 'taken'] })],
    ['DISMISSED', []],
    ['DELIVERED', []],
  ])('forwards %s as %j', async (typeName, expectedActionIds) => {
    const actionIds = [];
    service.setEventHandler(({ actionId }) => actionIds.push(actionId));
    const [emitEvent] = notifee[subscriptionName].mock.lastCall;

    await emitEvent({ type: EventType[typeName], detail: { pressAction: { id: 'taken' } } });

    expect(actionIds).toEqual(expectedActionIds);
  });
});

describe('the launch notification', () => {
  const notification = { id: 'dose' };

  test('is the pressed one on Android, and is left to the press event on iOS', async () => {
    const pressAction = { id: 'default' };
    notifee.getInitialNotification.mockResolvedValue({ notification, pressAction });

    expect(await service.getLaunchNotification()).toBe(
      Platform.select({ android: notification, ios: null }),
    );
  });

  test('is not one whose action ran in the background', async () => {
    const pressAction = { id: 'taken' };
    notifee.getInitialNotification.mockResolvedValue({ notification, pressAction });

    expect(await service.getLaunchNotification()).toBeNull();
  });
});
