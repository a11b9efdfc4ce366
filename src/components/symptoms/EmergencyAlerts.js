import { BUTTONS_BY_FIRST_ACTION } from '../../constants/firstActions';
import { callPhoneNumber } from '../../services/links';
import Notice from '../Notice';
import EmergencyBanner from './EmergencyBanner';

/** Returns the call that `alert` needs and that the banner of `leadingAlert` does not offer. */
const findExtraCall = (alert, leadingAlert) => {
  const bannerButtons = BUTTONS_BY_FIRST_ACTION[leadingAlert.firstAction];
  const button = BUTTONS_BY_FIRST_ACTION[alert.firstAction].find(
    (candidate) => candidate.phoneNumber && !bannerButtons.includes(candidate),
  );
  return button && { ...button, onPress: () => callPhoneNumber(button.phoneNumber) };
};

/** The banner of the first of `alerts`, followed by the instructions of the others. */
const EmergencyAlerts = ({ alerts: [leadingAlert, ...otherAlerts], onOpenNearestEr }) => (
  <>
    <EmergencyBanner {...leadingAlert} onOpenNearestEr={onOpenNearestEr} />
    {otherAlerts.map((alert) => (
      <Notice
        key={alert.title}
        tone="danger"
        icon="alert"
        title={alert.title}
        message={alert.instruction}
        action={findExtraCall(alert, leadingAlert)}
      />
    ))}
  </>
);

export default EmergencyAlerts;
