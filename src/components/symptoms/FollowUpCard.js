import { findRedFlag } from '../../utils/emergencyAlerts';
import Card from '../Card';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import SectionHeader from '../SectionHeader';

const FollowUpCard = ({ symptoms, ageBand, onAdd }) => (
  <Card>
    <SectionHeader title="Do you also see…" />
    <ChipGroup>
      {symptoms.map((symptom) => (
        <Chip
          key={symptom.id}
          label={symptom.name}
          accessibilityLabel={`Add ${symptom.name}`}
          icon={findRedFlag(symptom, ageBand) ? 'alert' : 'plus'}
          onPress={() => onAdd(symptom)}
        />
      ))}
    </ChipGroup>
  </Card>
);

export default FollowUpCard;
