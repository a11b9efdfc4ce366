import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import { buildAsNeededMedication } from '../../../dev/api-server/fixtures/medications';
import {
  applyDrug,
  applyDrugLimits,
  applyForm,
  applyStrength,
  buildNewValues,
  convertToMedication,
  convertToValues,
  removeDrug,
} from './values';

const NEW_VALUES = buildNewValues({
  id: 'new',
  baby: buildBaby({ timeZone: 'America/Los_Angeles' }),
  now: new Date('2027-01-10T05:00:00Z'),
});

test('the start date is today in the baby’s time zone', () => {
  expect(NEW_VALUES.startDate).toBe('2027-01-09');
});

test.each([
  ['.5', 0.5],
  ['1,5', 1.5],
  ['1.875', 1.875],
  [' 5.0 ', 5],
])('the amount "%s" is sent as %d', (doseAmount, expectedAmount) => {
  expect(convertToMedication({ ...NEW_VALUES, doseAmount }).doseAmount).toBe(expectedAmount);
});

test('an unchanged medication converts back to its own fields', () => {
  const medication = buildAsNeededMedication();

  expect(medication).toMatchObject(convertToMedication(convertToValues(medication)));
});

test('a scheduled medication sends no as-needed limits', () => {
  const medication = convertToMedication({ ...NEW_VALUES, minIntervalHours: '4' });

  expect(medication.minIntervalHours).toBeNull();
});

test('selecting a drug leaves the amount blank', () => {
  expect(applyDrug(NEW_VALUES, buildDrug({ maxMgPerKgPerDose: 15 })).doseAmount).toBe('');
});

test.each([
  ['Tylenol', 'Tylenol'],
  ['APAP', 'Acetaminophen'],
])('a drug that matched "%s" is named %s', (matchedName, expectedName) => {
  const drug = buildDrug({ brandNames: ['Tylenol'], matchedName });

  expect(applyDrug(NEW_VALUES, drug).displayName).toBe(expectedName);
});

test('removing a drug clears its strength, amount and limits', () => {
  expect(removeDrug(convertToValues(buildAsNeededMedication()))).toMatchObject({
    rxcui: null,
    strength: '',
    doseAmount: '',
    minIntervalHours: '',
    maxDosesPerDay: '',
  });
});

test('prefilling keeps a limit that the caregiver typed', () => {
  const drug = buildDrug({ minIntervalHours: 4, maxDosesPerDay: 5 });

  expect(applyDrugLimits({ ...NEW_VALUES, minIntervalHours: '6' }, drug)).toMatchObject({
    minIntervalHours: '6',
    maxDosesPerDay: '5',
  });
});

describe('unit', () => {
  test('follows the form that a strength names', () => {
    const drug = buildDrug({ forms: ['liquid', 'suppository'] });

    expect(applyStrength(NEW_VALUES, '80 mg suppository', drug)).toMatchObject({
      form: 'suppository',
      doseUnit: 'mg',
    });
  });

  test('stays once an amount is typed', () => {
    expect(applyForm({ ...NEW_VALUES, doseAmount: '5' }, 'tablet').doseUnit).toBe('ml');
  });

  test('has no default for drops of an unknown strength', () => {
    expect(applyForm(NEW_VALUES, 'drops').doseUnit).toBe('');
  });

  test('is mL for drops whose strength is per mL', () => {
    expect(applyForm({ ...NEW_VALUES, strength: '50 mg/1.25 mL' }, 'drops').doseUnit).toBe('ml');
  });
});
