import { memoizeByValue } from '../../utils/memoizeByValue';
import Card from '../Card';
import ConditionRow from './ConditionRow';

const ConditionSummaryCard = ({ condition, onOpen }) => (
  <Card>
    <ConditionRow condition={condition} onOpen={onOpen} />
  </Card>
);

export default memoizeByValue(ConditionSummaryCard);
