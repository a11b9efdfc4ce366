import AppButton from '../../components/AppButton';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import ActiveBabyScreen from '../babies/ActiveBabyScreen';
import BabyGate from '../babies/BabyGate';
import BabyHealthLog from './BabyHealthLog';

const HealthLogScreen = ({ navigation }) => {
  const { activeBaby } = useActiveBaby();
  const openForm = () => navigation.navigate('TemperatureForm', { babyId: activeBaby.id });

  return (
    <ActiveBabyScreen
      title="Health log"
      footer={activeBaby && <AppButton icon="plus" label="Add temperature" onPress={openForm} />}
    >
      <BabyGate
        illustration="thermometer"
        title="Know what to tell the doctor"
        message="Sign in to keep temperatures, symptoms and doses in one place, and share them as a PDF."
      >
        {(baby) => <BabyHealthLog key={baby.id} baby={baby} />}
      </BabyGate>
    </ActiveBabyScreen>
  );
};

export default HealthLogScreen;
