// Adds padding for the markers at the edges.
const SPAN_FACTOR = 1.6;
// A marker is anchored at its bottom, so the north edge needs more padding.
const NORTHWARD_SHIFT = 0.08;
const MIN_SPAN_DEGREES = 0.02;
const MAX_SPAN_DEGREES = 80;

const calculateAxis = (values) => {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max((max - min) * SPAN_FACTOR, MIN_SPAN_DEGREES);
  return { center: (min + max) / 2, span: Math.min(span, MAX_SPAN_DEGREES) };
};

/** Returns the map region that contains `points`, each `{ lat, lng }`. */
export const calculateRegion = (points) => {
  const latitude = calculateAxis(points.map((point) => point.lat));
  const longitude = calculateAxis(points.map((point) => point.lng));
  return {
    latitude: latitude.center + latitude.span * NORTHWARD_SHIFT,
    longitude: longitude.center,
    latitudeDelta: latitude.span,
    longitudeDelta: longitude.span,
  };
};
