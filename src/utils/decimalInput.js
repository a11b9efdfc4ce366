const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" is one thousand in the US, and one where the comma is the decimal separator.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
// NFKC normalization turns "½" into "1", the fraction slash U+2044, and "2".
const FRACTION_PATTERN = /[/\u2044]/;
const NEGATIVE_PATTERN = /^[-\u2212\u2013]/;

/**
 * Parses a number of zero or more, with a point or a comma as the decimal separator. Returns
 * `{ value }`, or `{ error }` with a message for the caregiver.
 */
export const parseDecimalInput = (text) => {
  const input = text.normalize('NFKC').trim();
  if (input === '') return { error: 'Enter a number.' };
  if (FRACTION_PATTERN.test(input)) return { error: 'Use a decimal, like 0.5, not a fraction.' };
  if (NEGATIVE_PATTERN.test(input)) return { error: 'Enter a number above 0.' };
  if (AMBIGUOUS_COMMA_PATTERN.test(input)) {
    return { error: 'Leave out the comma, or use a point for a decimal.' };
  }
  if (!DECIMAL_PATTERN.test(input)) return { error: 'Enter just the number, in digits.' };
  return { value: Number(input.replace(',', '.')) };
};
