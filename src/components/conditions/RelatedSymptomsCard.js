import { Fragment } from 'react';

import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import SectionHeader from '../SectionHeader';

const omitDangerSigns = (symptoms) => symptoms.filter((symptom) => !symptom.isDangerSign);

const RelatedSymptomsCard = ({ characteristicSymptoms, generalSymptoms }) => {
  const dangerSigns = [...characteristicSymptoms, ...generalSymptoms].filter(
    (symptom) => symptom.isDangerSign,
  );
  const groups = [
    { label: 'Typical signs', tone: 'primary', symptoms: omitDangerSigns(characteristicSymptoms) },
    { label: 'Can come with', tone: 'neutral', symptoms: omitDangerSigns(generalSymptoms) },
    {
      label: 'Signs that need emergency care',
      tone: 'danger',
      icon: 'alert',
      symptoms: dangerSigns,
    },
  ].filter(({ symptoms }) => symptoms.length > 0);
  if (groups.length === 0) return null;

  return (
    <Card>
      <SectionHeader title="Related symptoms" />
      {groups.map(({ label, tone, icon, symptoms }) => (
        <Fragment key={label}>
          <AppText variant="secondary">{label}</AppText>
          <ChipGroup>
            {symptoms.map(({ id, name }) => (
              <Badge key={id} label={name} tone={tone} icon={icon} />
            ))}
          </ChipGroup>
        </Fragment>
      ))}
    </Card>
  );
};

export default RelatedSymptomsCard;
