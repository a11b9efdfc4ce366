import { EMERGENCY_NUMBER, POISON_CONTROL_NUMBER } from '../../constants/phoneNumbers';
import { callPhoneNumber } from '../../services/links';
import AdviceCard from '../AdviceCard';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';

const DoubleDoseAlert = ({ description, onReview, onDismiss }) => (
  <AdviceCard role="alert" icon="alert" tone="danger" title="Possible double dose">
    <AppText>{description}</AppText>
    <AppText variant="bodyStrong">
      If that’s right, call Poison Control now, even if your baby seems well.
    </AppText>
    <AppText variant="secondary">
      {`Call ${EMERGENCY_NUMBER} if your baby is hard to wake or is struggling to breathe.`}
    </AppText>
    <AppButton
      variant="danger"
      icon="phone"
      label={`Call ${POISON_CONTROL_NUMBER}`}
      onPress={() => callPhoneNumber(POISON_CONTROL_NUMBER)}
    />
    <ButtonRow>
      {onReview && <AppButton variant="outlined" label="Fix a record" onPress={onReview} />}
      <AppButton variant="outlined" label="Dismiss" onPress={onDismiss} />
    </ButtonRow>
  </AdviceCard>
);

export default DoubleDoseAlert;
