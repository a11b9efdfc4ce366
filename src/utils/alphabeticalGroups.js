import { compareTitles } from './text';

/** Returns `{ letter, rows }` for each first letter of the rows' titles, from A to Z. */
export const groupByFirstLetter = (rows) => {
  const groups = new Map();
  for (const row of [...rows].sort(compareTitles)) {
    const letter = row.title.charAt(0).toUpperCase();
    if (!groups.has(letter)) groups.set(letter, { letter, rows: [] });
    groups.get(letter).rows.push(row);
  }
  return [...groups.values()];
};
