import { useNavigation } from '@react-navigation/native';

import DoubleDoseAlert from '../../components/medications/DoubleDoseAlert';
import Notice from '../../components/Notice';
import { useDoubleDoses } from '../../hooks/useDoubleDoses';
import { dismissDoubleDose } from '../../services/reminders/doubleDoseAlerts';
import { describeDoubleDose, describeLastSync } from '../../utils/doses/warningText';
import ReminderPermissionNotice from './ReminderPermissionNotice';

// Longer than the refetch interval of useDoseSync, so a routine refetch shows no notice.
const MAX_TRUSTED_AGE_MS = 6 * 60_000;

/** What a caregiver must know before relying on the doses that are shown under it. */
const DoseAlerts = ({ doseLog: { baby, events, records }, query, viewer }) => {
  const navigation = useNavigation();
  const doubleDose = useDoubleDoses(records, viewer.now).at(-1);
  const refusedRecord = records.find((record) => record.refusalMessage);
  const isCheckingOthers =
    baby.isShared &&
    query.isFetching &&
    !query.error &&
    viewer.now - query.syncedAt > MAX_TRUSTED_AGE_MS;
  const hasUpcomingDose = events.some((event) => Date.parse(event.scheduledAt) > viewer.now);

  return (
    <>
      {doubleDose && (
        <DoubleDoseAlert
          description={describeDoubleDose(doubleDose, viewer)}
          onReview={() =>
            navigation.navigate('Medication', {
              medicationId: doubleDose.record.medicationId,
              reviewedRecordId: doubleDose.record.id,
            })
          }
          onDismiss={() => dismissDoubleDose(doubleDose.record.id)}
        />
      )}
      {refusedRecord && (
        <Notice
          tone="warning"
          icon="cloud-alert"
          title={`A dose of ${refusedRecord.medication.displayName} is only on this phone`}
          message={`${refusedRecord.refusalMessage} We’ll keep trying to sync it.`}
        />
      )}
      {isCheckingOthers && (
        <Notice
          role="status"
          icon="sync"
          title="Checking for new doses…"
          message={describeLastSync({ baby, syncedAt: query.syncedAt, viewer })}
        />
      )}
      {hasUpcomingDose && <ReminderPermissionNotice />}
    </>
  );
};

export default DoseAlerts;
