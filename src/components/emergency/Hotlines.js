import { HOTLINES } from '../../constants/emergencyHelp';
import { callPhoneNumber } from '../../services/links';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import SectionHeader from '../SectionHeader';

const Hotlines = () =>
  HOTLINES.map(({ title, icon, name, phoneNumber, instruction }) => (
    <Card key={title}>
      <SectionHeader title={title} icon={icon} tone="danger" />
      <AppText>{instruction}</AppText>
      <AppButton
        icon="phone"
        label={phoneNumber}
        accessibilityLabel={`Call ${name} at ${phoneNumber}`}
        onPress={() => callPhoneNumber(phoneNumber)}
      />
    </Card>
  ));

export default Hotlines;
