import { useEffect, useState } from 'react';

import BabySwitcher from '../../components/babies/BabySwitcher';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import BabyGate from '../babies/BabyGate';
import BabySchedule from './BabySchedule';
import DoseLogView from './DoseLogView';

const MedicationsScreen = ({ navigation, route: { params } }) => {
  const { activeBaby, babies, setActiveBabyId } = useActiveBaby();
  const [selection, setSelection] = useState({ params, date: null });

  // Each press on a notification brings new params, and opens that baby's doses for today.
  const selectedDate = selection.params === params ? selection.date : null;
  useEffect(() => {
    if (params?.babyId) setActiveBabyId(params.babyId);
  }, [params, setActiveBabyId]);

  return (
    <Screen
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
      pinned={
        activeBaby && (
          <BabySwitcher babies={babies} activeBabyId={activeBaby.id} onSelect={setActiveBabyId} />
        )
      }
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
    </Screen>
  );
};

export default MedicationsScreen;
