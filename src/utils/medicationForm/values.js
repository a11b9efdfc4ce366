// Formik's values. Numbers are held as typed text, and `photo` is null, `{ uri }` for the saved
// photo, or `{ uri, file }` for one that has yet to be uploaded.
import { getCalendarDate } from '../dateFormat';
import { parseDecimalInput } from '../decimalInput';
import { proposeTimes } from '../doses/doseTimes';
import { formatDrugName } from '../drugNames';
import { findFormOfStrength, isMeasuredInMl } from './strength';

// The form `drops` is absent, because some such products are measured in drops and others in mL.
const DEFAULT_UNITS = {
  liquid: 'ml',
  tablet: 'tablet',
  chewable: 'tablet',
  suppository: 'mg',
  eye_drops: 'drops',
  ear_drops: 'drops',
};

const NO_DRUG_VALUES = { rxcui: null, strength: '', minIntervalHours: '', maxDosesPerDay: '' };

const formatNumber = (number) => String(number ?? '');

const parseNumber = (text) => parseDecimalInput(text).value ?? null;

/** Keeps a matched brand name, but not a synonym, which can be an abbreviation such as "APAP". */
const getDisplayName = ({ name, matchedName, brandNames }) =>
  brandNames.includes(matchedName) ? matchedName : formatDrugName(name);

/** The unit follows `form` only until an amount is typed, because it would then change the dose. */
export const applyForm = (values, form) => {
  if (values.doseAmount.trim() !== '') return { ...values, form };
  const doseUnit = DEFAULT_UNITS[form] ?? (isMeasuredInMl(values.strength) ? 'ml' : '');
  return { ...values, form, doseUnit };
};

export const applyStrength = (values, strength, drug) =>
  applyForm({ ...values, strength }, findFormOfStrength(strength, drug.forms) ?? values.form);

export const applyDrug = (values, drug) =>
  applyForm(
    { ...values, rxcui: drug.rxcui, displayName: getDisplayName(drug) },
    drug.forms[0] ?? values.form,
  );

/** Also clears the amount, so that one drug's dose is never carried over to another. */
export const removeDrug = (values) => ({
  ...values,
  ...NO_DRUG_VALUES,
  displayName: '',
  doseAmount: '',
});

/** Fills in the as-needed limits that are blank. */
export const applyDrugLimits = (values, drug) => ({
  ...values,
  minIntervalHours: values.minIntervalHours || formatNumber(drug.minIntervalHours),
  maxDosesPerDay: values.maxDosesPerDay || formatNumber(drug.maxDosesPerDay),
});

/** `drug` is optional. The amount is always blank: the app never suggests a dose. */
export const buildNewValues = ({ id, baby, drug, now }) => {
  const values = {
    ...NO_DRUG_VALUES,
    id,
    babyId: baby.id,
    displayName: '',
    form: 'liquid',
    doseAmount: '',
    doseUnit: 'ml',
    isAsNeeded: false,
    times: proposeTimes(1),
    startDate: getCalendarDate(now, baby.timeZone),
    endDate: '',
    instructions: '',
    photo: null,
  };
  return drug ? applyDrug(values, drug) : values;
};

export const convertToValues = ({ active, ingredients, pillPhotoUri, ...medication }) => ({
  ...medication,
  doseAmount: formatNumber(medication.doseAmount),
  times: medication.isAsNeeded ? proposeTimes(1) : medication.times,
  minIntervalHours: formatNumber(medication.minIntervalHours),
  maxDosesPerDay: formatNumber(medication.maxDosesPerDay),
  endDate: medication.endDate ?? '',
  photo: pillPhotoUri && { uri: pillPhotoUri },
});

/** Returns the request body for valid values. */
export const convertToMedication = ({ photo, ...values }) => ({
  ...values,
  displayName: values.displayName.trim(),
  strength: values.strength.trim(),
  doseAmount: parseNumber(values.doseAmount),
  times: values.isAsNeeded ? [] : [...values.times].sort(),
  minIntervalHours: values.isAsNeeded ? parseNumber(values.minIntervalHours) : null,
  maxDosesPerDay: values.isAsNeeded ? parseNumber(values.maxDosesPerDay) : null,
  endDate: values.endDate || null,
  instructions: values.instructions.trim(),
});
