import { StyleSheet } from 'react-native';

import { CARE_LEVELS } from '../../constants/careLevels';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Badge from '../Badge';
import ListRow from '../ListRow';

/** Only an emergency has a badge, because a lower care level can depend on the child's age. */
const ConditionRow = ({ condition: { id, title, summary, careLevel }, onOpen }) => (
  <ListRow title={title} onPress={() => onOpen(id)}>
    <AppText variant="secondary" numberOfLines={2}>
      {summary}
    </AppText>
    {careLevel === 'emergency' && <Badge {...CARE_LEVELS.emergency} style={styles.badge} />}
  </ListRow>
);

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
});

export default ConditionRow;
