import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import AppButton from '../../components/AppButton';
import BottomSheet from '../../components/BottomSheet';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import SegmentedChoice from '../../components/SegmentedChoice';
import { PERIOD_OPTIONS } from '../../constants/healthLog';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildTimeline } from '../../utils/healthLog/timeline';
import { buildVisitSummary } from '../../utils/healthLog/visitSummary';
import { formatCount, formatList } from '../../utils/text';

const STALE_MESSAGE =
  'We couldn’t refresh, so anything just added on another phone may be missing.';
const INCOMPLETE_MESSAGE =
  'Connect to the internet first. Part of this log hasn’t reached this phone yet.';

const describeContents = ({ readings, givenDoses, checks }) =>
  formatList([
    'Age, weight, current medications',
    formatCount(givenDoses.length, 'dose'),
    formatCount(readings.length, 'temperature'),
    formatCount(checks.length, 'symptom check'),
  ]);

/** `query` is a useHealthLogQuery result that has data. */
const SummarySheet = ({ query, initialDayCount, unit, now, onDismiss }) => {
  const { crashReporter, pdf } = useServices();
  const isOnline = useIsOnline();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const healthLog = query.data;
  const shareMutation = useMutation({
    mutationFn: () => pdf.sharePdf(buildVisitSummary(healthLog, { dayCount, unit, now })),
    onError: (error) => crashReporter.reportError(error),
    onSuccess: onDismiss,
  });

  return (
    <BottomSheet title="Share with the doctor" onDismiss={onDismiss}>
      <SegmentedChoice
        label="Summary period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <ListRow
        icon="file-document-outline"
        tone="accent"
        title={`${healthLog.baby.nickname}’s last ${dayCount} days`}
        subtitle={describeContents(buildTimeline(healthLog, { dayCount, now }))}
      />
      {(query.error || !isOnline) && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={healthLog.isComplete ? STALE_MESSAGE : INCOMPLETE_MESSAGE}
          action={{ label: 'Retry', onPress: query.refetch }}
        />
      )}
      {shareMutation.isError && (
        <Notice
          accessible
          role="alert"
          tone="danger"
          icon="alert-circle"
          message="We couldn’t share the PDF. Please try again."
        />
      )}
      <AppButton
        icon="share-variant"
        label="Share PDF"
        isDisabled={!healthLog.isComplete}
        isLoading={shareMutation.isPending || (!healthLog.isComplete && query.isFetching)}
        onPress={shareMutation.mutate}
      />
    </BottomSheet>
  );
};

export default SummarySheet;
