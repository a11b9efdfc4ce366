import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import SectionHeader from '../../components/SectionHeader';
import { useMedicationsQuery } from '../../hooks/medications';
import { getCalendarDate } from '../../utils/dateFormat';

/** Shortcuts for the baby's current medications that are not on the interaction list yet. */
const BabyMedicinesCard = ({ baby, listedRxcuis, onSelect }) => {
  const { data = [] } = useMedicationsQuery(baby.id);
  const today = getCalendarDate(new Date(), baby.timeZone);
  const medications = data
    .filter(({ active, endDate }) => active && (endDate === null || endDate >= today))
    .filter(({ rxcui }) => !listedRxcuis.includes(rxcui));
  if (medications.length === 0) return null;
  return (
    <Card>
      <SectionHeader title={`${baby.nickname}’s medicines`} />
      <ChipGroup>
        {medications.map((medication) => (
          <Chip
            key={medication.id}
            icon="plus"
            label={medication.displayName}
            accessibilityLabel={`Add ${medication.displayName}`}
            onPress={() => onSelect(medication)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
};

export default BabyMedicinesCard;
