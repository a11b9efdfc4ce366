import { capitalizeFirstLetter } from './text';

const UNITS = { us: { symbol: 'mi', lengthKm: 1.609344 }, metric: { symbol: 'km', lengthKm: 1 } };
const MIN_WHOLE_NUMBER_DISTANCE = 10;

/** Returns a whole number of miles or kilometers: "16 mi". */
export const formatWholeDistance = (distanceKm, unitSystem) => {
  const { symbol, lengthKm } = UNITS[unitSystem];
  const distance = Math.max(1, Math.round(distanceKm / lengthKm));
  return `${distance.toLocaleString('en-US')}\u00A0${symbol}`;
};

/** Returns "0.6 mi", or "about 2 mi" for a place that is located only by its zip code. */
export const formatDistance = ({ distanceKm, isApproximate }, unitSystem) => {
  if (isApproximate) return `about\u00A0${formatWholeDistance(distanceKm, unitSystem)}`;
  const { symbol, lengthKm } = UNITS[unitSystem];
  const distance = Math.max(0.1, distanceKm / lengthKm).toFixed(1);
  return Number(distance) < MIN_WHOLE_NUMBER_DISTANCE
    ? `${distance}\u00A0${symbol}`
    : formatWholeDistance(distanceKm, unitSystem);
};

/** Returns "0.6 mi away" or "About 2 mi away". */
export const formatDistanceAway = (place, unitSystem) =>
  `${capitalizeFirstLetter(formatDistance(place, unitSystem))} away`;
