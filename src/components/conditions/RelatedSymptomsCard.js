import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import CollapsedList from '../CollapsedList';
import SectionHeader from '../SectionHeader';

const COLLAPSED_GENERAL_COUNT = 6;

const omitDangerSigns = (symptoms) => symptoms.filter((symptom) => !symptom.isDangerSign);

const SymptomGroup = ({ label, symptoms, collapsedCount = symptoms.length, ...badgeProps }) =>
  symptoms.length > 0 && (
    <>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <CollapsedList items={symptoms} collapsedCount={collapsedCount}>
        {(visibleSymptoms) => (
          <ChipGroup>
            {visibleSymptoms.map(({ id, name }) => (
              <Badge key={id} label={name} {...badgeProps} />
            ))}
          </ChipGroup>
        )}
      </CollapsedList>
    </>
  );

const RelatedSymptomsCard = ({ characteristicSymptoms, generalSymptoms }) => {
  const symptoms = [...characteristicSymptoms, ...generalSymptoms];
  if (symptoms.length === 0) return null;
  return (
    <Card>
      <SectionHeader title="Related symptoms" icon="stethoscope" />
      <SymptomGroup
        label="Typical signs"
        tone="primary"
        symptoms={omitDangerSigns(characteristicSymptoms)}
      />
      <SymptomGroup
        label="Signs that need emergency care"
        tone="danger"
        icon="alert"
        symptoms={symptoms.filter((symptom) => symptom.isDangerSign)}
      />
      <SymptomGroup
        label="Can come with"
        symptoms={omitDangerSigns(generalSymptoms)}
        collapsedCount={COLLAPSED_GENERAL_COUNT}
      />
    </Card>
  );
};

export default RelatedSymptomsCard;
