import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { findRedFlag } from '../../utils/emergencyAlerts';
import AppIcon from '../AppIcon';
import Badge from '../Badge';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';

const CHECKED_ICON = <AppIcon name="check-circle" color="primary" size={28} />;
const UNCHECKED_ICON = <AppIcon name="plus-circle-outline" color="secondaryText" size={28} />;

/** `isSelected` is a predicate on a symptom. */
const SymptomChecklist = ({ symptoms, ageBand, isSelected, onToggle }) => (
  <View style={styles.list}>
    <DividedRows>
      {symptoms.map((symptom) => (
        <ListRow
          key={symptom.id}
          role="checkbox"
          aria-checked={isSelected(symptom)}
          title={symptom.name}
          subtitle={symptom.description}
          trailing={isSelected(symptom) ? CHECKED_ICON : UNCHECKED_ICON}
          onPress={() => onToggle(symptom)}
        >
          {findRedFlag(symptom, ageBand) && (
            <Badge label="Danger sign" icon="alert" tone="danger" style={styles.badge} />
          )}
        </ListRow>
      ))}
    </DividedRows>
  </View>
);

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  badge: { marginTop: SPACING.xs },
});

export default SymptomChecklist;
