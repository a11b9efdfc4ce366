import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ScreenScrollView from '../../components/ScreenScrollView';
import EmergencyAlerts from '../../components/symptoms/EmergencyAlerts';
import { SPACING } from '../../constants/layout';
import PinnedEmergencyBanner from './PinnedEmergencyBanner';

// About where the title and the instruction of the full banner have left the screen.
const PINNING_OFFSET = 120;

/** Shows `alerts` above `children`, and keeps a compact banner on top once they scroll away. */
const AlertScrollView = ({ alerts, children }) => {
  const navigation = useNavigation();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasAlerts = alerts.length > 0;

  return (
    <>
      <ScreenScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > PINNING_OFFSET)}
      >
        {hasAlerts && (
          <EmergencyAlerts
            alerts={alerts}
            onOpenNearestEr={() => navigation.navigate('NearestEr')}
          />
        )}
        {children}
      </ScreenScrollView>
      {hasAlerts && isScrolled && (
        <View style={styles.overlay}>
          <PinnedEmergencyBanner alerts={alerts} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  overlay: { left: SPACING.lg, position: 'absolute', right: SPACING.lg, top: 0 },
});

export default AlertScrollView;
