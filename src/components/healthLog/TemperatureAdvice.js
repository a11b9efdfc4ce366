import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CARE_LEVELS } from '../../constants/careLevels';
import { SPACING } from '../../constants/layout';
import { FEVER_WARNING_SIGNS } from '../../constants/temperatureAdvice';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import EmergencyBanner from '../symptoms/EmergencyBanner';

/** `advice` is a value of TEMPERATURE_ADVICE. Without `onFindDoctor`, the card has no buttons. */
const TemperatureAdvice = ({ advice, onOpenNearestEr, onFindDoctor, onOpenDangerSigns }) => {
  const { colors } = useTheme();
  const { careLevel, title, message } = advice;
  const { tone } = CARE_LEVELS[careLevel];

  if (careLevel === 'emergency') {
    return (
      <EmergencyBanner
        title={title}
        instruction={message}
        firstAction="go_to_er"
        onOpenNearestEr={onOpenNearestEr}
      />
    );
  }
  return (
    <Card aria-live="polite" style={[styles.card, { borderColor: colors[tone] }]}>
      <AppText role="heading" variant="cardTitle" color={tone}>
        {title}
      </AppText>
      <AppText>{message}</AppText>
      <AppText variant="secondary">{FEVER_WARNING_SIGNS}</AppText>
      {onFindDoctor && (
        <ButtonRow>
          <AppButton variant="tonal" label="Find a doctor" onPress={onFindDoctor} />
          <AppButton variant="outlined" label="Danger signs" onPress={onOpenDangerSigns} />
        </ButtonRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 2, gap: SPACING.sm },
});

export default TemperatureAdvice;
