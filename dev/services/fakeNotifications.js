import { Platform } from 'react-native';

const TRIGGER_LIMIT = Platform.OS === 'ios' ? 64 : 50;

/**
 * An in-memory notification center. `notifications` is the initial permission, and an
 * `undetermined` one becomes `notificationsAnswer` when it is requested.
 */
export const createFakeNotificationService = ({
  notifications = 'granted',
  notificationsAnswer = 'granted',
  exactAlarms = 'granted',
} = {}) => {
  const permissions = { notifications, exactAlarms };
  const triggers = new Map();
  const listeners = new Set();
  let displayed = [];
  let handleEvent;

  const setDisplayed = (nextDisplayed) => {
    displayed = nextDisplayed;
    listeners.forEach((listener) => listener());
  };

  const dismiss = (id) => {
    const remaining = displayed.filter((notification) => notification.id !== id);
    if (remaining.length < displayed.length) setDisplayed(remaining);
  };

  const display = async (notification) => {
    dismiss(notification.id);
    if (permissions.notifications === 'granted') setDisplayed([...displayed, notification]);
  };

  const cancel = async (ids) => {
    for (const id of ids) {
      triggers.delete(id);
      dismiss(id);
    }
  };

  const listScheduled = () =>
    [...triggers.values()].sort((first, second) => first.timestamp - second.timestamp);

  return {
    getPermission: async () => permissions.notifications,
    requestPermission: async () => {
      if (permissions.notifications === 'undetermined') {
        permissions.notifications = notificationsAnswer;
      }
      return permissions.notifications;
    },
    canUseExactAlarms: async () => permissions.exactAlarms === 'granted',
    openExactAlarmSettings: async () => {
      permissions.exactAlarms = 'granted';
    },
    schedule: async (newTriggers) => {
      for (const trigger of newTriggers) {
        // Both platforms drop the excess without an error.
        const isWithinLimit = triggers.has(trigger.id) || triggers.size < TRIGGER_LIMIT;
        if (isWithinLimit) triggers.set(trigger.id, trigger);
      }
    },
    display,
    listScheduledIds: async () => [...triggers.keys()],
    listDisplayedIds: async () => displayed.map(({ id }) => id),
    cancel,
    cancelAll: () => cancel([...triggers.keys(), ...displayed.map(({ id }) => id)]),
    setEventHandler: (handler) => {
      handleEvent = handler;
    },
    getLaunchNotification: async () => null,

    // The functions below stand in for the operating system and its user.
    setPermissions: (changes) => Object.assign(permissions, changes),
    listScheduled,
    listDisplayed: () => displayed,
    deliverDueTriggers: () => {
      for (const trigger of listScheduled().filter(({ timestamp }) => timestamp <= Date.now())) {
        triggers.delete(trigger.id);
        display(trigger);
      }
    },
    dismiss,
    press: (id, actionId = 'open') => {
      const notification = displayed.find((candidate) => candidate.id === id);
      dismiss(id);
      return handleEvent({ actionId, notification });
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
