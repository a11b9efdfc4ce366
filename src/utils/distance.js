const UNITS = { us: { symbol: 'mi', lengthKm: 1.609344 }, metric: { symbol: 'km', lengthKm: 1 } };
const MIN_WHOLE_NUMBER_DISTANCE = 10;
const WHOLE_NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Returns a whole number of miles or kilometers: "16 mi". */
export const formatWholeDistance = (distanceKm, unitSystem) => {
  const { symbol, lengthKm } = UNITS[unitSystem];
  return `${WHOLE_NUMBER_FORMAT.format(Math.round(distanceKm / lengthKm))}\u00A0${symbol}`;
};

const roundsToZero = ({ distanceKm, isApproximate }, unitSystem) =>
  isApproximate && Math.round(distanceKm / UNITS[unitSystem].lengthKm) === 0;

/** Returns "0.6 mi", or "About 2 mi" or "Nearby" for a place located only by its zip code. */
export const formatDistance = (place, unitSystem) => {
  if (roundsToZero(place, unitSystem)) return 'Nearby';
  const wholeDistance = formatWholeDistance(place.distanceKm, unitSystem);
  if (place.isApproximate) return `About\u00A0${wholeDistance}`;
  const { symbol, lengthKm } = UNITS[unitSystem];
  const distance = Math.max(0.1, place.distanceKm / lengthKm).toFixed(1);
  return Number(distance) < MIN_WHOLE_NUMBER_DISTANCE
    ? `${distance}\u00A0${symbol}`
    : wholeDistance;
};

/** Returns "0.6 mi away", "About 2 mi away" or "Nearby". */
export const formatDistanceAway = (place, unitSystem) =>
  roundsToZero(place, unitSystem) ? 'Nearby' : `${formatDistance(place, unitSystem)} away`;
