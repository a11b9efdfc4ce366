import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AGE_LIMIT_LEVELS, formatAgeLimit, getBroadestAgeLimit } from '../../utils/ageLimits';
import { formatDrugName, getMatchedAlias } from '../../utils/drugNames';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Badge from '../Badge';
import ListRow from '../ListRow';
import DrugThumbnail from './DrugThumbnail';

/** `drug` is a row of GET /drugs. Other props go to ListRow. */
const DrugRow = ({ drug, hasAgeBadge = true, ...rowProps }) => {
  const alias = getMatchedAlias(drug);
  const ageLimit = getBroadestAgeLimit(drug.ageLimits);
  return (
    <ListRow
      leading={<DrugThumbnail drug={drug} />}
      title={formatDrugName(drug.name)}
      subtitle={!alias && joinDetails(drug.brandNames[0], drug.category)}
      {...rowProps}
    >
      {alias && (
        <AppText variant="label" color="primary">
          {`${drug.isSuggestion ? 'Close to' : 'Matches'} “${alias}”`}
        </AppText>
      )}
      {hasAgeBadge && ageLimit && (
        <Badge
          label={formatAgeLimit(ageLimit)}
          tone={AGE_LIMIT_LEVELS[ageLimit.level].tone}
          style={styles.badge}
        />
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
});

export default DrugRow;
