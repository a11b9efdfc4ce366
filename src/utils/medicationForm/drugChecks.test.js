import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import {
  buildAsNeededMedication,
  buildMedication,
} from '../../../dev/api-server/fixtures/medications';
import { proposeTimes } from '../doses/doseTimes';
import { checkAgeLimit, checkDropsUnit, checkFrequency } from './drugChecks';

describe('checkAgeLimit', () => {
  const ageLimits = [
    { underMonths: 24, level: 'ask_doctor', message: 'Ask first.' },
    { underMonths: 6, level: 'do_not_give', message: 'It can harm the kidneys.' },
  ];
  const getLevel = (drug, birthDate) =>
    checkAgeLimit({ drug, baby: buildBaby({ birthDate }), today: '2027-01-09' }).level;

  test.each([
    ['2026-07-10', 'serious'],
    ['2026-07-09', 'caution'],
    ['2025-01-09', 'clear'],
  ])('a baby born on %s gets the level %s', (birthDate, expectedLevel) => {
    expect(getLevel(buildDrug({ ageLimits }), birthDate)).toBe(expectedLevel);
  });

  test('"ask a doctor" is serious in the youngest age band', () => {
    expect(getLevel(buildDrug({ ageLimits: [ageLimits[0]] }), '2026-12-01')).toBe('serious');
  });

  test('a drug without editorial content is unchecked', () => {
    expect(getLevel(buildDrug({ note: '' }), '2026-07-09')).toBe('unchecked');
  });
});

describe('checkFrequency', () => {
  const drug = buildDrug({ minIntervalHours: 4, maxDosesPerDay: 5 });
  const checkTimes = (times) => checkFrequency({ drug, medication: buildMedication({ times }) });
  const checkLimits = (limits) =>
    checkFrequency({ drug, medication: buildAsNeededMedication(limits) });

  test('passes times that are exactly the minimum interval apart', () => {
    expect(checkTimes(['08:00', '12:00'])).toBeNull();
  });

  test('flags times that are too close', () => {
    expect(checkTimes(['08:00', '11:00']).message).toMatch(/at least 4 hours/);
  });

  test('flags every 4 hours around the clock', () => {
    expect(checkTimes(proposeTimes(6)).message).toMatch(/no more than 5 doses/);
  });

  test('flags an as-needed limit that is looser than the label', () => {
    expect(checkLimits({ minIntervalHours: 2 }).level).toBe('serious');
  });

  test('passes blank as-needed limits', () => {
    expect(checkLimits({ minIntervalHours: null, maxDosesPerDay: null })).toBeNull();
  });
});

describe('checkDropsUnit', () => {
  const checkForm = (form) =>
    checkDropsUnit({
      medication: buildMedication({ form, doseUnit: 'drops', strength: '5 mg/mL' }),
    });

  test('questions oral drops whose strength is per mL', () => {
    expect(checkForm('drops').title).toBe('Drops or mL?');
  });

  test('passes eye drops', () => {
    expect(checkForm('eye_drops')).toBeNull();
  });
});
