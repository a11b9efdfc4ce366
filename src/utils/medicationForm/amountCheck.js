// Detects typing errors. No message states a limit, which would read as a suggested dose.
import { formatDose } from '../doseFormat';
import { getMgPerUnit } from './strength';

// Product decisions, not clinical maximums: above most doses for ages 0-3, and below ten times
// the common ones (1.25 mL, 80 mg, 1 drop, half a tablet).
const MAX_PLAUSIBLE_AMOUNTS = { ml: 10, mg: 750, drops: 5, tablet: 2 };
// Allows for a dose that was rounded up to a mark on the syringe.
const ROUNDING_TOLERANCE = 1.1;
const SUSPICIOUS_CHANGE_FACTOR = 5;

const buildWarning = ({ doseAmount, doseUnit }, reason) => ({
  level: 'serious',
  title: 'Check the amount on the label',
  message: `${formatDose(doseAmount, doseUnit)} ${reason}. Look at the decimal point, the unit and the strength. If you aren’t sure, ask the pharmacist before giving it.`,
});

const buildUncheckedFinding = (message) => ({
  level: 'unchecked',
  title: 'Amount not checked against weight',
  message,
});

const checkUnitLimit = ({ medication }) =>
  medication.doseAmount > MAX_PLAUSIBLE_AMOUNTS[medication.doseUnit]
    ? buildWarning(medication, 'is more than young children usually get at once')
    : null;

const checkAmountChange = ({ medication, savedMedication }) => {
  const isComparable =
    savedMedication?.rxcui === medication.rxcui && savedMedication.doseUnit === medication.doseUnit;
  if (!isComparable) return null;
  const amounts = [medication.doseAmount, savedMedication.doseAmount];
  if (Math.max(...amounts) / Math.min(...amounts) < SUSPICIOUS_CHANGE_FACTOR) return null;
  const savedDose = formatDose(savedMedication.doseAmount, savedMedication.doseUnit);
  return buildWarning(medication, `is a big change from ${savedDose}`);
};

const checkWeightLimit = ({ medication, drug, baby }) => {
  if (!drug?.maxMgPerKgPerDose) return null;
  if (!baby.weightKg) return buildUncheckedFinding(`${baby.nickname}’s profile has no weight.`);

  const { doseAmount, doseUnit, strength } = medication;
  const maxMg = drug.maxMgPerKgPerDose * baby.weightKg * ROUNDING_TOLERANCE;
  const mgPerUnit = getMgPerUnit(strength, doseUnit);
  // Without a strength, an amount is too high only if it is so for every strength of the drug.
  const candidates = mgPerUnit
    ? [mgPerUnit]
    : drug.strengths.map((candidate) => getMgPerUnit(candidate, doseUnit)).filter(Boolean);

  if (candidates.length > 0 && doseAmount * Math.min(...candidates) > maxMg) {
    return buildWarning(medication, `looks like too much for ${baby.nickname}’s saved weight`);
  }
  if (!mgPerUnit) {
    return buildUncheckedFinding('We need a strength from the label that matches the dose’s unit.');
  }
  return doseAmount * mgPerUnit * 10 <= maxMg
    ? buildWarning(medication, 'looks unusually small for this medicine')
    : null;
};

/** Returns at most one finding. An amount is never reported as correct. */
export const checkAmount = (context) => {
  const findings = [checkWeightLimit(context), checkUnitLimit(context), checkAmountChange(context)];
  return findings.find((finding) => finding?.level === 'serious') ?? findings.find(Boolean) ?? null;
};
