import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { callApi } from './accounts';

const TIME_ZONE = 'America/Chicago';
const DAY_MS = 86_400_000;
const TODAY = formatInTimeZone(new Date(), TIME_ZONE, 'yyyy-MM-dd');

/** Returns the `yyyy-MM-dd` date that is `dayOffset` days from today in the browser's zone. */
export const getDate = (dayOffset = 0) =>
  new Date(Date.parse(TODAY) + dayOffset * DAY_MS).toISOString().slice(0, 10);

export const getInstant = (clockTime, dayOffset) =>
  fromZonedTime(`${getDate(dayOffset)}T${clockTime}`, TIME_ZONE);

/** Sets the running clocks of the server and the browser. Call restoreClock after the test. */
export const setClock = async (page, clockTime, dayOffset) => {
  const now = getInstant(clockTime, dayOffset);
  await callApi(page, 'PUT', '/dev/clock', { data: { now } });
  await page.clock.setSystemTime(now);
};

export const restoreClock = (page) => callApi(page, 'DELETE', '/dev/clock');
