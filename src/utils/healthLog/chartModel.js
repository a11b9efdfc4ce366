// The content of the temperature chart, which the screen and the PDF each draw.
import { millisecondsInDay } from 'date-fns/constants';

import { formatCalendarDate, getCalendarDate } from '../dateFormat';
import { addCalendarDays, convertToInstant } from '../doses/calendar';
import { convertTemperature, THRESHOLDS } from './temperature';

// The vertical axis covers at least this range, so that small changes do not look large.
const MIN_AXIS_RANGES = { F: [98, 103], C: [36, 39] };
// A fraction of the temperature range.
const DOSE_ROW_HEIGHT = 0.09;
// The lengths are coprime, which gives 12 different markers. Colors are theme color names.
const MARKER_SHAPES = ['diamond', 'square', 'circle'];
const MARKER_COLORS = ['primary', 'success', 'tertiary', 'neutral'];

const listMidnightTicks = ({ start, end, dayCount }, timeZone) => {
  const [stepDays, pattern] = dayCount > 7 ? [7, 'M/d'] : [1, 'EEE'];
  const lastDate = getCalendarDate(end, timeZone);
  return Array.from({ length: Math.ceil(dayCount / stepDays) }, (_, index) => {
    const date = addCalendarDays(lastDate, -index * stepDays);
    return {
      time: convertToInstant(date, '00:00', timeZone),
      label: formatCalendarDate(date, pattern),
    };
  }).filter(({ time }) => time >= start);
};

/** A line across more than a day without a reading would suggest values that nobody measured. */
const splitAtGaps = (points) => {
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || point.time - points[index - 1].time > millisecondsInDay) segments.push([]);
    segments.at(-1).push(point);
  });
  return segments;
};

/** Returns a row of markers under the temperatures for each medication, as-needed ones first. */
const listDoseRows = (doses, { minDegrees, rowHeight }) =>
  [...new Set(doses.map((dose) => dose.medication))]
    .sort((first, second) => second.isAsNeeded - first.isAsNeeded)
    .map((medication, index) => ({
      id: medication.id,
      label: medication.displayName,
      shape: MARKER_SHAPES[index % MARKER_SHAPES.length],
      color: MARKER_COLORS[index % MARKER_COLORS.length],
      yValue: minDegrees - (index + 1) * rowHeight,
      times: doses
        .filter((dose) => dose.medication === medication)
        .map((dose) => new Date(dose.actedAt)),
    }));

/** Times are Dates, and vertical values are degrees in `unit`. */
export const buildChartModel = (timeline, { unit, timeZone }) => {
  const points = timeline.readings.map(({ observedAt, temperature }) => ({
    time: new Date(observedAt),
    degrees: convertTemperature(temperature, unit).degrees,
  }));
  const axisValues = [...MIN_AXIS_RANGES[unit], ...points.map((point) => point.degrees)];
  const minDegrees = Math.floor(Math.min(...axisValues));
  const maxDegrees = Math.ceil(Math.max(...axisValues));
  const rowHeight = (maxDegrees - minDegrees) * DOSE_ROW_HEIGHT;
  const doseRows = listDoseRows(timeline.givenDoses, { minDegrees, rowHeight });

  return {
    xDomain: [timeline.start, timeline.end],
    yDomain: [(doseRows.at(-1)?.yValue ?? minDegrees) - rowHeight, maxDegrees],
    minDegrees,
    feverThreshold: { degrees: THRESHOLDS.fever[unit], unit },
    ticks: listMidnightTicks(timeline, timeZone),
    segments: splitAtGaps(points),
    doseRows,
  };
};
