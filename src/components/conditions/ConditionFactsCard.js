import { View } from 'react-native';

import { SPECIALTY_LABELS } from '../../constants/specialties';
import { capitalizeFirstLetter } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';

const ConditionFactsCard = ({ condition }) => {
  const facts = [
    { label: 'Who treats it', value: SPECIALTY_LABELS[condition.specialty] },
    { label: 'Related names', value: capitalizeFirstLetter(condition.synonyms.join(', ')) },
    { label: 'Classification code (ICD-10-CM)', value: condition.icdCode },
  ].filter(({ value }) => value);

  return (
    <Card>
      <DividedRows>
        {facts.map(({ label, value }) => (
          <View key={label}>
            <AppText variant="secondary">{label}</AppText>
            <AppText selectable variant="bodyStrong">
              {value}
            </AppText>
          </View>
        ))}
      </DividedRows>
    </Card>
  );
};

export default ConditionFactsCard;
