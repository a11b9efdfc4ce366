import { useBaby } from '../../hooks/babies';
import BabyCaregivers from './BabyCaregivers';
import MissingBabyScreen from './MissingBabyScreen';

const CaregiversScreen = ({ route }) => {
  const baby = useBaby(route.params.babyId);
  return baby ? <BabyCaregivers baby={baby} /> : <MissingBabyScreen title="Caregivers" />;
};

export default CaregiversScreen;
