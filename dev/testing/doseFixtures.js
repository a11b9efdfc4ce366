// Unless a test passes a time zone, clock times are in New York, and today is 2027-01-11.
import { addCalendarDays, convertToInstant } from '../../src/utils/doses/calendar';
import { buildDoseLog } from '../../src/utils/doses/doseLog';
import { buildBaby } from '../api-server/fixtures/babies';
import { buildDoseEvent } from '../api-server/fixtures/medications';

export const TODAY = '2027-01-11';

export const getInstant = (clockTime, dayOffset = 0, timeZone = 'America/New_York') =>
  convertToInstant(addCalendarDays(TODAY, dayOffset), clockTime, timeZone);

export const getIsoTime = (...instantArguments) => getInstant(...instantArguments).toISOString();

/** Returns the medication's events for `dayCount` days from today. */
export const buildDoseEvents = (medication, { dayCount = 8, timeZone } = {}) =>
  Array.from({ length: dayCount }).flatMap((_, dayOffset) =>
    medication.times.map((clockTime) =>
      buildDoseEvent(medication, { scheduledAt: getIsoTime(clockTime, dayOffset, timeZone) }),
    ),
  );

export const buildTestDoseLog = ({ medications, events = [], records = [], ...overrides }) =>
  buildDoseLog({
    baby: buildBaby(),
    medications,
    schedule: { startsAt: getIsoTime('00:00', -7), events, records },
    operations: [],
    ...overrides,
  });
