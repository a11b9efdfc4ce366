import { describeMatch } from '../../utils/careText';
import AppText from '../AppText';
import Card from '../Card';
import ConditionHeading from '../conditions/ConditionHeading';
import ProgressBar from '../ProgressBar';

const ConditionMatchCard = ({ match, symptoms, onPress }) => (
  <Card onPress={onPress}>
    <ConditionHeading title={match.title} careLevel={match.careLevel} urgency={match.urgency} />
    <ProgressBar fraction={match.score} />
    <AppText variant="secondary">{describeMatch(match, symptoms)}</AppText>
  </Card>
);

export default ConditionMatchCard;
