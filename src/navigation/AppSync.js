import { useDoseSync } from '../hooks/useDoseSync';
import { useHealthLogSync } from '../hooks/useHealthLogSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNotificationNavigation } from '../hooks/useNotificationNavigation';
import { usePendingOrderSync } from '../hooks/usePendingOrderSync';
import { useRemovedBabyCleanup } from '../hooks/useRemovedBabyCleanup';
import { useSavedItemSync } from '../hooks/useSavedItemSync';
import { useSymptomListPrefetch } from '../hooks/useSymptomListPrefetch';

/** Work that continues on every screen. It is a component so that it re-renders no navigator. */
const AppSync = () => {
  useDoseSync();
  useHealthLogSync();
  useLiveUpdates();
  useNotificationNavigation();
  usePendingOrderSync();
  useRemovedBabyCleanup();
  useSavedItemSync();
  useSymptomListPrefetch();
  return null;
};

export default AppSync;
