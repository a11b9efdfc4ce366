import { findRedFlag } from '../../utils/emergencyAlerts';
import Card from '../Card';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import SectionHeader from '../SectionHeader';

const RED_FLAG_ICON = { icon: 'alert', iconColor: 'danger' };
const ADD_ICON = { icon: 'plus', iconColor: 'primary' };

const FollowUpCard = ({ symptoms, ageBand, onAdd }) => (
  <Card>
    <SectionHeader title="Do you also see…" />
    <ChipGroup>
      {symptoms.map((symptom) => (
        <Chip
          key={symptom.id}
          label={symptom.name}
          accessibilityLabel={`Add ${symptom.name}`}
          {...(findRedFlag(symptom, ageBand) ? RED_FLAG_ICON : ADD_ICON)}
          onPress={() => onAdd(symptom)}
        />
      ))}
    </ChipGroup>
  </Card>
);

export default FollowUpCard;
