const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const renderValue = (value) => {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/**
 * A template tag that returns `{ markup }`. It escapes every value other than its own results.
 * As in JSX, arrays are concatenated, and null, undefined and false are omitted.
 */
export const html = (strings, ...values) => ({
  markup: strings.map((string, index) => string + renderValue(values[index])).join(''),
});
