import { useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import { getCalendarDate } from '../utils/dateFormat';
import { useCurrentTime } from './useCurrentTime';

/** Returns who is looking at the baby's doses, and the advancing time in the baby's time zone. */
export const useDoseViewer = ({ timeZone }) => {
  const userId = useSession().user?.id;
  const now = useCurrentTime();
  return useMemo(
    () => ({ userId, timeZone, now, today: getCalendarDate(now, timeZone) }),
    [userId, timeZone, now],
  );
};
