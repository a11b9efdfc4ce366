// The form's values are `{ id, degrees, unit, method, isEarlier, date, clockTime, note }`.
import { MAX_NOTE_LENGTH, MAX_PERIOD_DAY_COUNT } from '../../constants/healthLog';
import { getDecimalPlacesError, parseDecimalInput } from '../decimalInput';
import { convertToInstant } from '../doses/calendar';
import { getOtherUnit } from './temperature';
import { getPeriodStart } from './timeline';

// Inclusive, and equal to the server's.
const PLAUSIBLE_RANGES = { F: [86, 111.2], C: [30, 44] };
const UNIT_NAMES = { F: 'Fahrenheit', C: 'Celsius' };
// The ranges do not overlap, so a suffix that contradicts the selected unit fails the range check.
const UNIT_SUFFIX_PATTERN = /[°º˚]? ?[cf℃℉]?$/i;

const isPlausible = (degrees, unit) => {
  const [minimum, maximum] = PLAUSIBLE_RANGES[unit];
  return degrees >= minimum && degrees <= maximum;
};

/** Returns `{ value }`, or `{ error, isOtherUnit }` with a message for the caregiver. */
export const parseTemperatureInput = (text, unit) => {
  if (text.trim() === '') return { error: 'Enter the number on the thermometer.' };
  const { value, error } = parseDecimalInput(text.trim().replace(UNIT_SUFFIX_PATTERN, ''));
  if (error) return { error };

  const otherUnit = getOtherUnit(unit);
  if (isPlausible(value, otherUnit)) {
    return {
      error: `${value} looks like ${UNIT_NAMES[otherUnit]}. Choose °${otherUnit}, or check the number.`,
      isOtherUnit: true,
    };
  }
  if (!isPlausible(value, unit)) {
    const range = `${PLAUSIBLE_RANGES[unit].join(' to ')}\u00A0°${unit}`;
    return { error: `Enter ${range}. Check the decimal point, or measure again.` };
  }
  const decimalPlacesError = getDecimalPlacesError(value, 2);
  return decimalPlacesError ? { error: decimalPlacesError } : { value };
};

const getObservedTime = ({ isEarlier, date, clockTime }, { baby, now }) =>
  isEarlier ? convertToInstant(date, clockTime, baby.timeZone) : now;

/** Returns the message for each invalid field. */
export const validateTemperatureForm = (values, { baby, now }) => {
  const errors = {};
  const { error } = parseTemperatureInput(values.degrees, values.unit);
  if (error) errors.degrees = error;

  const observedTime = getObservedTime(values, { baby, now });
  if (observedTime > now) {
    errors.clockTime = 'That time hasn’t come yet. Check the day and the time.';
  } else if (values.isEarlier && values.date < baby.birthDate) {
    errors.date = `That day is before ${baby.nickname} was born.`;
  } else if (observedTime < getPeriodStart(MAX_PERIOD_DAY_COUNT, now)) {
    errors.date = `Choose a time in the last ${MAX_PERIOD_DAY_COUNT} days.`;
  }

  if (values.note.trim().length > MAX_NOTE_LENGTH) {
    errors.note = `Shorten the note to ${MAX_NOTE_LENGTH} characters or fewer.`;
  }
  return errors;
};

/** Returns `{ id, observedAt, note, temperature }`, or null while the temperature is invalid. */
export const convertFormToReading = (values, { baby, now }) => {
  const { value: degrees, error } = parseTemperatureInput(values.degrees, values.unit);
  if (error) return null;
  return {
    id: values.id,
    observedAt: getObservedTime(values, { baby, now }).toISOString(),
    note: values.note.trim(),
    temperature: { degrees, unit: values.unit, method: values.method },
  };
};
