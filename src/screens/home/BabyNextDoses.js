import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../api/errors';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import ListSkeleton from '../../components/ListSkeleton';
import NextDoseRow from '../../components/medications/NextDoseRow';
import RecentAsNeededCard from '../../components/medications/RecentAsNeededCard';
import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import { useDoseActions } from '../../hooks/useDoseActions';
import { useDoseLogQuery } from '../../hooks/useDoseLogQuery';
import { useDoseViewer } from '../../hooks/useDoseViewer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStableCallback } from '../../hooks/useStableCallback';
import { listNextDoses } from '../../utils/doses/nextDoses';
import { describeLastSync } from '../../utils/doses/warningText';
import DoseAlerts from '../medications/DoseAlerts';

const BabyNextDoses = ({ baby }) => {
  const navigation = useNavigation();
  const query = useDoseLogQuery(baby);
  const viewer = useDoseViewer(baby);
  const isOnline = useIsOnline();
  const markTaken = useStableCallback(useDoseActions(baby).markTaken);
  const openSchedule = useStableCallback(() => navigation.navigate('Medications'));
  const { data: doseLog, error, syncedAt } = query;

  if (!doseLog && !error) return <ListSkeleton rowCount={1} />;
  if (!doseLog) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="Next doses didn’t load"
        message={getErrorMessage(error)}
        action={{
          label: 'Retry',
          icon: 'refresh',
          accessibilityLabel: 'Retry loading doses',
          onPress: query.refetch,
        }}
      />
    );
  }

  const doses = listNextDoses(doseLog, viewer.now);
  const isStale = Boolean(error) || !isOnline;
  return (
    <>
      <DoseAlerts doseLog={doseLog} query={query} viewer={viewer} />
      <Card>
        <SectionHeader
          title="Next doses"
          action={{ label: 'See all', accessibilityLabel: 'See all doses', onPress: openSchedule }}
        />
        {isStale && (
          <Notice
            role="status"
            tone="warning"
            icon="cloud-off-outline"
            message={describeLastSync({ baby, syncedAt, viewer })}
          />
        )}
        {doses.length === 0 && !isStale && (
          <ListRow
            icon="alarm-plus"
            title="No doses coming up"
            subtitle="Add a medicine to get reminders."
            onPress={() => navigation.navigate('MedicationForm')}
          />
        )}
        <DividedRows>
          {doses.map((dose) => (
            <NextDoseRow
              key={dose.key}
              dose={dose}
              viewer={viewer}
              onOpen={openSchedule}
              onMarkTaken={markTaken}
            />
          ))}
        </DividedRows>
      </Card>
      <RecentAsNeededCard doseLog={doseLog} viewer={viewer} onOpen={openSchedule} />
    </>
  );
};

export default BabyNextDoses;
