// About 110 m: enough to sort by distance, but not to identify a home.
const COORDINATE_DECIMAL_COUNT = 3;
const MAX_POSITION_AGE_MS = 5 * 60_000;

const roundCoordinate = (degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

export const buildDeviceLocation = ({ lat, lng }) => ({
  label: 'My location',
  lat: roundCoordinate(lat),
  lng: roundCoordinate(lng),
  locatedAt: Date.now(),
});

/** Returns true for a device position older than MAX_POSITION_AGE_MS. Typed ones never expire. */
export const isPositionStale = (location) =>
  Boolean(location?.locatedAt) && Date.now() - location.locatedAt > MAX_POSITION_AGE_MS;

/** Returns "you" or "Austin, TX", to follow a word such as "near". */
export const formatOrigin = (location) => (location.locatedAt ? 'you' : location.label);

/** Returns the error message for trimmed `text`, or null. */
export const validateLocationText = (text) => {
  if (text === '') return 'Type a zip code or city, or use your location.';
  const isNumber = /^[\d\s-]+$/.test(text);
  return isNumber && !/^\d{5}$/.test(text) ? 'A zip code must be exactly 5 digits.' : null;
};
