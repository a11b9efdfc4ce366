import { millisecondsInDay } from 'date-fns/constants';

import { getCalendarDate } from '../dateFormat';

/** Returns a copy of `items`, oldest first. */
export const sortByObservedAt = (items) =>
  [...items].sort((first, second) => Date.parse(first.observedAt) - Date.parse(second.observedAt));

/** A queued entry gets `isUnsent`, and `refusalMessage` if the server has refused it. */
export const applyEntryOperations = (entries, operations) => {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { type, record, isSent, refusalMessage } of operations) {
    if (type === 'delete') entriesById.delete(record.id);
    else entriesById.set(record.id, { ...record, isUnsent: !isSent, refusalMessage });
  }
  return sortByObservedAt([...entriesById.values()]);
};

export const getPeriodStart = (dayCount, now) => new Date(now - dayCount * millisecondsInDay);

const convertDoseToItem = (dose) => {
  const { id, actedAt, recordedBy, isUnsent, refusalMessage } = dose;
  return { id, observedAt: actedAt, recordedBy, isUnsent, refusalMessage, dose };
};

/**
 * Returns the last `dayCount` times 24 hours of a health log. `items` are oldest first, and each
 * has a `temperature`, a `symptomCheck` or a `dose`. `readings` are those with a temperature.
 */
export const buildTimeline = ({ entries, doseRecords }, { dayCount, now }) => {
  const start = getPeriodStart(dayCount, now);
  const items = sortByObservedAt([...entries, ...doseRecords.map(convertDoseToItem)]).filter(
    (item) => new Date(item.observedAt) >= start,
  );
  return {
    start,
    // An item can be later than `now`, which advances in steps and differs between phones.
    end: new Date(Math.max(now, new Date(items.at(-1)?.observedAt ?? now))),
    dayCount,
    items,
    readings: items.filter((item) => item.temperature),
    checks: items.filter((item) => item.symptomCheck),
    givenDoses: items.filter((item) => item.dose?.status === 'taken').map((item) => item.dose),
  };
};

/** Returns `{ date, items }` for each date in `timeZone`. Dates and items are newest first. */
export const groupItemsByDate = (items, timeZone) => {
  const days = [];
  for (const item of [...items].reverse()) {
    const date = getCalendarDate(item.observedAt, timeZone);
    if (days.at(-1)?.date !== date) days.push({ date, items: [] });
    days.at(-1).items.push(item);
  }
  return days;
};
