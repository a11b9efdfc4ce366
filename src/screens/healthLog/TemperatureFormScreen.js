import { useBaby } from '../../hooks/babies';
import MissingBabyScreen from '../babies/MissingBabyScreen';
import TemperatureForm from './TemperatureForm';

const TemperatureFormScreen = ({ route }) => {
  const baby = useBaby(route.params.babyId);
  return baby ? (
    <TemperatureForm key={baby.id} baby={baby} />
  ) : (
    <MissingBabyScreen title="Add temperature" />
  );
};

export default TemperatureFormScreen;
