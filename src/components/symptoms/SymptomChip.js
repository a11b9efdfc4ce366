import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Chip from '../Chip';

const SymptomChip = ({ symptom, isSelected, onChange }) => (
  <Chip
    role="checkbox"
    label={symptom.name}
    isSelected={isSelected}
    onPress={() => onChange(symptom, !isSelected)}
    style={styles.chip}
  />
);

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});

export default memo(SymptomChip);
