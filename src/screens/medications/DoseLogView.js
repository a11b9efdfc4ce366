import QueryView from '../../components/QueryView';
import { useDoseLogQuery } from '../../hooks/useDoseLogQuery';
import { useDoseViewer } from '../../hooks/useDoseViewer';
import { describeLastSync } from '../../utils/doses/warningText';

/** A QueryView over the baby's dose log. It renders `children({ doseLog, query, viewer })`. */
const DoseLogView = ({ baby, children }) => {
  const query = useDoseLogQuery(baby);
  const viewer = useDoseViewer(baby);
  return (
    <QueryView
      query={query}
      staleDetail={describeLastSync({ baby, syncedAt: query.syncedAt, viewer })}
    >
      {(doseLog) => children({ doseLog, query, viewer })}
    </QueryView>
  );
};

export default DoseLogView;
