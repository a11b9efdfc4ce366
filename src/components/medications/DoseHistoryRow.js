import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatTime, getCalendarDate } from '../../utils/dateFormat';
import { formatDose } from '../../utils/doseFormat';
import { formatDayTitle, formatRecordSummary } from '../../utils/doses/doseText';
import { memoizeByValue } from '../../utils/memoizeByValue';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import DoseStatusBadge from './DoseStatusBadge';

const DoseHistoryRow = ({ dose, viewer, onSelect }) => {
  const date = getCalendarDate(dose.timestamp, viewer.timeZone);
  const dayTitle = formatDayTitle(date, viewer.today, 'MMM d');
  const takenCount = dose.records.filter(({ status }) => status === 'taken').length;
  return (
    <Card style={styles.card} onPress={() => onSelect(dose)}>
      <ListRow
        title={`${dayTitle}, ${formatTime(dose.timestamp, viewer.timeZone)}`}
        subtitle={joinDetails(
          formatDose(dose.doseAmount, dose.doseUnit),
          dose.record && formatRecordSummary(dose, viewer),
        )}
        trailing={<DoseStatusBadge status={dose.status} />}
      >
        {takenCount > 1 && (
          <AppText variant="label" color="danger">{`Recorded ${takenCount} times`}</AppText>
        )}
      </ListRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});

export default memoizeByValue(DoseHistoryRow);
