import { useAnnouncement } from '../../hooks/useAnnouncement';
import Notice from '../Notice';

/** A Notice that screen readers announce. */
const LocationAlert = (noticeProps) => {
  useAnnouncement(noticeProps.message);
  return <Notice role="alert" {...noticeProps} />;
};

export default LocationAlert;
