const QUANTITY_PATTERN = /(\d) (°[FC]|cm|mcg|mg|mL|units|(?:minute|hour|day|week|month|year)s?)\b/g;

/** Returns "1 dose" or "2 doses". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** Joins the parts that have a value: "Pediatrician · 0.6 mi". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');

/** Returns "a", "a and b" or "a, b and c". */
export const formatList = (items, conjunction = 'and') =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;

export const capitalizeFirstLetter = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Puts a no-break space in "5 mL" or "3 months", so that no line ends between the two. */
export const bindUnitsToNumbers = (text) => text.replace(QUANTITY_PATTERN, '$1\u00A0$2');

/** Separates `names` with commas, or with semicolons if one of them contains a comma. */
export const joinNames = (names) =>
  names.join(names.some((name) => name.includes(',')) ? '; ' : ', ');

// On Hermes, localeCompare creates a native collator for each call.
const TITLE_COLLATOR = new Intl.Collator('en');

export const compareTitles = (first, second) => TITLE_COLLATOR.compare(first.title, second.title);
