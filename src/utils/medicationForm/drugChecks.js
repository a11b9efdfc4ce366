// Compares a medication with its entry in the drug reference. Each check returns a finding or null.
import { describeApplicableLimit, formatAgeLimit, getApplicableAgeLimits } from '../ageLimits';
import { getAgeBand } from '../babyAge';
import { getShortestIntervalHours } from '../doses/doseTimes';
import { formatCount, formatList } from '../text';
import { isMeasuredInMl } from './strength';

export const checkDrugAvailability = ({ medication, drug }) => {
  if (drug) return null;
  return medication.rxcui
    ? {
        level: 'unchecked',
        title: 'Age and dose limits not checked',
        message: 'We couldn’t load this medicine from the drug guide.',
      }
    : {
        level: 'unchecked',
        title: 'This medicine is not checked',
        message:
          'It wasn’t picked from our drug guide, so we can’t check age limits, dose limits or interactions. Ask the pharmacist about those.',
      };
};

export const checkAgeLimit = ({ drug, baby, today }) => {
  if (!drug) return null;
  const [ageLimit] = getApplicableAgeLimits(drug.ageLimits, baby.birthDate, today);
  if (ageLimit) {
    const isYoungInfant = getAgeBand(baby.birthDate, today) === '0-3m';
    return {
      level: ageLimit.level === 'do_not_give' || isYoungInfant ? 'serious' : 'caution',
      title: formatAgeLimit(ageLimit),
      message: describeApplicableLimit(ageLimit, baby),
    };
  }
  // A drug without a note was imported from RxNorm, which has no age limits.
  if (!drug.note && drug.ageLimits.length === 0) {
    return {
      level: 'unchecked',
      title: 'Age limits not checked',
      message: 'Our guide has no age information for this medicine. Ask the pharmacist.',
    };
  }
  return { level: 'clear', title: `No age limit in our data applies to ${baby.nickname}` };
};

export const checkFrequency = ({ medication, drug }) => {
  if (!drug) return null;
  const { isAsNeeded, times } = medication;
  const intervalHours = isAsNeeded ? medication.minIntervalHours : getShortestIntervalHours(times);
  const doseCount = isAsNeeded ? medication.maxDosesPerDay : times.length;
  const exceededLimits = [
    (intervalHours ?? Infinity) < (drug.minIntervalHours ?? 0) &&
      `at least ${formatCount(drug.minIntervalHours, 'hour')} between doses`,
    (doseCount ?? 0) > (drug.maxDosesPerDay ?? Infinity) &&
      `no more than ${formatCount(drug.maxDosesPerDay, 'dose')} in 24 hours`,
  ].filter(Boolean);
  if (exceededLimits.length === 0) return null;
  return {
    level: 'serious',
    title: 'Check how often to give it',
    message: `Labels for ${drug.name} say ${formatList(exceededLimits)}.`,
  };
};

export const checkDropsUnit = ({ medication: { doseUnit, form, strength } }) => {
  const isOralLiquid = form === 'liquid' || form === 'drops';
  if (doseUnit !== 'drops' || !isOralLiquid || !isMeasuredInMl(strength)) return null;
  return {
    level: 'caution',
    title: 'Drops or mL?',
    message: 'Many medicines called “drops” are measured in mL with a syringe. Check the label.',
  };
};

export const checkStrengthWarning = ({ drug }) =>
  drug?.strengthWarning
    ? { level: 'note', title: 'Check the strength', message: drug.strengthWarning }
    : null;
