import { getCareAppearance } from '../../constants/careLevels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getCareHeadline } from '../../utils/careText';
import AdviceCard from '../AdviceCard';
import AppButton from '../AppButton';
import AppText from '../AppText';

/** The overall care level of a check that is not an emergency. */
const CareAdviceCard = ({ check, onFindDoctor, onOpenCondition }) => {
  const { icon, tone } = getCareAppearance(check);
  const headline = getCareHeadline(check);
  const [bestMatch] = check.results;
  useAnnouncement(headline);
  return (
    <AdviceCard title={headline} icon={icon} tone={tone}>
      <AppText>{check.reason}</AppText>
      {check.feverNote && (
        <AppText variant="secondary" color="text">
          {check.feverNote}
        </AppText>
      )}
      {check.careLevel === 'see_doctor' && (
        <AppButton icon="map-marker" label="Find a doctor" onPress={onFindDoctor} />
      )}
      {check.careLevel === 'self_care' && bestMatch && (
        <AppButton
          icon="hand-heart"
          label="How to help at home"
          onPress={() => onOpenCondition(bestMatch)}
        />
      )}
    </AdviceCard>
  );
};

export default CareAdviceCard;
