import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import AppButton from '../../components/AppButton';
import BottomSheet from '../../components/BottomSheet';
import ButtonRow from '../../components/ButtonRow';
import CompactEmergencyBanner from '../../components/symptoms/CompactEmergencyBanner';
import EmergencyAlerts from '../../components/symptoms/EmergencyAlerts';
import { useSymptomSelection } from '../../context/SymptomSelectionContext';

/** The title of the most urgent of `alerts`, which opens all their instructions. */
const PinnedEmergencyBanner = ({ alerts }) => {
  const navigation = useNavigation();
  const { ageBand } = useSymptomSelection();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  const openScreen = (routeName, params) => {
    setIsSheetOpen(false);
    navigation.navigate(routeName, params);
  };

  return (
    <>
      <CompactEmergencyBanner
        title={alerts[0].title}
        action={{ label: 'Get help', onPress: openSheet }}
      />
      {isSheetOpen && (
        <BottomSheet title="What to do now" onDismiss={() => setIsSheetOpen(false)}>
          <EmergencyAlerts alerts={alerts} onOpenNearestEr={() => openScreen('NearestEr')} />
          <ButtonRow>
            <AppButton
              variant="tonal"
              label="Choking steps"
              onPress={() => openScreen('EmergencyHelp', { topic: 'choking', ageBand })}
            />
            <AppButton
              variant="tonal"
              label="CPR steps"
              onPress={() => openScreen('EmergencyHelp', { topic: 'cpr', ageBand })}
            />
          </ButtonRow>
        </BottomSheet>
      )}
    </>
  );
};

export default PinnedEmergencyBanner;
