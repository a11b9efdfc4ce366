import { formatDistance } from './distance';

test.each([
  [{ distanceKm: 1 }, 'us', '0.6 mi'],
  [{ distanceKm: 0 }, 'us', '0.1 mi'],
  [{ distanceKm: 16.05 }, 'us', '10 mi'],
  [{ distanceKm: 3200 }, 'us', '1,988 mi'],
  [{ distanceKm: 1 }, 'metric', '1.0 km'],
  [{ distanceKm: 3.4, isApproximate: true }, 'us', 'About 2 mi'],
  [{ distanceKm: 0.9, isApproximate: true }, 'us', 'About 1 mi'],
  [{ distanceKm: 0.7, isApproximate: true }, 'us', 'Nearby'],
])('formats %j in %s units as %s', (place, unitSystem, expectedText) => {
  expect(formatDistance(place, unitSystem)).toBe(expectedText.replaceAll(' ', '\u00A0'));
});
