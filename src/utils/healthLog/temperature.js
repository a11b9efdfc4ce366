// A temperature is `{ degrees, unit }`, as it was typed. `unit` is `F` or `C`.

// Each pair is exactly equal, so a comparison needs no conversion and no rounding.
export const THRESHOLDS = {
  low: { F: 96.8, C: 36 },
  fever: { F: 100.4, C: 38 },
  high: { F: 102.2, C: 39 },
  veryHigh: { F: 104, C: 40 },
};

export const getTemperatureUnit = (unitSystem) => (unitSystem === 'metric' ? 'C' : 'F');

export const getOtherUnit = (unit) => (unit === 'F' ? 'C' : 'F');

export const isFever = ({ degrees, unit }) => degrees >= THRESHOLDS.fever[unit];

/** Returns `low`, `normal`, `fever`, `high` or `veryHigh`. */
export const classifyTemperature = ({ degrees, unit }) => {
  if (degrees > THRESHOLDS.veryHigh[unit]) return 'veryHigh';
  if (degrees >= THRESHOLDS.high[unit]) return 'high';
  if (isFever({ degrees, unit })) return 'fever';
  return degrees < THRESHOLDS.low[unit] ? 'low' : 'normal';
};

/** Rounds to the nearest tenth of a degree that is on the same side of every threshold. */
export const convertTemperature = (temperature, unit) => {
  if (temperature.unit === unit) return temperature;
  const exactDegrees =
    unit === 'F' ? temperature.degrees * 1.8 + 32 : (temperature.degrees - 32) / 1.8;
  return [Math.round, Math.floor, Math.ceil]
    .map((roundNumber) => ({ degrees: roundNumber(exactDegrees * 10) / 10, unit }))
    .find((candidate) => classifyTemperature(candidate) === classifyTemperature(temperature));
};

/** Returns "101.0 °F" or "37.95 °C", with a no-break space. */
export const formatTemperature = ({ degrees, unit }) =>
  `${Number.isInteger(degrees) ? degrees.toFixed(1) : degrees}\u00A0°${unit}`;

/** Returns the entry of `readings` with the highest temperature, or undefined if it is empty. */
export const findHighestReading = (readings) => {
  const getFahrenheit = ({ temperature }) => convertTemperature(temperature, 'F').degrees;
  return [...readings].sort((first, second) => getFahrenheit(second) - getFahrenheit(first))[0];
};
