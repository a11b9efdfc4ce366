import {
  ACETAMINOPHEN_INGREDIENT,
  buildAsNeededMedication,
  buildDoseRecord,
  buildMedication,
} from '../../../dev/api-server/fixtures/medications';
import { getInstant, getIsoTime } from '../../../dev/testing/doseFixtures';
import { getUsageSummary, listLimitViolations } from './doseLimits';
import { listDoubleDoses } from './doubleDoses';

const acetaminophen = buildAsNeededMedication();
const amoxicillin = buildMedication();
const combination = buildMedication({
  displayName: 'Hycet',
  ingredients: [{ rxcui: '5489', name: 'hydrocodone' }, ACETAMINOPHEN_INGREDIENT],
});

const buildRecords = (medication, actedTimes, overrides) =>
  actedTimes.map((actedAt) => buildDoseRecord(medication, { medication, actedAt, ...overrides }));

const listViolationTypes = (medication, records, actedAt) =>
  listLimitViolations({ medication, records, actedAt }).map(({ type }) => type);

const oneDose = buildRecords(acetaminophen, [getIsoTime('08:00:45')]);
const fiveDoses = buildRecords(
  acetaminophen,
  ['06:00', '10:00', '14:00', '18:00', '22:00'].map((clockTime) => getIsoTime(clockTime)),
);

describe('minimum interval', () => {
  test.each([
    ['11:59', ['tooSoon']],
    ['12:00', []],
  ])('after a dose at 08:00, one at %s violates %j', (clockTime, expected) => {
    expect(listViolationTypes(acetaminophen, oneDose, getInstant(clockTime))).toEqual(expected);
  });

  test('a backdated dose is compared with later doses', () => {
    expect(listViolationTypes(acetaminophen, oneDose, getInstant('06:00'))).toEqual(['tooSoon']);
  });

  test('a scheduled product with the same ingredient counts', () => {
    const records = buildRecords(combination, [getIsoTime('08:00')]);

    expect(listViolationTypes(acetaminophen, records, getInstant('10:00'))).toEqual(['tooSoon']);
  });

  test('a scheduled product has the limits of its ingredients', () => {
    expect(
      listLimitViolations({
        medication: combination,
        records: oneDose,
        actedAt: getInstant('10:00'),
      }),
    ).toMatchObject([{ ingredientName: 'acetaminophen', minIntervalHours: 4 }]);
  });

  test('a free-text medication named after the ingredient counts', () => {
    const records = buildRecords(buildAsNeededMedication({ ingredients: [] }), [
      getIsoTime('08:00'),
    ]);

    expect(listViolationTypes(acetaminophen, records, getInstant('10:00'))).toEqual(['tooSoon']);
  });

  test('another ingredient does not count', () => {
    expect(listViolationTypes(amoxicillin, oneDose, getInstant('08:01'))).toEqual([]);
  });

  test('a skipped dose does not count', () => {
    const records = buildRecords(combination, [getIsoTime('08:00')], { status: 'skipped' });

    expect(listViolationTypes(acetaminophen, records, getInstant('08:01'))).toEqual([]);
  });

  test.each([
    [6, '14:00'],
    [2, '12:00'],
  ])('the stricter of %d entered hours and the reference applies', (minIntervalHours, expected) => {
    const medication = buildAsNeededMedication({ minIntervalHours });

    const usage = getUsageSummary({ medication, records: oneDose, now: getInstant('09:00') });

    expect(new Date(usage.nextTimestamp)).toEqual(getInstant(expected));
  });

  test('a late dose shortly before the next one is too soon without a known interval', () => {
    const records = buildRecords(amoxicillin, [getIsoTime('19:00')]);

    expect(listViolationTypes(amoxicillin, records, getInstant('20:00'))).toEqual(['tooSoon']);
  });
});

describe('rolling 24 hours', () => {
  test.each([
    ['02:00', ['tooMany']],
    ['05:59', ['tooMany']],
    ['06:00', []],
  ])('a sixth dose at %s after midnight violates %j', (clockTime, expected) => {
    expect(listViolationTypes(acetaminophen, fiveDoses, getInstant(clockTime, 1))).toEqual(
      expected,
    );
  });

  test('a backdated dose that makes a later one the sixth is too many', () => {
    expect(listViolationTypes(acetaminophen, fiveDoses, getInstant('02:00'))).toEqual(['tooMany']);
  });

  test.each([
    ['2027-03-13', '-05:00', '2027-03-14T07:00-04:00'],
    ['2027-11-06', '-04:00', '2027-11-07T05:00-05:00'],
  ])('the 06:00 dose of %s leaves the window after 24 elapsed hours', (date, offset, expected) => {
    const actedTimes = ['06', '10', '14', '18', '22'].map((hour) => `${date}T${hour}:00${offset}`);
    const records = buildRecords(acetaminophen, actedTimes);

    const usage = getUsageSummary({
      medication: acetaminophen,
      records,
      now: new Date(actedTimes[4]),
    });

    expect(new Date(usage.nextTimestamp)).toEqual(new Date(expected));
  });
});

describe('possible double doses', () => {
  const listTypes = (records) =>
    listDoubleDoses(records, getInstant('12:00', 1)).map(({ violation }) => violation.type);

  test('two taken records of one dose are reported however far apart they are', () => {
    const actedTimes = [getIsoTime('08:00'), getIsoTime('14:00')];

    expect(
      listTypes(buildRecords(amoxicillin, actedTimes, { scheduledAt: actedTimes[0] })),
    ).toEqual(['sameDose']);
  });

  test('two products with one ingredient within its interval are reported once', () => {
    const records = [...oneDose, ...buildRecords(combination, [getIsoTime('09:00')])];

    expect(listTypes(records)).toEqual(['tooSoon']);
  });

  test('two medications with no shared ingredient are not reported', () => {
    const records = [...oneDose, ...buildRecords(amoxicillin, [getIsoTime('08:01')])];

    expect(listTypes(records)).toEqual([]);
  });

  test('doses within the limits are not reported', () => {
    expect(listTypes(fiveDoses)).toEqual([]);
  });
});
