import { getDeviceTimeZone } from '../../services/locale';
import { formatTimeZone, hasSameOffset } from './calendar';

/** Returns "Times are in Chicago time.", or undefined if the phone's clock shows the same time. */
export const getTimeZoneNote = ({ timeZone, now }) =>
  hasSameOffset(timeZone, getDeviceTimeZone(), now)
    ? undefined
    : `Times are in ${formatTimeZone(timeZone)}.`;
