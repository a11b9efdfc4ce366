import { useActiveBaby } from '../../hooks/useActiveBaby';
import BabyNextDoses from './BabyNextDoses';

const NextDosesSection = () => {
  const { activeBaby } = useActiveBaby();
  return activeBaby && <BabyNextDoses key={activeBaby.id} baby={activeBaby} />;
};

export default NextDosesSection;
