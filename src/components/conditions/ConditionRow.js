import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import ListRow from '../ListRow';
import CareLevelBadge from '../symptoms/CareLevelBadge';

/** Only an emergency has a badge, because a lower care level can depend on the child's age. */
const ConditionRow = ({ condition: { id, title, summary, careLevel }, onOpen }) => (
  <ListRow title={title} onPress={() => onOpen(id)}>
    <AppText variant="secondary" numberOfLines={2}>
      {summary}
    </AppText>
    {careLevel === 'emergency' && (
      <View style={styles.badge}>
        <CareLevelBadge careLevel={careLevel} />
      </View>
    )}
  </ListRow>
);

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
});

export default ConditionRow;
