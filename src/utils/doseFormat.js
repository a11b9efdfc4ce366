const UNIT_LABELS = {
  ml: { singular: 'mL', plural: 'mL' },
  mg: { singular: 'mg', plural: 'mg' },
  drops: { singular: 'drop', plural: 'drops' },
  tablet: { singular: 'tablet', plural: 'tablets' },
};

/** Returns "0.5 mL", "5 mL" or "2 drops": a leading zero, no trailing zero, a no-break space. */
export const formatDose = (amount, unit) => {
  const { singular, plural } = UNIT_LABELS[unit];
  return `${Number(amount)}\u00A0${amount <= 1 ? singular : plural}`;
};
