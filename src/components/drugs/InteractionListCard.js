import {
  MAX_INTERACTION_DRUG_COUNT,
  MIN_INTERACTION_DRUG_COUNT,
} from '../../constants/interactions';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import SectionHeader from '../SectionHeader';

const InteractionListCard = ({ entries, onRemove, onClear }) => (
  <Card>
    <SectionHeader
      title="Your list"
      detail={`${entries.length} of ${MAX_INTERACTION_DRUG_COUNT}`}
      action={{ label: 'Clear', accessibilityLabel: 'Clear the list', onPress: onClear }}
    />
    <ChipGroup>
      {entries.map(({ rxcui, label }) => (
        <Chip
          key={rxcui}
          isSelected
          label={label}
          accessibilityLabel={`Remove ${label}`}
          trailingIcon="close"
          onPress={() => onRemove(rxcui)}
        />
      ))}
    </ChipGroup>
    {entries.length < MIN_INTERACTION_DRUG_COUNT && (
      <AppText variant="secondary">Add one more medicine to check.</AppText>
    )}
  </Card>
);

export default InteractionListCard;
