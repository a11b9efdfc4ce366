import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import {
  buildAsNeededMedication,
  buildDoseRecord,
  buildMedication,
} from '../../../dev/api-server/fixtures/medications';
import {
  buildDoseEvents,
  buildTestDoseLog,
  getInstant,
  getIsoTime,
  TODAY,
} from '../../../dev/testing/doseFixtures';
import { listReminders, planNotifications } from './reminderPlan';

const createPlan = ({
  medication = buildMedication(),
  dayCount,
  now = getInstant('07:00'),
  ...fields
}) => {
  const events = buildDoseEvents(medication, { dayCount });
  const doseLog = buildTestDoseLog({ medications: [medication], events, ...fields });
  return planNotifications({
    reminders: listReminders({ doseLog, snoozes: {}, now }),
    doseLogs: [doseLog],
    maxCount: 49,
    deviceTimeZone: 'America/New_York',
    now,
  });
};

const buildFinalNotice = (...instantArguments) => ({
  title: 'Open Tendling to keep your reminders',
  timestamp: getInstant(...instantArguments).getTime(),
});

test('a reminder names the baby, the drug, the amount and the time', () => {
  expect(createPlan({})[0]).toMatchObject({
    title: 'Bean: Amoxicillin · 4.5\u00A0mL',
    body: 'Due at 8:00\u00A0AM. Shake well.',
    timestamp: getInstant('08:00').getTime(),
  });
});

test('a shared baby’s reminder asks to open the app first', () => {
  expect(createPlan({ baby: buildBaby({ isShared: true }) })[0].body).toContain(
    'Open Tendling before giving it',
  );
});

test('a reminder shortly after another dose warns that it may be too soon', () => {
  const records = [buildDoseRecord(buildMedication(), { actedAt: getIsoTime('06:30') })];

  expect(createPlan({ records })[0].body).toContain('too soon');
});

test('a reminder names the baby’s time zone when the phone is in another', () => {
  const baby = buildBaby({ timeZone: 'America/Los_Angeles' });

  expect(createPlan({ baby })[0].body).toContain('5:00\u00A0AM Los Angeles time');
});

test('an as-needed medication has no notification', () => {
  expect(createPlan({ medication: buildAsNeededMedication() })).toEqual([]);
});

test('the final notice is at the first dose after the cached days', () => {
  expect(createPlan({}).at(-1)).toMatchObject(buildFinalNotice('08:00', 8));
});

test('a course that ends within the cached days has no final notice', () => {
  const plan = createPlan({ medication: buildMedication({ endDate: TODAY }), dayCount: 1 });

  expect(plan.map(({ hasActions }) => hasActions)).toEqual([true, true]);
});

test('a course that starts after the cached days gets the final notice', () => {
  const medication = buildMedication({ startDate: '2027-01-31' });

  expect(createPlan({ medication, dayCount: 0 })).toMatchObject([buildFinalNotice('08:00', 20)]);
});

test('the final notice moves to the next dose while the cache stays outdated', () => {
  expect(createPlan({ now: getInstant('21:00', 10) })).toMatchObject([
    buildFinalNotice('08:00', 11),
  ]);
});
