import { memo } from 'react';

import Card from '../Card';
import DrugRow from './DrugRow';

const DrugCard = ({ drug, onSelect }) => (
  <Card onPress={() => onSelect(drug)}>
    <DrugRow drug={drug} />
  </Card>
);

export default memo(DrugCard);
