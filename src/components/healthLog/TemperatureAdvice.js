import { CARE_LEVELS } from '../../constants/careLevels';
import { FEVER_WARNING_SIGNS } from '../../constants/temperatureAdvice';
import AdviceCard from '../AdviceCard';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import EmergencyBanner from '../symptoms/EmergencyBanner';

/** `advice` is a value of TEMPERATURE_ADVICE. Without `onFindDoctor`, the card has no buttons. */
const TemperatureAdvice = ({ advice, onOpenNearestEr, onFindDoctor, onOpenDangerSigns }) => {
  const { careLevel, title, message } = advice;
  const { icon, tone } = CARE_LEVELS[careLevel];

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
    <AdviceCard
      aria-live="polite"
      title={title}
      icon={careLevel === 'see_doctor' ? 'doctor' : icon}
      tone={tone}
    >
      <AppText>{message}</AppText>
      <AppText variant="secondary">{FEVER_WARNING_SIGNS}</AppText>
      {onFindDoctor && (
        <ButtonRow>
          <AppButton variant="tonal" label="Find a doctor" onPress={onFindDoctor} />
          <AppButton variant="outlined" label="Danger signs" onPress={onOpenDangerSigns} />
        </ButtonRow>
      )}
    </AdviceCard>
  );
};

export default TemperatureAdvice;
