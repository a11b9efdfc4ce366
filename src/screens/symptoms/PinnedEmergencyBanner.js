import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import BottomSheet from '../../components/BottomSheet';
import CompactEmergencyBanner from '../../components/symptoms/CompactEmergencyBanner';
import EmergencyInstructions from './EmergencyInstructions';

/** The title of the most urgent of `alerts`, which opens all their instructions. */
const PinnedEmergencyBanner = ({ alerts }) => {
  const navigation = useNavigation();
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
          <EmergencyInstructions alerts={alerts} onNavigate={openScreen} />
        </BottomSheet>
      )}
    </>
  );
};

export default PinnedEmergencyBanner;
