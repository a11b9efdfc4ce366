import { buildDoseRecord, buildMedication } from '../../../dev/api-server/fixtures/medications';
import {
  buildDoseEvents,
  buildTestDoseLog,
  getInstant,
  getIsoTime,
} from '../../../dev/testing/doseFixtures';
import { listDoses, selectDayDoses } from './doseList';
import { listNextDoses } from './nextDoses';

const medication = buildMedication();
const events = buildDoseEvents(medication);

const buildLog = (fields) => buildTestDoseLog({ medications: [medication], events, ...fields });

const buildMorningRecord = (actedTime, overrides) =>
  buildDoseRecord(medication, {
    scheduledAt: getIsoTime('08:00'),
    actedAt: getIsoTime(actedTime),
    ...overrides,
  });

const getMorningDose = (fields, clockTime = '10:00') =>
  listDoses(buildLog(fields), getInstant(clockTime))[0];

test.each([
  ['07:59', 'pending'],
  ['08:00', 'due'],
  ['08:59', 'due'],
  ['09:00', 'missed'],
])('at %s the 08:00 dose is %s', (clockTime, expected) => {
  expect(getMorningDose({}, clockTime).status).toBe(expected);
});

test('a record matches its event in another timestamp format', () => {
  const records = [buildMorningRecord('08:05', { scheduledAt: '2027-01-11T08:00:00-05:00' })];

  expect(listDoses(buildLog({ records }), getInstant('10:00'))).toHaveLength(events.length);
});

test.each(['08:01', '08:10'])('a skip at %s does not override a taken record', (skipTime) => {
  const records = [
    buildMorningRecord('08:05'),
    buildMorningRecord(skipTime, { status: 'skipped' }),
  ];

  expect(getMorningDose({ records }).status).toBe('taken');
});

test('a record whose event was removed is still listed', () => {
  expect(getMorningDose({ events: [], records: [buildMorningRecord('08:05')] }).status).toBe(
    'taken',
  );
});

test('a record that is both queued and fetched counts once', () => {
  const record = buildMorningRecord('08:05');

  const dose = getMorningDose({ records: [record], operations: [{ type: 'record', record }] });

  expect(dose.records).toHaveLength(1);
});

test('a queued undo hides a fetched record', () => {
  const record = buildMorningRecord('08:05');

  const dose = getMorningDose({ records: [record], operations: [{ type: 'undo', record }] });

  expect(dose.status).toBe('missed');
});

test('a queued record of another baby is not in the log', () => {
  const record = buildMorningRecord('08:05', { medicationId: 'medication-of-the-twin' });

  expect(buildLog({ operations: [{ type: 'record', record }] }).records).toEqual([]);
});

test('older doses add only the records from before the schedule', () => {
  const oldRecord = buildDoseRecord(medication, { actedAt: getIsoTime('08:00', -20) });
  const undoneRecord = buildMorningRecord('08:05');

  const { records } = buildLog({ olderDoses: { events: [], records: [oldRecord, undoneRecord] } });

  expect(records.map(({ id }) => id)).toEqual([oldRecord.id]);
});

test('a paused medication has no due or pending dose in an outdated cache', () => {
  const doseLog = buildLog({ medications: [buildMedication({ active: false })] });

  expect(listDoses(doseLog, getInstant('08:30'))).toEqual([]);
});

test('a dose that is still due after midnight is listed under today', () => {
  const lateEvents = buildDoseEvents(buildMedication({ times: ['23:30'] }));
  const doses = listDoses(buildLog({ events: lateEvents }), getInstant('00:10', 1));
  const viewer = { timeZone: 'America/New_York', today: '2027-01-12' };

  const dayDoses = selectDayDoses(doses, viewer.today, viewer);

  expect(dayDoses.map(({ status }) => status)).toEqual(['due', 'pending']);
});

test.each([
  ['12:00', ['missed', 'pending']],
  ['20:10', ['due', 'pending']],
])('the next doses at %s never pair a missed dose with its successor', (clockTime, expected) => {
  expect(listNextDoses(buildLog(), getInstant(clockTime)).map(({ status }) => status)).toEqual(
    expected,
  );
});
