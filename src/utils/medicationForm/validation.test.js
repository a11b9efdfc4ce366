import { validateYupSchema, yupToFormErrors } from 'formik';

import { buildMedication } from '../../../dev/api-server/fixtures/medications';
import { medicationSchema } from './validation';
import { convertToValues } from './values';

const getErrors = (changes) =>
  validateYupSchema({ ...convertToValues(buildMedication()), ...changes }, medicationSchema).then(
    () => ({}),
    yupToFormErrors,
  );

test.each(['.5', '1,5', '1.875', '0.001', '25'])('accepts the amount "%s"', async (doseAmount) => {
  expect(await getErrors({ doseAmount })).toEqual({});
});

test.each([
  ['', 'Enter the amount for one dose.'],
  ['  ', 'Enter the amount for one dose.'],
  ['1/2', 'Use a decimal, like 0.5, not a fraction.'],
  ['1,000', 'Leave out the comma, or use a point for a decimal.'],
  ['0', 'Enter an amount above 0.'],
  ['-1', 'Enter a number above 0.'],
  ['1 tsp', 'Enter just the number, in digits.'],
  ['1.8755', 'Use up to 3 digits after the decimal point.'],
  ['10000', 'That amount is too large. Check the label.'],
])('refuses the amount "%s"', async (doseAmount, expectedMessage) => {
  expect(await getErrors({ doseAmount })).toEqual({ doseAmount: expectedMessage });
});

test.each([
  ['displayName', { displayName: '   ' }],
  ['displayName', { displayName: 'a'.repeat(101) }],
  ['doseUnit', { doseUnit: '' }],
  ['times', { times: ['08:00', '08:00'] }],
  ['endDate', { startDate: '2027-01-09', endDate: '2027-01-08' }],
  ['minIntervalHours', { isAsNeeded: true, minIntervalHours: '0' }],
  ['maxDosesPerDay', { isAsNeeded: true, maxDosesPerDay: '2.5' }],
])('marks only %s in case %#', async (field, changes) => {
  expect(Object.keys(await getErrors(changes))).toEqual([field]);
});

test('ignores the hidden limits of a scheduled medication', async () => {
  expect(await getErrors({ minIntervalHours: 'four' })).toEqual({});
});

test('ignores the hidden times of an as-needed medication', async () => {
  expect(await getErrors({ isAsNeeded: true, times: ['08:00', '08:00'] })).toEqual({});
});
