import { formatTime, getCalendarDate } from '../../utils/dateFormat';
import {
  formatCourseDay,
  formatDoseTitle,
  formatRecordSummary,
  formatTimeAndDay,
} from '../../utils/doses/doseText';
import { memoizeByValue } from '../../utils/memoizeByValue';
import { joinDetails } from '../../utils/text';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import DoseStatusBadge from './DoseStatusBadge';
import MedicationListRow from './MedicationListRow';

/** A dose in the schedule of `date`. A due dose has its buttons under it. */
const ScheduledDoseRow = ({ dose, date, viewer, onSelect, onMarkTaken, onSkip }) => {
  const { medication, record, timestamp } = dose;
  const doseDate = getCalendarDate(timestamp, viewer.timeZone);
  const time =
    doseDate === date
      ? formatTime(timestamp, viewer.timeZone)
      : formatTimeAndDay(timestamp, viewer);
  const note = record ? formatRecordSummary(dose, viewer) : medication.instructions;
  return (
    <>
      <MedicationListRow
        medication={medication}
        title={formatDoseTitle(dose)}
        subtitle={joinDetails(time, formatCourseDay(medication, doseDate))}
        accessory={<DoseStatusBadge status={dose.status} />}
        onPress={() => onSelect(dose)}
      >
        {note ? <AppText variant="secondary">{note}</AppText> : null}
      </MedicationListRow>
      {dose.status === 'due' && (
        <ButtonRow>
          <AppButton
            variant="outlined"
            label="Skip"
            accessibilityLabel={`Skip: ${medication.displayName}`}
            onPress={() => onSkip(dose)}
          />
          <AppButton
            icon="check"
            label="Mark taken"
            accessibilityLabel={`Mark taken: ${medication.displayName}`}
            onPress={() => onMarkTaken(dose)}
          />
        </ButtonRow>
      )}
    </>
  );
};

export default memoizeByValue(ScheduledDoseRow);
