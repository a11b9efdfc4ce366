import { getDrugForm } from '../../constants/drugForms';
import { parseDecimalInput } from '../decimalInput';

const LIQUID_PATTERN = /([\d.,]+)\s*mg\s*(?:\/|per|in)\s*([\d.,]*)\s*ml\b/i;
const SOLID_PATTERN = /^([\d.,]+)\s*mg\b[^/\d]*$/i;

export const isMeasuredInMl = (strength) => /ml\b/i.test(strength);

const parseMgPerMl = (strength) => {
  const [, mgText, mlText] = strength.match(LIQUID_PATTERN) ?? [];
  return mgText && parseDecimalInput(mgText).value / parseDecimalInput(mlText || '1').value;
};

const parseMgPerTablet = (strength) => {
  const [, mgText] = strength.match(SOLID_PATTERN) ?? [];
  return mgText && !isMeasuredInMl(strength) && parseDecimalInput(mgText).value;
};

const MG_PER_UNIT_PARSERS = { mg: () => 1, ml: parseMgPerMl, tablet: parseMgPerTablet };

/** Returns the milligrams in one `doseUnit`, or null if `strength` does not state them. */
export const getMgPerUnit = (strength, doseUnit) => {
  const mgPerUnit = MG_PER_UNIT_PARSERS[doseUnit]?.(strength);
  return Number.isFinite(mgPerUnit) && mgPerUnit > 0 ? mgPerUnit : null;
};

/** Returns the one of `forms` that `strength` implies, as "80 mg suppository" does, or undefined. */
export const findFormOfStrength = (strength, forms) =>
  forms.find((form) => strength.includes(getDrugForm(form).label.toLowerCase())) ??
  forms.find((form) => ['liquid', 'drops', 'inhaled'].includes(form) && isMeasuredInMl(strength));
