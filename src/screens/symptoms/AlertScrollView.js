import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import ScreenScrollView from '../../components/ScreenScrollView';
import { SPACING } from '../../constants/layout';
import EmergencyInstructions from './EmergencyInstructions';
import PinnedEmergencyBanner from './PinnedEmergencyBanner';

// About where the title and the instruction of the full banner have left the screen.
const PINNING_OFFSET = 120;

/** Shows `alerts` above `children`, and keeps a compact banner on top once they scroll away. */
const AlertScrollView = ({ alerts, children }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasAlerts = alerts.length > 0;

  return (
    <>
      <ScreenScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > PINNING_OFFSET)}
      >
        {hasAlerts && <EmergencyInstructions alerts={alerts} onNavigate={navigation.navigate} />}
        {children}
      </ScreenScrollView>
      {hasAlerts && isScrolled && (
        <View style={[styles.overlay, { backgroundColor: colors.emergency }]}>
          <PinnedEmergencyBanner alerts={alerts} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  overlay: { left: 0, paddingHorizontal: SPACING.xs, position: 'absolute', right: 0, top: 0 },
});

export default AlertScrollView;
