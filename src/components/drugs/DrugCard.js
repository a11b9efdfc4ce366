import { memoizeByValue } from '../../utils/memoizeByValue';
import Card from '../Card';
import DrugRow from './DrugRow';

const DrugCard = ({ drug, onSelect }) => (
  <Card onPress={() => onSelect(drug)}>
    <DrugRow drug={drug} />
  </Card>
);

export default memoizeByValue(DrugCard);
