import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import AppButton from '../../components/AppButton';
import BottomSheet from '../../components/BottomSheet';
import CompactEmergencyBanner from '../../components/symptoms/CompactEmergencyBanner';
import EmergencyAlerts from '../../components/symptoms/EmergencyAlerts';

/** The title of the most pressing of `alerts`, which opens all their instructions. */
const PinnedEmergencyBanner = ({ alerts }) => {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  const openScreen = (routeName) => {
    setIsSheetOpen(false);
    navigation.navigate(routeName);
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
          <AppButton
            variant="tonal"
            icon="heart-pulse"
            label="Choking and CPR steps"
            onPress={() => openScreen('EmergencyHelp')}
          />
        </BottomSheet>
      )}
    </>
  );
};

export default PinnedEmergencyBanner;
