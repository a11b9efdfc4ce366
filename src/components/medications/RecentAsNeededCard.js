import { listAsNeededMedications } from '../../utils/doses/course';
import { getUsageSummary } from '../../utils/doses/doseLimits';
import { describeLastDose, formatTimeAndDay } from '../../utils/doses/doseText';
import { memoizeByValue } from '../../utils/memoizeByValue';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import SectionHeader from '../SectionHeader';
import MedicationListRow from './MedicationListRow';

const RecentAsNeededRow = memoizeByValue(function RecentAsNeededRow({ usage, viewer, onOpen }) {
  const { medication, lastRecord, nextTimestamp } = usage;
  return (
    <MedicationListRow
      medication={medication}
      title={medication.displayName}
      subtitle={describeLastDose(medication, lastRecord, viewer)}
      accessory={null}
      onPress={onOpen}
    >
      {nextTimestamp > viewer.now && (
        <AppText variant="label" color="warning">
          {`Not before ${formatTimeAndDay(nextTimestamp, viewer)}`}
        </AppText>
      )}
    </MedicationListRow>
  );
});

/** The as-needed medications that were given in the last 24 hours, if there are any. */
const RecentAsNeededCard = ({ doseLog: { medications, records }, viewer, onOpen }) => {
  const usages = listAsNeededMedications(medications, viewer.today)
    .map((medication) => ({
      medication,
      ...getUsageSummary({ medication, records, now: viewer.now }),
    }))
    .filter(({ doseCount }) => doseCount > 0);
  if (usages.length === 0) return null;

  return (
    <Card>
      <SectionHeader title="Given as needed" />
      <DividedRows>
        {usages.map((usage) => (
          <RecentAsNeededRow
            key={usage.medication.id}
            usage={usage}
            viewer={viewer}
            onOpen={onOpen}
          />
        ))}
      </DividedRows>
    </Card>
  );
};

export default RecentAsNeededCard;
