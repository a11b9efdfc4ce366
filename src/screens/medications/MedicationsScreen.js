import { useEffect, useState } from 'react';

import RoundButton from '../../components/RoundButton';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import ActiveBabyScreen from '../babies/ActiveBabyScreen';
import BabyGate from '../babies/BabyGate';
import AddMedicationButton from './AddMedicationButton';
import BabySchedule from './BabySchedule';
import DoseLogView from './DoseLogView';

const MedicationsScreen = ({ navigation, route: { params } }) => {
  const { activeBaby, setActiveBabyId } = useActiveBaby();
  const [selection, setSelection] = useState({ params, date: null });

  // Each press on a notification brings new params, and opens that baby's doses for today.
  const selectedDate = selection.params === params ? selection.date : null;
  useEffect(() => {
    if (params?.babyId) setActiveBabyId(params.babyId);
  }, [params, setActiveBabyId]);

  return (
    <ActiveBabyScreen
      title="Medications"
      actions={
        activeBaby && (
          <RoundButton
            icon="history"
            label="Health log"
            onPress={() => navigation.navigate('HealthLog')}
          />
        )
      }
      footer={activeBaby && <AddMedicationButton babyId={activeBaby.id} />}
    >
      <BabyGate
        illustration="medicine"
        title="Keep track of every dose"
        message="Sign in to get dose reminders and see what was given, when and by whom."
      >
        {(baby) => (
          <DoseLogView key={baby.id} baby={baby}>
            {(viewProps) => (
              <BabySchedule
                {...viewProps}
                selectedDate={selectedDate}
                onSelectDate={(date) => setSelection({ params, date })}
              />
            )}
          </DoseLogView>
        )}
      </BabyGate>
    </ActiveBabyScreen>
  );
};

export default MedicationsScreen;
