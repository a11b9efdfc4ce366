import HealthLogSkeleton from '../../components/healthLog/HealthLogSkeleton';
import QueryView from '../../components/QueryView';
import { useHealthLogQuery } from '../../hooks/healthLog';
import HealthTimeline from './HealthTimeline';

const BabyHealthLog = ({ baby }) => {
  const query = useHealthLogQuery(baby);
  return (
    <QueryView
      query={query}
      skeleton={<HealthLogSkeleton />}
      staleDetail={
        query.data?.isComplete
          ? 'What you add will sync later.'
          : 'Part of this log hasn’t loaded yet.'
      }
    >
      {(healthLog) => <HealthTimeline healthLog={healthLog} query={query} />}
    </QueryView>
  );
};

export default BabyHealthLog;
