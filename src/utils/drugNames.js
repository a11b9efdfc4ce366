import { capitalizeFirstLetter } from './text';

/** Capitalizes an RxNorm name, and keeps the slash of a combination off the start of a line. */
export const formatDrugName = (name) => capitalizeFirstLetter(name).replace(/ \//g, '\u00A0/');

/** Returns the brand or synonym that a search row matched, or null if it matched the drug's name. */
export const getMatchedAlias = ({ name, matchedName }) =>
  matchedName && matchedName !== name ? matchedName : null;

/** Returns the name by which the caregiver found `drug`. */
export const getEnteredName = (drug) => formatDrugName(getMatchedAlias(drug) ?? drug.name);
