import { buildKeptCheck, buildReading } from '../../../dev/api-server/fixtures/healthLog';
import { TEMPERATURE_ADVICE } from '../../constants/temperatureAdvice';
import { addCalendarDays } from '../doses/calendar';
import { getTemperatureAdvice } from './advice';
import { sortByObservedAt } from './timeline';

// Noon in New York, 9 hours after the start of daylight saving time.
const now = new Date('2027-03-14T16:00:00Z');

const getAdviceName = (ageDays, entries) => {
  const baby = { birthDate: addCalendarDays('2027-03-14', -ageDays), timeZone: 'America/New_York' };
  const advice = getTemperatureAdvice({ baby, entries: sortByObservedAt(entries), now });
  return (
    Object.keys(TEMPERATURE_ADVICE).find((name) => TEMPERATURE_ADVICE[name] === advice) ?? null
  );
};

const buildReadings = (degreesByHoursAgo) =>
  Object.entries(degreesByHoursAgo).map(([hoursAgo, degrees]) =>
    buildReading({ degrees, hoursAgo: Number(hoursAgo), now }),
  );

test.each([
  ['exactly 100.4 in a young infant', 30, { 0: 100.4 }, 'youngInfantFever'],
  ['100.3 in a young infant', 30, { 0: 100.3 }, null],
  ['a young infant’s fever that has come down', 30, { 3: 100.6, 0: 98.6 }, 'youngInfantFever'],
  ['a fever on day 90, viewed on day 91', 91, { 20: 100.4 }, 'youngInfantFever'],
  ['96.7 at the end of the youngest band', 90, { 0: 96.7 }, 'youngInfantLow'],
  ['exactly 96.8 in a young infant', 30, { 0: 96.8 }, null],
  ['a fever on day 91', 91, { 0: 100.4 }, 'underSixMonths'],
  ['exactly 102.2 under 6 months', 150, { 0: 102.2 }, 'highUnderSixMonths'],
  ['102.2 from 6 months', 190, { 0: 102.2 }, 'homeCareUnderTwo'],
  ['exactly 24 hours across a clock change', 400, { 24: 101, 0: 101 }, 'homeCareUnderTwo'],
  ['25 hours with no reading between', 400, { 25: 101, 0: 101 }, 'overOneDay'],
  ['a fever that medicine lowered', 400, { 30: 102, 28: 99, 14: 102, 0: 101 }, 'overOneDay'],
  ['a new fever after a fever-free day', 400, { 40: 102, 20: 98.6, 0: 101 }, 'homeCareUnderTwo'],
  ['a new fever a week after another', 400, { 170: 102, 0: 101 }, 'homeCareUnderTwo'],
  ['exactly 72 hours from 2 years', 800, { 72: 101, 36: 101, 0: 101 }, 'homeCareFromTwo'],
  ['73 hours from 2 years', 800, { 73: 101, 36: 101, 0: 101 }, 'overThreeDays'],
  ['exactly 5 days', 800, { 120: 101, 80: 101, 40: 101, 0: 101 }, 'fiveDays'],
  ['one reading above 104', 800, { 2: 104, 0: 104.1 }, 'veryHigh'],
  ['two readings above 104', 800, { 2: 104.1, 0: 104.1 }, 'repeatedVeryHigh'],
  ['a low reading in an older child', 400, { 0: 95 }, 'low'],
  ['a low reading followed by a normal one', 400, { 1: 95, 0: 98.6 }, null],
  ['a fever that ended over a day ago', 400, { 25: 102 }, null],
])('%s', (_, ageDays, degreesByHoursAgo, expectedName) => {
  expect(getAdviceName(ageDays, buildReadings(degreesByHoursAgo))).toBe(expectedName);
});

test('a fever reported in a symptom check counts toward the duration', () => {
  const check = buildKeptCheck({ hasFever: true, hoursAgo: 30, now });

  expect(getAdviceName(400, [check, buildReading({ now })])).toBe('overOneDay');
});

test.each([
  ['emergency', null, 'emergencyCheck'],
  ['see_doctor', 'now', 'urgentCheck'],
  ['see_doctor', 'within_24_hours', 'doctorCheck'],
])('a mild fever does not downgrade a kept check of %s, %s', (careLevel, urgency, expectedName) => {
  const check = buildKeptCheck({ careLevel, urgency, hoursAgo: 1, now });

  expect(getAdviceName(400, [check, buildReading({ now })])).toBe(expectedName);
});
