import { Fragment } from 'react';

import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import SectionHeader from '../SectionHeader';

const RelatedSymptomsCard = ({ characteristicSymptoms, generalSymptoms }) => {
  const groups = [
    { label: 'Typical signs', tone: 'primary', symptoms: characteristicSymptoms },
    { label: 'Can come with', tone: 'neutral', symptoms: generalSymptoms },
  ].filter(({ symptoms }) => symptoms.length > 0);
  if (groups.length === 0) return null;

  return (
    <Card>
      <SectionHeader title="Related symptoms" />
      {groups.map(({ label, tone, symptoms }) => (
        <Fragment key={label}>
          <AppText variant="secondary">{label}</AppText>
          <ChipGroup>
            {symptoms.map(({ id, name }) => (
              <Badge key={id} label={name} tone={tone} />
            ))}
          </ChipGroup>
        </Fragment>
      ))}
    </Card>
  );
};

export default RelatedSymptomsCard;
