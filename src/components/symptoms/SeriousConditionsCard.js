import { describeMatch } from '../../utils/careText';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const SeriousConditionsCard = ({ matches, symptoms, onOpen }) => (
  <Card>
    <SectionHeader title="Less likely, but serious" />
    <AppText variant="secondary">Open each one to see what to watch for.</AppText>
    <DividedRows>
      {matches.map((match) => (
        <ListRow
          key={match.conditionId}
          icon="alert-circle-outline"
          tone="warning"
          title={match.title}
          subtitle={describeMatch(match, symptoms)}
          onPress={() => onOpen(match)}
        />
      ))}
    </DividedRows>
  </Card>
);

export default SeriousConditionsCard;
