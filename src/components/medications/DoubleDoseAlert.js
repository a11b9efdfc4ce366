import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { EMERGENCY_NUMBER, POISON_CONTROL_NUMBER } from '../../constants/phoneNumbers';
import { callPhoneNumber } from '../../services/links';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ListRow from '../ListRow';

const DoubleDoseAlert = ({ description, onReview, onDismiss }) => {
  const { colors } = useTheme();
  return (
    <Card role="alert" style={[styles.card, { borderColor: colors.danger }]}>
      <ListRow icon="alert" tone="danger" title="Possible double dose" />
      <AppText>{description}</AppText>
      <AppText variant="secondary">
        {`If that’s right, call Poison Control now, even if your baby seems well. Call ${EMERGENCY_NUMBER} if your baby is hard to wake or is struggling to breathe.`}
      </AppText>
      <AppButton
        variant="danger"
        icon="phone"
        label={`Call ${POISON_CONTROL_NUMBER}`}
        onPress={() => callPhoneNumber(POISON_CONTROL_NUMBER)}
      />
      <ButtonRow>
        <AppButton variant="outlined" label="Fix a record" onPress={onReview} />
        <AppButton variant="outlined" label="Dismiss" onPress={onDismiss} />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
});

export default DoubleDoseAlert;
