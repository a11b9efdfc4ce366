import { Divider } from 'react-native-paper';

import { groupCareByAge } from '../../utils/careText';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import ReviewStatus from '../ReviewStatus';

const ConditionOverviewCard = ({ condition }) => (
  <Card>
    {groupCareByAge(condition.careByAgeBand).map(({ icon, tone, headline, ages }) => (
      <ListRow key={headline} icon={icon} tone={tone} title={headline} subtitle={ages} />
    ))}
    <Divider />
    <AppText>{condition.summary}</AppText>
    <ReviewStatus reviewedBy={condition.reviewedBy} reviewedAt={condition.reviewedAt} />
  </Card>
);

export default ConditionOverviewCard;
