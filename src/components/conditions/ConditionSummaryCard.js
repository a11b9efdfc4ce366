import { memoizeByValue } from '../../utils/memoizeByValue';
import AppText from '../AppText';
import Card from '../Card';

const ConditionSummaryCard = ({ condition, onOpen }) => (
  <Card onPress={() => onOpen(condition.id)}>
    <AppText variant="cardTitle">{condition.title}</AppText>
    <AppText variant="secondary" numberOfLines={3}>
      {condition.summary}
    </AppText>
  </Card>
);

export default memoizeByValue(ConditionSummaryCard);
