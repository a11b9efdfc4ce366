// The weight fields of the baby form: `pounds` and `ounces`, or `kilograms`, all as typed text.
import { parseDecimalInput } from './decimalInput';
import { convertToKg, convertToPoundsAndOunces, OUNCES_PER_POUND } from './weight';

const MIN_WEIGHT_KG = 0.3;
const MAX_WEIGHT_KG = 40;
// Above these, pounds typed as kilograms are likelier than the weight itself.
const USUAL_MAX_KG_BY_AGE_BAND = { '0-3m': 8, '3-12m': 13, '1-3y': 22 };

const validateRange = (weightKg, rangeErrors) =>
  weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG
    ? { weightKg: Number(weightKg.toFixed(3)) }
    : { errors: rangeErrors };

const parseKilograms = (kilograms) => {
  if (kilograms.trim() === '') return { weightKg: null };
  const { value, error } = parseDecimalInput(kilograms);
  if (error) return { errors: { kilograms: error } };
  return validateRange(value, {
    kilograms: `Enter the weight in kg, from ${MIN_WEIGHT_KG} to ${MAX_WEIGHT_KG}. For 3300 grams, enter 3.3.`,
  });
};

const parsePoundsAndOunces = (fields) => {
  if (fields.pounds.trim() === '' && fields.ounces.trim() === '') return { weightKg: null };
  const pounds = parseDecimalInput(fields.pounds.trim() || '0');
  const ounces = parseDecimalInput(fields.ounces.trim() || '0');
  if (pounds.error) return { errors: { pounds: pounds.error } };
  if (ounces.error) return { errors: { ounces: ounces.error } };
  if (ounces.value >= OUNCES_PER_POUND) return { errors: { ounces: 'Enter under 16 oz.' } };
  return validateRange(convertToKg({ pounds: pounds.value, ounces: ounces.value }), {
    pounds: 'Enter the weight in lb, from 1 to 88.',
  });
};

export const getWeightFields = (weightKg) => {
  if (!weightKg) return { pounds: '', ounces: '', kilograms: '' };
  const { pounds, ounces } = convertToPoundsAndOunces(weightKg);
  return { pounds: String(pounds), ounces: String(ounces), kilograms: String(weightKg) };
};

/** Returns `{ weightKg }`, which is null for empty fields, or `{ errors }` by field name. */
export const parseWeightFields = ({ unitSystem, kilograms, pounds, ounces }) => {
  const metricResult = parseKilograms(kilograms);
  if (unitSystem === 'metric') return metricResult;
  // Pounds and ounces are rounded, so `kilograms` holds the exact weight until they are edited.
  const convertedFields = getWeightFields(metricResult.weightKg);
  const isUnedited = pounds === convertedFields.pounds && ounces === convertedFields.ounces;
  return metricResult.weightKg && isUnedited
    ? metricResult
    : parsePoundsAndOunces({ pounds, ounces });
};

export const isWeightUnusuallyHigh = (weightKg, ageBand) =>
  weightKg !== null && ageBand !== null && weightKg >= USUAL_MAX_KG_BY_AGE_BAND[ageBand];
