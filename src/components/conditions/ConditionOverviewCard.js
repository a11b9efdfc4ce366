import { Divider } from 'react-native-paper';

import { CARE_LEVELS } from '../../constants/careLevels';
import { groupCareByAge } from '../../utils/careText';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import ReviewStatus from '../ReviewStatus';

const ConditionOverviewCard = ({ condition }) => (
  <Card>
    {groupCareByAge(condition.careByAgeBand).map(({ careLevel, headline, ages }) => (
      <ListRow
        key={headline}
        icon={CARE_LEVELS[careLevel].icon}
        tone={CARE_LEVELS[careLevel].tone}
        title={headline}
        subtitle={ages}
      />
    ))}
    <Divider />
    <AppText>{condition.summary}</AppText>
    <ReviewStatus reviewedBy={condition.reviewedBy} reviewedAt={condition.reviewedAt} />
  </Card>
);

export default ConditionOverviewCard;
