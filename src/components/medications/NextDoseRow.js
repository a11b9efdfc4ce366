import { millisecondsInHour } from 'date-fns/constants';

import { formatDose } from '../../utils/doseFormat';
import {
  formatDuration,
  formatRecorderAndTime,
  formatTimeAndDay,
} from '../../utils/doses/doseText';
import { memoizeByValue } from '../../utils/memoizeByValue';
import { joinDetails } from '../../utils/text';
import AppButton from '../AppButton';
import DoseStatusBadge from './DoseStatusBadge';
import MedicationListRow from './MedicationListRow';

const MAX_COUNTDOWN_MS = 6 * millisecondsInHour;

const describeTiming = ({ status, timestamp, record }, viewer) => {
  if (record) return formatRecorderAndTime(record, viewer);
  if (status === 'due') return 'due now';
  const time = formatTimeAndDay(timestamp, viewer);
  const remainingMs = timestamp - viewer.now;
  const hasCountdown = status === 'pending' && remainingMs <= MAX_COUNTDOWN_MS;
  return hasCountdown ? `${time}, in ${formatDuration(remainingMs)}` : time;
};

const NextDoseRow = ({ dose, viewer, onOpen, onMarkTaken }) => {
  const { medication, status } = dose;
  const rowProps = {
    medication,
    title: medication.displayName,
    subtitle: joinDetails(formatDose(dose.doseAmount, dose.doseUnit), describeTiming(dose, viewer)),
  };

  if (status === 'due') {
    const button = (
      <AppButton
        variant="tonal"
        label="Mark taken"
        accessibilityLabel={`Mark taken: ${medication.displayName}`}
        onPress={() => onMarkTaken(dose)}
      />
    );
    return <MedicationListRow {...rowProps} accessory={button} />;
  }
  const badge = status === 'pending' ? null : <DoseStatusBadge status={status} />;
  return <MedicationListRow {...rowProps} accessory={badge} onPress={onOpen} />;
};

export default memoizeByValue(NextDoseRow);
