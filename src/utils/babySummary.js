import { formatAge } from './babyAge';
import { getCalendarDate } from './dateFormat';
import { joinDetails } from './text';
import { formatWeight } from './weight';

/** Returns "7 months · 17 lb 10 oz". */
export const formatBabySummary = (baby, { currentTime, unitSystem }) =>
  joinDetails(
    formatAge(baby.birthDate, getCalendarDate(currentTime, baby.timeZone)),
    baby.weightKg && formatWeight(baby.weightKg, unitSystem),
  );
