import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildKeptCheck, buildReading } from '../../../dev/api-server/fixtures/healthLog';
import { buildDoseRecord, buildMedication } from '../../../dev/api-server/fixtures/medications';
import { buildVisitSummary } from './visitSummary';

const now = new Date('2027-01-09T17:00:00Z');

const renderSummary = ({ dayCount = 3, ...overrides }) => {
  const baby = buildBaby({ birthDate: '2026-06-01' });
  const healthLog = { baby, entries: [], medications: [], doseRecords: [], ...overrides };
  return buildVisitSummary(healthLog, { dayCount, unit: 'F', now }).html.replace(/\s+/g, ' ');
};

const buildDose = (medication, overrides) =>
  buildDoseRecord(medication, { medication, actedAt: '2027-01-09T13:05:00Z', ...overrides });

const buildReadings = (...hourOffsets) =>
  hourOffsets.map((hoursAgo) => buildReading({ hoursAgo, now, note: `note-${hoursAgo}` }));

test.each([
  ['age', '7 months'],
  ['weight', '8 kg (17 lb 10 oz)'],
  ['medication schedule', '8:00 AM and 8:00 PM'],
  ['dose time', 'Sat, Jan 9, 8:05 AM'],
  ['temperature', '101.2 °F (38.4 °C)'],
  ['symptoms', 'Cough'],
])('the summary has the %s', (_, expectedText) => {
  const medication = buildMedication();
  const entries = [buildReading({ now }), buildKeptCheck({ now })];

  const summary = renderSummary({
    entries,
    medications: [medication],
    doseRecords: [buildDose(medication)],
  });

  expect(summary).toContain(expectedText);
});

test('all typed text is escaped', () => {
  const text = '<img src="x">&';
  const medication = buildMedication({ displayName: text, strength: text });
  const recordedBy = { displayName: text };

  const summary = renderSummary({
    baby: buildBaby({ nickname: text }),
    entries: [
      buildReading({ now, note: text, recordedBy }),
      buildKeptCheck({ now, symptomNames: [text] }),
    ],
    medications: [medication],
    doseRecords: [buildDose(medication, { recordedBy })],
  });

  expect(summary).toContain('&lt;img src=&quot;x&quot;&gt;&amp;');
  expect(summary).not.toContain('<img');
});

test.each([
  [3, ['note-72']],
  [7, ['note-73', 'note-72']],
  [30, ['note-720', 'note-73', 'note-72']],
])('a summary of %s days lists only that period', (dayCount, expectedNotes) => {
  const summary = renderSummary({ dayCount, entries: buildReadings(721, 720, 73, 72) });

  expect(summary.match(/note-\d+/g)).toEqual(expectedNotes);
});

test('an ended medication is not listed as current', () => {
  const medications = [buildMedication({ endDate: '2027-01-08' })];

  expect(renderSummary({ medications })).not.toContain('Amoxicillin');
});

test('the chart spaces readings by elapsed time', () => {
  const summary = renderSummary({ entries: buildReadings(24, 6, 0) });

  const points = summary.match(/points="(.*?)"/)[1].split(' ');
  const [firstX, secondX, thirdX] = points.map((point) => Number(point.split(',')[0]));
  expect((secondX - firstX) / (thirdX - secondX)).toBeCloseTo(3, 1);
});

test('the chart line breaks at a gap of more than a day', () => {
  const summary = renderSummary({ entries: buildReadings(60, 50, 6, 0) });

  expect(summary.match(/<polyline/g)).toHaveLength(2);
});
