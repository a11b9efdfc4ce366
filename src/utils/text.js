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
