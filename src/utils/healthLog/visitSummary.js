import { METHOD_LABELS } from '../../constants/healthLog';
import { formatAge } from '../babyAge';
import { formatCalendarDate, formatDate, formatTime, getCalendarDate } from '../dateFormat';
import { formatDose } from '../doseFormat';
import { formatTimeZone } from '../doses/calendar';
import { getMedicationState } from '../doses/course';
import { formatCourseDay, formatTimes } from '../doses/doseText';
import { html } from '../html';
import { joinDetails } from '../text';
import { formatWeight } from '../weight';
import { buildChartModel } from './chartModel';
import { formatCheckAdvice, formatFeverDuration, formatSymptomNames } from './entryText';
import { countFeverHours, findFeverEpisode } from './feverEpisode';
import { renderSummaryChart } from './summaryChart';
import { SUMMARY_STYLES } from './summaryStyles';
import {
  classifyTemperature,
  convertTemperature,
  findHighestReading,
  formatTemperature,
  getOtherUnit,
} from './temperature';
import { buildTimeline } from './timeline';

const formatDateTime = (instant, timeZone) =>
  `${formatDate(instant, 'EEE, MMM d', timeZone)}, ${formatTime(instant, timeZone)}`;

const formatInBothUnits = (temperature) => {
  const converted = convertTemperature(temperature, getOtherUnit(temperature.unit));
  return `${formatTemperature(temperature)} (${formatTemperature(converted)})`;
};

const formatProduct = ({ displayName, strength }) => joinDetails(displayName, strength);

/** `columnWidths` maps each column's heading to its width in percent. */
const renderTable = ({ title, columnWidths, rows }) => {
  if (rows.length === 0)
    return html`<h2>${title}</h2>
      <p>None recorded.</p>`;
  const headings = Object.entries(columnWidths).map(
    ([heading, width]) => html`<th width="${width}%">${heading}</th>`,
  );
  const renderCell = (cell) => html`<td>${cell}</td>`;
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map(renderCell)}
    </tr>`;
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>`;
};

const renderHeader = ({ nickname, birthDate, weightKg, timeZone }, timeline, today) => {
  const age = `${formatAge(birthDate, today)} (born ${formatCalendarDate(birthDate)})`;
  const weight = weightKg
    ? `${formatWeight(weightKg, 'metric')} (${formatWeight(weightKg, 'us')})`
    : 'not recorded';
  const period = [timeline.start, timeline.end].map((time) => formatDateTime(time, timeZone));
  return html`<header>
    <h1>Visit summary for ${nickname}</h1>
    <p><b>Age:</b> ${age} · <b>Weight:</b> ${weight}</p>
    <p>
      <b>Last ${timeline.dayCount} days:</b> ${period.join(' to ')} (${formatTimeZone(timeZone)})
    </p>
  </header>`;
};

const renderOverview = ({ timeline, episode, unit, timeZone }) => {
  const { readings } = timeline;
  const describeReading = ({ temperature, observedAt }) =>
    `${formatInBothUnits(temperature)} on ${formatDateTime(observedAt, timeZone)}`;
  const duration = formatFeverDuration(countFeverHours(episode));
  const fever =
    duration && `${duration}, first logged on ${formatDateTime(episode[0].observedAt, timeZone)}`;
  return html`<h2>Temperature and doses</h2>
    ${fever && html`<p><b>Fever:</b> ${fever}</p>`}
    <p><b>Highest:</b> ${describeReading(findHighestReading(readings))}</p>
    <p><b>Latest:</b> ${describeReading(readings.at(-1))}</p>
    ${renderSummaryChart(buildChartModel(timeline, { unit, timeZone }))}`;
};

const renderMedications = (medications, { givenDoses }, today) =>
  renderTable({
    title: 'Current medications',
    columnWidths: { Medication: 31, Dose: 11, Schedule: 24, Started: 22, 'Doses given': 12 },
    rows: medications
      .filter((medication) => getMedicationState(medication, today) === 'active')
      .map((medication) => [
        formatProduct(medication),
        formatDose(medication.doseAmount, medication.doseUnit),
        formatTimes(medication),
        joinDetails(
          formatCalendarDate(medication.startDate, 'M/d/yy'),
          formatCourseDay(medication, today),
        ),
        givenDoses.filter((dose) => dose.medicationId === medication.id).length,
      ]),
  });

const renderChecks = ({ checks }, timeZone) =>
  renderTable({
    title: 'Symptoms',
    columnWidths: { Time: 23, 'Reported symptoms': 47, 'Advice shown by the app': 30 },
    rows: checks.map(({ observedAt, symptomCheck }) => [
      formatDateTime(observedAt, timeZone),
      formatSymptomNames(symptomCheck),
      formatCheckAdvice(symptomCheck),
    ]),
  });

const renderTemperature = (temperature) => {
  const text = formatInBothUnits(temperature);
  return classifyTemperature(temperature) === 'normal' ? text : html`<b>${text}</b>`;
};

const renderReadings = ({ readings }, timeZone) =>
  renderTable({
    title: 'Temperatures',
    columnWidths: { Time: 23, 'Reading (bold: fever or low)': 23, Method: 11, Note: 31, By: 12 },
    rows: readings.map(({ observedAt, temperature, note, recordedBy }) => [
      formatDateTime(observedAt, timeZone),
      renderTemperature(temperature),
      METHOD_LABELS[temperature.method],
      note,
      recordedBy?.displayName,
    ]),
  });

const renderDoses = ({ items }, timeZone) =>
  renderTable({
    title: 'Doses',
    columnWidths: { Time: 23, Medication: 47, Given: 18, By: 12 },
    rows: items
      .filter((item) => item.dose)
      .map(({ dose }) => [
        formatDateTime(dose.actedAt, timeZone),
        formatProduct(dose.medication),
        dose.status === 'taken' ? formatDose(dose.doseAmount, dose.doseUnit) : 'Skipped',
        dose.recordedBy?.displayName,
      ]),
  });

/** Returns `{ html, fileName }` for the PDF service. `unit` is the unit of the chart. */
export const buildVisitSummary = (healthLog, { dayCount, unit, now }) => {
  const { baby, entries, medications } = healthLog;
  const { timeZone } = baby;
  const today = getCalendarDate(now, timeZone);
  const timeline = buildTimeline(healthLog, { dayCount, now });
  const episode = findFeverEpisode(entries, now);
  const sections = [
    renderHeader(baby, timeline, today),
    timeline.readings.length > 0 && renderOverview({ timeline, episode, unit, timeZone }),
    renderMedications(medications, timeline, today),
    renderChecks(timeline, timeZone),
    renderReadings(timeline, timeZone),
    renderDoses(timeline, timeZone),
  ];
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Visit summary for ${baby.nickname}</title>
        ${SUMMARY_STYLES}
      </head>
      <body>
        ${sections}
        <footer>
          Made with Tendling on ${formatCalendarDate(today)} from what caregivers entered. It is not
          a medical record or a diagnosis.
        </footer>
      </body>
    </html>`;
  return { html: markup, fileName: `visit-summary-${today}.pdf` };
};
