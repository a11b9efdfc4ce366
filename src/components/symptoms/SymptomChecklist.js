import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { findRedFlag } from '../../utils/emergencyAlerts';
import { memoizeByValue } from '../../utils/memoizeByValue';
import AppIcon from '../AppIcon';
import Badge from '../Badge';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';

const CHECKED_ICON = <AppIcon name="check-circle" color="primary" size={28} />;
const UNCHECKED_ICON = <AppIcon name="plus-circle-outline" color="secondaryText" size={28} />;

const SymptomRow = memoizeByValue(function SymptomRow({ symptom, ageBand, isChecked, onChange }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={symptom.name}
      subtitle={symptom.description}
      trailing={isChecked ? CHECKED_ICON : UNCHECKED_ICON}
      onPress={() => onChange(symptom, !isChecked)}
    >
      {findRedFlag(symptom, ageBand) && (
        <Badge label="Danger sign" icon="alert" tone="danger" style={styles.badge} />
      )}
    </ListRow>
  );
});

/** `isSelected` is a predicate on a symptom. `onChange` receives a symptom and its new state. */
const SymptomChecklist = ({ symptoms, ageBand, isSelected, onChange }) => (
  <View style={styles.list}>
    <DividedRows>
      {symptoms.map((symptom) => (
        <SymptomRow
          key={symptom.id}
          symptom={symptom}
          ageBand={ageBand}
          isChecked={isSelected(symptom)}
          onChange={onChange}
        />
      ))}
    </DividedRows>
  </View>
);

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  badge: { marginTop: SPACING.xs },
});

export default SymptomChecklist;
