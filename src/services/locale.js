import { getCalendars } from 'expo-localization';

let cachedCalendar = null;

// getCalendars is a synchronous native call, and a render needs its result for every row. The
// cache lasts until the next microtask, so a changed setting applies to the next render.
const getCalendar = () => {
  if (!cachedCalendar) {
    [cachedCalendar] = getCalendars();
    Promise.resolve().then(() => {
      cachedCalendar = null;
    });
  }
  return cachedCalendar;
};

export const getDeviceTimeZone = () => getCalendar().timeZone;

export const uses24HourClock = () => getCalendar().uses24hourClock === true;
