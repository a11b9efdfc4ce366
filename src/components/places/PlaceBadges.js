import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import Badge from '../Badge';

const PlaceBadges = ({ place, showsOpenStatus }) => {
  const hasStatus = showsOpenStatus && place.isOpen !== null;
  if (!hasStatus && !place.hasEmergencyRoom) return null;
  return (
    <View style={styles.badges}>
      {hasStatus && place.isOpen && <Badge tone="success" label="Open now" />}
      {hasStatus && !place.isOpen && <Badge label="Closed now" />}
      {place.hasEmergencyRoom && <Badge tone="danger" label="Emergency room" />}
    </View>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});

export default PlaceBadges;
