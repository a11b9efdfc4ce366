import { buildReading } from '../../../dev/api-server/fixtures/healthLog';
import {
  classifyTemperature,
  convertTemperature,
  findHighestReading,
  getOtherUnit,
} from './temperature';

test.each([
  [96.79, 35.99, 'low'],
  [96.8, 36, 'normal'],
  [100.39, 37.99, 'normal'],
  [100.4, 38, 'fever'],
  [102.19, 38.99, 'fever'],
  [102.2, 39, 'high'],
  [104, 40, 'high'],
  [104.01, 40.01, 'veryHigh'],
])('%s °F and %s °C are %s', (fahrenheit, celsius, expectedLevel) => {
  expect(classifyTemperature({ degrees: fahrenheit, unit: 'F' })).toBe(expectedLevel);
  expect(classifyTemperature({ degrees: celsius, unit: 'C' })).toBe(expectedLevel);
});

test.each([
  [38, 'C', 100.4],
  [37.99, 'C', 100.3],
  [100.4, 'F', 38],
  [101, 'F', 38.3],
  [104.05, 'F', 40.1],
])('%s °%s converts to %s', (degrees, unit, expectedDegrees) => {
  expect(convertTemperature({ degrees, unit }, getOtherUnit(unit)).degrees).toBe(expectedDegrees);
});

test.each(['F', 'C'])('no conversion from °%s crosses a threshold', (unit) => {
  const temperatures = Array.from({ length: 12_000 }, (_, index) => ({
    degrees: index / 100,
    unit,
  }));

  const converted = temperatures.map((temperature) =>
    convertTemperature(temperature, getOtherUnit(unit)),
  );

  expect(converted.map(classifyTemperature)).toEqual(temperatures.map(classifyTemperature));
});

test('the highest reading is found across units', () => {
  const celsiusReading = buildReading({ degrees: 39, unit: 'C' });

  expect(findHighestReading([buildReading({ degrees: 101 }), celsiusReading])).toBe(celsiusReading);
});
