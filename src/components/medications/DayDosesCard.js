import { Fragment } from 'react';

import { formatCalendarDate, formatTime, getCalendarDate } from '../../utils/dateFormat';
import {
  formatCourseDay,
  formatDoseTitle,
  formatRecordSummary,
  formatTimeAndDay,
  getRelativeDayName,
} from '../../utils/doses/doseText';
import { capitalizeFirstLetter, formatCount, joinDetails } from '../../utils/text';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import DividedRows from '../DividedRows';
import SectionHeader from '../SectionHeader';
import DoseStatusBadge from './DoseStatusBadge';
import MedicationListRow from './MedicationListRow';

const formatProgress = (doses, isFutureDay) => {
  if (doses.length === 0) return null;
  if (isFutureDay) return formatCount(doses.length, 'dose');
  return `${doses.filter(({ status }) => status === 'taken').length} of ${doses.length} taken`;
};

/** The scheduled doses of one day. A due dose has its buttons under it. */
const DayDosesCard = ({ date, doses, emptyMessage, viewer, onSelect, onMarkTaken, onSkip }) => {
  const dayName = getRelativeDayName(date, viewer.today) ?? formatCalendarDate(date, 'EEEE, MMM d');

  const renderDose = (dose) => {
    const { medication, record, timestamp } = dose;
    const doseDate = getCalendarDate(timestamp, viewer.timeZone);
    const time =
      doseDate === date
        ? formatTime(timestamp, viewer.timeZone)
        : formatTimeAndDay(timestamp, viewer);
    const note = record ? formatRecordSummary(dose, viewer) : medication.instructions;
    return (
      <Fragment key={dose.key}>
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
      </Fragment>
    );
  };

  return (
    <Card>
      <SectionHeader
        title={capitalizeFirstLetter(dayName)}
        detail={formatProgress(doses, date > viewer.today)}
      />
      {doses.length === 0 && <AppText color="secondaryText">{emptyMessage}</AppText>}
      <DividedRows>{doses.map(renderDose)}</DividedRows>
    </Card>
  );
};

export default DayDosesCard;
