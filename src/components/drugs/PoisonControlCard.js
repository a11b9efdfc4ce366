import { POISON_CONTROL_NUMBER } from '../../constants/phoneNumbers';
import { callPhoneNumber } from '../../services/links';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import SectionHeader from '../SectionHeader';

const PoisonControlCard = ({ title = 'Gave too much, or the wrong one?' }) => (
  <Card>
    <SectionHeader title={title} />
    <AppText variant="secondary">
      {`${POISON_CONTROL_NUMBER} is free and open all night. Call 911 first if your child has trouble breathing, has a seizure or won’t wake up.`}
    </AppText>
    <AppButton
      variant="danger"
      icon="phone"
      label="Call Poison Control"
      onPress={() => callPhoneNumber(POISON_CONTROL_NUMBER)}
    />
  </Card>
);

export default PoisonControlCard;
