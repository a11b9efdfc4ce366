import { Fragment } from 'react';

import { joinDetails } from '../../utils/text';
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
    {
      label: 'Signs that need emergency care',
      tone: 'danger',
      icon: 'alert',
      symptoms: dangerSigns,
    },
  ].filter(({ symptoms }) => symptoms.length > 0);
  const generalNames = omitDangerSigns(generalSymptoms).map(({ name }) => name);
  if (groups.length === 0 && generalNames.length === 0) return null;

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
      {generalNames.length > 0 && (
        <>
          <AppText variant="secondary">Can come with</AppText>
          <AppText>{joinDetails(...generalNames)}</AppText>
        </>
      )}
    </Card>
  );
};

export default RelatedSymptomsCard;
