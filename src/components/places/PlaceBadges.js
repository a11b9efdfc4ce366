import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Badge from '../Badge';

/** The line under a place's name. `distanceText` is optional. */
const PlaceBadges = ({ place, distanceText, showsOpenStatus }) => {
  const hasStatus = showsOpenStatus && place.isOpen !== null;
  return (
    <View style={styles.badges}>
      {distanceText && <AppText variant="label">{distanceText}</AppText>}
      {hasStatus && place.isOpen && <Badge tone="success" label="Open now" />}
      {hasStatus && !place.isOpen && <Badge label="Closed now" />}
      {place.hasEmergencyRoom && <Badge tone="danger" label="Emergency room" />}
    </View>
  );
};

const styles = StyleSheet.create({
  badges: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.xs,
    rowGap: SPACING.xs,
  },
});

export default PlaceBadges;
