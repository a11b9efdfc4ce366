import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { formatCalendarDate } from '../utils/dateFormat';
import AppIcon from './AppIcon';
import AppText from './AppText';

const ReviewStatus = ({ reviewedBy, reviewedAt }) => (
  <View style={styles.row}>
    <AppIcon
      name={reviewedAt ? 'check-decagram' : 'clock-outline'}
      color={reviewedAt ? 'success' : 'secondaryText'}
      size={18}
    />
    <AppText variant="secondary" style={styles.text}>
      {reviewedAt
        ? `Medically reviewed by ${reviewedBy} on ${formatCalendarDate(reviewedAt)}`
        : 'Awaiting medical review'}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});

export default ReviewStatus;
