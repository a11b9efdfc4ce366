import Screen from '../../components/Screen';
import { useBaby } from '../../hooks/babies';
import CaregiverList from './CaregiverList';
import InviteButton from './InviteButton';
import MissingBabyScreen from './MissingBabyScreen';

const CaregiversScreen = ({ route }) => {
  const baby = useBaby(route.params.babyId);
  if (!baby) return <MissingBabyScreen title="Caregivers" />;
  return (
    <Screen
      overline={baby.nickname}
      title="Caregivers"
      footer={baby.isOwner && <InviteButton baby={baby} />}
    >
      <CaregiverList baby={baby} />
    </Screen>
  );
};

export default CaregiversScreen;
