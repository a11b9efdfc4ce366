import { lightTheme } from '../../constants/theme';
import { html } from '../html';
import { formatTemperature } from './temperature';

const { colors } = lightTheme;
const VIEW_BOX = '0 0 700 236';
const PLOT = { left: 46, right: 684, top: 10, bottom: 214 };
const MARKER_PATHS = {
  circle: 'M-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  diamond: 'M0-5 5 0 0 5-5 0Z',
  square: 'M-4-4H4V4H-4Z',
};

const createScale =
  ([domainStart, domainEnd], rangeStart, rangeEnd) =>
  (value) =>
    Math.round(
      rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart),
    );

const renderMarker = ({ shape, color }, x, y) =>
  html`<path
    d="${MARKER_PATHS[shape]}"
    transform="translate(${x} ${y})"
    fill="${colors[color]}"
  />`;

const renderLegend = ({ feverThreshold, doseRows }) => {
  const doseLabels = doseRows.map(
    (row) =>
      html`<span><svg width="12" height="10">${renderMarker(row, 5, 5)}</svg> ${row.label}</span>`,
  );
  return html`<p class="legend">
    <span>Dashed line: ${formatTemperature(feverThreshold)}</span>${doseLabels}
  </p>`;
};

/** Draws a buildChartModel result as inline SVG, which prints without a script or a network. */
export const renderSummaryChart = (model) => {
  const { xDomain, yDomain, minDegrees, feverThreshold, ticks, segments, doseRows } = model;
  const getX = createScale(xDomain, PLOT.left, PLOT.right);
  const getY = createScale(yDomain, PLOT.bottom, PLOT.top);
  const getHorizontalPath = (degrees) => `M${PLOT.left} ${getY(degrees)}H${PLOT.right}`;
  const axisDegrees = Array.from(
    { length: yDomain[1] - minDegrees + 1 },
    (_, index) => minDegrees + index,
  );

  const yAxis = axisDegrees.map((degrees) => [
    html`<path d="${getHorizontalPath(degrees)}" class="grid" />`,
    html`<text x="0" y="${getY(degrees) + 4}">${degrees} °${feverThreshold.unit}</text>`,
  ]);
  const xAxis = ticks.map(({ time, label }) => [
    html`<path d="M${getX(time)} ${PLOT.top}V${PLOT.bottom}" class="grid" />`,
    html`<text x="${getX(time)}" y="${PLOT.bottom + 16}" text-anchor="middle">${label}</text>`,
  ]);
  const feverLine = html`<path
    d="${getHorizontalPath(feverThreshold.degrees)}"
    class="threshold"
  />`;
  const lines = segments.map((points) => {
    const coordinates = points.map(({ time, degrees }) => [getX(time), getY(degrees)]);
    return [
      html`<polyline points="${coordinates.join(' ')}" />`,
      coordinates.map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="3" />`),
    ];
  });
  const doseMarkers = doseRows.map((row) =>
    row.times.map((time) => renderMarker(row, getX(time), getY(row.yValue))),
  );

  return html`<figure>
    <svg viewBox="${VIEW_BOX}">${[yAxis, xAxis, feverLine, lines, doseMarkers]}</svg>
    ${renderLegend(model)}
  </figure>`;
};
