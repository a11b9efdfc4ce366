import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { createUnscheduledDose } from '../../utils/doses/doseList';
import {
  describeLastDose,
  formatDoseTitle,
  formatDuration,
  formatTimeAndDay,
} from '../../utils/doses/doseText';
import { memoizeByValue } from '../../utils/memoizeByValue';
import { formatCount, joinDetails } from '../../utils/text';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import ProgressBar from '../ProgressBar';
import MedicationListRow from './MedicationListRow';

const formatDoseCount = ({ doseCount, maxDosesPerDay }) =>
  Number.isFinite(maxDosesPerDay)
    ? `${doseCount} of ${formatCount(maxDosesPerDay, 'dose')} in 24 hours`
    : `${formatCount(doseCount, 'dose')} in 24 hours`;

/** `usage` is the result of getUsageSummary. */
const AsNeededRow = ({ medication, usage, viewer, onOpen, onRecord, onRecordEarlier }) => {
  const dose = createUnscheduledDose(medication);
  const { lastRecord, nextTimestamp } = usage;
  const remainingMs = nextTimestamp - viewer.now;

  return (
    <>
      <MedicationListRow
        medication={medication}
        title={formatDoseTitle(dose)}
        subtitle={joinDetails(
          describeLastDose(medication, lastRecord, viewer),
          lastRecord?.isUnsent && 'not synced yet',
        )}
        accessory={null}
        onPress={() => onOpen(medication)}
      >
        <AppText variant="secondary">{formatDoseCount(usage)}</AppText>
        {medication.instructions ? (
          <AppText variant="secondary" color="text">
            {medication.instructions}
          </AppText>
        ) : null}
      </MedicationListRow>
      {remainingMs > 0 && (
        <View style={styles.countdown}>
          <View style={styles.countdownLabels}>
            <AppText variant="label" color="warning">
              {`Not before ${formatTimeAndDay(nextTimestamp, viewer)}`}
            </AppText>
            <AppText variant="secondary">{`${formatDuration(remainingMs)} to go`}</AppText>
          </View>
          <ProgressBar
            fraction={1 - remainingMs / (nextTimestamp - Date.parse(lastRecord.actedAt))}
          />
        </View>
      )}
      {remainingMs <= 0 && usage.doseCount > 0 && usage.minIntervalHours > 0 && (
        <AppText variant="label" color="success">
          {`The wait ended at ${formatTimeAndDay(nextTimestamp, viewer)}. Give only if needed.`}
        </AppText>
      )}
      <ButtonRow>
        <AppButton
          variant="outlined"
          label="Given earlier"
          accessibilityLabel={`Given earlier: ${medication.displayName}`}
          onPress={() => onRecordEarlier(dose)}
        />
        <AppButton
          variant={remainingMs > 0 ? 'outlined' : 'tonal'}
          label="Record dose"
          accessibilityLabel={`Record dose: ${medication.displayName}`}
          onPress={() => onRecord(dose)}
        />
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  countdown: { gap: SPACING.xs },
  countdownLabels: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default memoizeByValue(AsNeededRow);
