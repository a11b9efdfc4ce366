import { formatDose } from '../doseFormat';
import { formatTimes } from '../doses/doseText';
import { joinDetails } from '../text';

const PRESCRIPTION_FIELDS = [
  'doseAmount',
  'doseUnit',
  'strength',
  'times',
  'startDate',
  'endDate',
  'minIntervalHours',
  'maxDosesPerDay',
  'instructions',
];

/** The save sends every field, so it would revert a change made since the form was opened. */
export const checkConcurrentEdit = ({ medication, initialMedication, savedMedication }) => {
  if (!savedMedication) return null;
  const wouldOverwrite = (name) =>
    [initialMedication, medication].every(
      (version) => String(version[name]) !== String(savedMedication[name]),
    );
  if (!PRESCRIPTION_FIELDS.some(wouldOverwrite)) return null;

  const { doseAmount, doseUnit } = savedMedication;
  const summary = joinDetails(formatDose(doseAmount, doseUnit), formatTimes(savedMedication));
  return {
    level: 'serious',
    title: 'This medication has a newer version',
    message: `It was changed to: ${summary}. Saving replaces that version, with its dates and instructions. To keep it, go back and discard your changes.`,
  };
};
