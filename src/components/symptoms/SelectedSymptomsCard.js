import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { MAX_SYMPTOM_COUNT } from '../../constants/symptoms';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import SectionHeader from '../SectionHeader';

/** `excessSymptoms` are selected, but left out of the check in favor of a red flag. */
const SelectedSymptomsCard = ({ symptoms, excessSymptoms, onRemove, onClear }) => {
  const hasSymptoms = symptoms.length > 0;

  const renderChip = (symptom) => (
    <Chip
      key={symptom.id}
      label={symptom.name}
      accessibilityLabel={`Remove ${symptom.name}`}
      trailingIcon="close"
      isSelected={symptoms.includes(symptom)}
      onPress={() => onRemove(symptom)}
    />
  );

  return (
    <Card>
      <SectionHeader
        title="Picked"
        detail={`${symptoms.length} of ${MAX_SYMPTOM_COUNT}`}
        action={hasSymptoms && { label: 'Clear', onPress: onClear }}
      />
      {hasSymptoms ? (
        <ChipGroup>{symptoms.map(renderChip)}</ChipGroup>
      ) : (
        <AppText color="secondaryText" style={styles.hint}>
          Search in your own words, or tap what you see below.
        </AppText>
      )}
      {excessSymptoms.length > 0 && (
        <>
          <AppText variant="label" color="secondaryText">
            Left out to fit a danger sign:
          </AppText>
          <ChipGroup>{excessSymptoms.map(renderChip)}</ChipGroup>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  // As tall as a row of chips, so that the first pick does not move the list under the thumb.
  hint: { minHeight: MIN_TOUCH_SIZE },
});

export default SelectedSymptomsCard;
