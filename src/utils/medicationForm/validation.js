// The bounds repeat those of server/medications/serializers/, so that errors precede the review.
import { array, object, string } from 'yup';

import { getDecimalPlacesError, parseDecimalInput } from '../decimalInput';

const getAmountError = (amount) => {
  if (amount === 0) return 'Enter an amount above 0.';
  if (amount >= 10_000) return 'That amount is too large. Check the label.';
  return getDecimalPlacesError(amount, 3);
};

const getIntervalError = (hours) => {
  if (hours < 0.25 || hours > 72) return 'Enter from 0.25 to 72 hours.';
  return getDecimalPlacesError(hours, 2);
};

const getDoseCountError = (count) =>
  Number.isInteger(count) && count >= 1 && count <= 24
    ? null
    : 'Enter a whole number from 1 to 24.';

const createTextSchema = (maxLength) =>
  string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);

const createNumberSchema = (getRangeError) =>
  string()
    .trim()
    .test((text, { createError }) => {
      if (!text) return true;
      const { value, error } = parseDecimalInput(text);
      const message = error ?? getRangeError(value);
      return message ? createError({ message }) : true;
    });

const createLimitSchema = (getRangeError) =>
  string().when('isAsNeeded', { is: true, then: () => createNumberSchema(getRangeError) });

export const medicationSchema = object({
  displayName: createTextSchema(100).required('Enter the medicine’s name.'),
  strength: createTextSchema(100),
  doseAmount: createNumberSchema(getAmountError).required('Enter the amount for one dose.'),
  doseUnit: string().required('Choose the unit on the label.'),
  times: array().test(
    'distinct',
    'Two of the times are the same. Change one of them.',
    (times, { parent }) => parent.isAsNeeded || new Set(times).size === times.length,
  ),
  minIntervalHours: createLimitSchema(getIntervalError),
  maxDosesPerDay: createLimitSchema(getDoseCountError),
  endDate: string().test(
    'not-before-start',
    'Choose an end date on or after the start date.',
    (endDate, { parent }) => !endDate || endDate >= parent.startDate,
  ),
  instructions: createTextSchema(500),
});
