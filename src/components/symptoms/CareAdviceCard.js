import { getCareAppearance } from '../../constants/careLevels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getCareHeadline } from '../../utils/careText';
import AdviceCard from '../AdviceCard';
import AppButton from '../AppButton';
import AppText from '../AppText';

/** The overall care level of a check that is not an emergency. */
const CareAdviceCard = ({ check, onFindDoctor }) => {
  const { icon, tone } = getCareAppearance(check);
  const headline = getCareHeadline(check);
  useAnnouncement(headline);
  return (
    <AdviceCard title={headline} icon={icon} tone={tone}>
      <AppText>{check.reason}</AppText>
      {check.feverNote && <AppText>{check.feverNote}</AppText>}
      {check.careLevel === 'see_doctor' && (
        <AppButton icon="map-marker" label="Find a doctor" onPress={onFindDoctor} />
      )}
    </AdviceCard>
  );
};

export default CareAdviceCard;
