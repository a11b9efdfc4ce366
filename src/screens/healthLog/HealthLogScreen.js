import AppButton from '../../components/AppButton';
import BabySwitcher from '../../components/babies/BabySwitcher';
import Screen from '../../components/Screen';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import BabyGate from '../babies/BabyGate';
import BabyHealthLog from './BabyHealthLog';

const HealthLogScreen = ({ navigation }) => {
  const { activeBaby, babies, setActiveBabyId } = useActiveBaby();
  const openForm = () => navigation.navigate('TemperatureForm', { babyId: activeBaby.id });

  return (
    <Screen
      title="Health log"
      pinned={
        activeBaby && (
          <BabySwitcher babies={babies} activeBabyId={activeBaby.id} onSelect={setActiveBabyId} />
        )
      }
      footer={activeBaby && <AppButton icon="plus" label="Add temperature" onPress={openForm} />}
    >
      <BabyGate
        illustration="thermometer"
        title="Know what to tell the doctor"
        message="Sign in to keep temperatures, symptoms and doses in one place, and share them as a PDF."
      >
        {(baby) => <BabyHealthLog key={baby.id} baby={baby} />}
      </BabyGate>
    </Screen>
  );
};

export default HealthLogScreen;
