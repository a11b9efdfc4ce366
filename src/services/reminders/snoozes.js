import { millisecondsInMinute } from 'date-fns/constants';

import { SNOOZE_MINUTES } from '../../constants/reminders';
import { getStoredValue, setStoredValue } from '../../hooks/useStoredValue';
import { PERSIST_FOR_USER } from '../queryPersistence';

const SNOOZES = { name: 'reminderSnoozes', defaultValue: {}, persistence: PERSIST_FOR_USER };

/** Returns the timestamp at which each snoozed reminder repeats, by dose key. */
export const getSnoozes = () => getStoredValue(SNOOZES);

export const snoozeReminder = (doseKey) => {
  const now = Date.now();
  const activeSnoozes = Object.entries(getSnoozes()).filter(([, timestamp]) => timestamp > now);
  setStoredValue(SNOOZES, {
    ...Object.fromEntries(activeSnoozes),
    [doseKey]: now + SNOOZE_MINUTES * millisecondsInMinute,
  });
};
