import { formatDrugName } from './drugNames';
import { compareTitles } from './text';

/** Identifies an item by its target, because it has no `id` until the server confirms it. */
export const getTargetKey = ({ type, refId }) => `${type}:${refId}`;

export const findSavedItem = (items, target) =>
  items.find((item) => getTargetKey(item) === getTargetKey(target));

/** Returns `items` with `item` at the start if `isSaved`, and without it otherwise. */
export const applySavedChange = (items, { item, isSaved }) => {
  const otherItems = items.filter((other) => getTargetKey(other) !== getTargetKey(item));
  return isSaved ? [item, ...otherItems] : otherItems;
};

/** Sorts by title, so that Undo returns an item to its previous index. */
export const listItemsOfType = (items, type) =>
  items.filter((item) => item.type === type).sort(compareTitles);

export const formatSavedTitle = ({ type, title }) =>
  type === 'drug' ? formatDrugName(title) : title;
