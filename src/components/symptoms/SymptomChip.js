import { memo } from 'react';

import Chip from '../Chip';

const SymptomChip = ({ symptom, isSelected, onChange }) => (
  <Chip
    role="checkbox"
    label={symptom.name}
    isSelected={isSelected}
    onPress={() => onChange(symptom, !isSelected)}
  />
);

export default memo(SymptomChip);
