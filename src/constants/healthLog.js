export const MAX_NOTE_LENGTH = 300;

export const MAX_PERIOD_DAY_COUNT = 30;

export const PERIOD_OPTIONS = [3, 7, MAX_PERIOD_DAY_COUNT].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export const METHOD_LABELS = {
  rectal: 'Rectal',
  forehead: 'Forehead',
  ear: 'Ear',
  armpit: 'Armpit',
};

/** The keys are the results of classifyTemperature. */
export const TEMPERATURE_LEVELS = {
  low: { label: 'Low', icon: 'thermometer-low', tone: 'warning' },
  normal: { label: 'No fever', icon: 'thermometer', tone: 'success' },
  fever: { label: 'Fever', icon: 'thermometer', tone: 'warning' },
  high: { label: 'High fever', icon: 'thermometer-high', tone: 'danger' },
  veryHigh: { label: 'Very high fever', icon: 'thermometer-high', tone: 'danger' },
};
