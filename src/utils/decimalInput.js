const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" is one thousand in the US, and one where the comma is the decimal separator.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const FRACTION_PATTERN = /[/\u2044¼-¾⅐-⅞]/;
const NEGATIVE_PATTERN = /^[-\u2212\u2013]/;
// Only these are normalized, because NFKC would also turn "2²" into "22".
const FULL_WIDTH_PATTERN = /[\uFF0C-\uFF19]/g;

/**
 * Parses a number of zero or more, with a point or a comma as the decimal separator. Returns
 * `{ value }`, or `{ error }` with a message for the caregiver.
 */
export const parseDecimalInput = (text) => {
  const input = text.replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC')).trim();
  if (input === '') return { error: 'Enter a number.' };
  if (FRACTION_PATTERN.test(input)) return { error: 'Use a decimal, like 0.5, not a fraction.' };
  if (NEGATIVE_PATTERN.test(input)) return { error: 'Enter a number above 0.' };
  if (AMBIGUOUS_COMMA_PATTERN.test(input)) {
    return { error: 'Leave out the comma, or use a point for a decimal.' };
  }
  if (!DECIMAL_PATTERN.test(input)) return { error: 'Enter just the number, in digits.' };
  return { value: Number(input.replace(',', '.')) };
};

/** Returns a message if `value` has more than `maxCount` decimal places, or else null. */
export const getDecimalPlacesError = (value, maxCount) =>
  Number(value.toFixed(maxCount)) === value
    ? null
    : `Use up to ${maxCount} digits after the decimal point.`;
