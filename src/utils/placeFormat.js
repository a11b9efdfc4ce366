import { PLACE_KINDS } from '../constants/places';
import { SPECIALTY_LABELS } from '../constants/specialties';
import { formatClockTime } from './dateFormat';
import { joinDetails } from './text';

// The comma before "Austin, TX 78701".
const CITY_SEPARATOR = /, (?=[^,]+, [^,]+$)/;

/** Returns a doctor's specialties, or the kind of any other place. */
export const formatCategory = (place) =>
  joinDetails(...place.specialties.map((specialty) => SPECIALTY_LABELS[specialty])) ||
  PLACE_KINDS[place.kind].label;

/** Puts the city, state and zip code on a second line. */
export const formatAddress = (address) => address.replace(CITY_SEPARATOR, '\n');

export const getStreet = (address) => address.split(CITY_SEPARATOR)[0];

const formatPeriod = ({ opens, closes }) =>
  opens === '00:00' && closes === '00:00'
    ? 'Open 24 hours'
    : `${formatClockTime(opens)} – ${formatClockTime(closes)}`;

/** Returns one line for each opening period of `weekday`, where Monday is 0. */
export const formatDayHours = (hours, weekday) =>
  hours
    .filter((period) => period.weekday === weekday)
    .map(formatPeriod)
    .join('\n') || 'Closed';
