import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import BabySwitcher from '../../components/babies/BabySwitcher';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import AgeBandOptions from '../../components/symptoms/AgeBandOptions';
import { useSymptomSelection } from '../../context/SymptomSelectionContext';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { listEmergencyAlerts } from '../../utils/emergencyAlerts';
import EmergencyHelpButton from './EmergencyHelpButton';
import PinnedEmergencyBanner from './PinnedEmergencyBanner';

const AgeStepScreen = () => {
  const { activeBaby, babies, setActiveBabyId } = useActiveBaby();
  const { ageBand, babyAgeBand, symptoms, confirmAgeBand, startCheck } = useSymptomSelection();
  const alerts = listEmergencyAlerts({ symptoms, ageBand });

  const switchBaby = (babyId) => {
    setActiveBabyId(babyId);
    startCheck();
  };

  return (
    <Screen
      isTabRoot
      overline="Step 1 of 2"
      title="How old is your child?"
      pinned={alerts.length > 0 && <PinnedEmergencyBanner alerts={alerts} />}
      footer={ageBand && <AppButton label="Continue" onPress={() => confirmAgeBand(ageBand)} />}
    >
      <ScreenScrollView>
        {activeBaby && (
          <BabySwitcher
            babies={babies}
            activeBabyId={ageBand === babyAgeBand ? activeBaby.id : null}
            onSelect={switchBaby}
          />
        )}
        {activeBaby && !babyAgeBand && (
          <Notice
            tone="warning"
            title={`${activeBaby.nickname} is 4 or older`}
            message="This checker is written for children under 4, so its advice may not fit. Call the doctor about an older child."
          />
        )}
        <AppText color="secondaryText">
          The same symptom can be harmless in a toddler and urgent in a newborn.
        </AppText>
        <AgeBandOptions value={ageBand} onSelect={confirmAgeBand} />
        <EmergencyHelpButton />
      </ScreenScrollView>
    </Screen>
  );
};

export default AgeStepScreen;
