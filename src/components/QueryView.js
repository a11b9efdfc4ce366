import { useIsOnline } from '../hooks/useIsOnline';
import ErrorPanel from './ErrorPanel';
import ListSkeleton from './ListSkeleton';
import ScreenScrollView from './ScreenScrollView';
import StaleDataNotice from './StaleDataNotice';

/**
 * The body of a Screen that shows one query: its skeleton, its error with Retry, or
 * `children(data)`, under a notice if the data could not be refreshed. `errorFooter` appears
 * under the error, and `staleDetail` replaces the notice's second sentence.
 */
const QueryView = ({ query, skeleton = <ListSkeleton />, errorFooter, staleDetail, children }) => {
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;
  const isDeleted = error?.code === 'not_found';

  if (error && (data === undefined || isDeleted)) {
    return (
      <ScreenScrollView>
        <ErrorPanel error={error} onRetry={refetch} />
        {errorFooter}
      </ScreenScrollView>
    );
  }
  if (data === undefined) return <ScreenScrollView>{skeleton}</ScreenScrollView>;
  return (
    <>
      {(error || !isOnline) && (
        <StaleDataNotice error={error} detail={staleDetail} onRetry={refetch} />
      )}
      {children(data)}
    </>
  );
};

export default QueryView;
