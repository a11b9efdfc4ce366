import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import CareLevelBadge from '../symptoms/CareLevelBadge';

/** The badge moves under a title that leaves no room for it. */
const ConditionHeading = ({ title, careLevel, urgency }) => (
  <View style={styles.heading}>
    <AppText variant="cardTitle" style={styles.title}>
      {title}
    </AppText>
    <CareLevelBadge careLevel={careLevel} urgency={urgency} />
  </View>
);

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default ConditionHeading;
