export const OUNCES_PER_POUND = 16;
const KG_PER_POUND = 0.45359237;

export const convertToKg = ({ pounds, ounces }) =>
  (pounds + ounces / OUNCES_PER_POUND) * KG_PER_POUND;

/** Rounds to whole ounces. */
export const convertToPoundsAndOunces = (weightKg) => {
  const totalOunces = Math.round((weightKg / KG_PER_POUND) * OUNCES_PER_POUND);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: totalOunces % OUNCES_PER_POUND,
  };
};

/** Returns "17 lb 10 oz" for the `us` system and "8 kg" for `metric`, with no-break spaces. */
export const formatWeight = (weightKg, unitSystem) => {
  if (unitSystem === 'metric') return `${Number(weightKg.toFixed(2))}\u00A0kg`;
  const { pounds, ounces } = convertToPoundsAndOunces(weightKg);
  return ounces === 0 ? `${pounds}\u00A0lb` : `${pounds}\u00A0lb\u00A0${ounces}\u00A0oz`;
};
