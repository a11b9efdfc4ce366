import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import AppText from '../AppText';

const CODE_LABELS = { bin: 'BIN', pcn: 'PCN', group: 'Group', memberId: 'Member ID' };

/** The four codes that a pharmacist types. Screen readers spell them out. */
const CouponCodes = ({ offer, isLarge }) => (
  <View style={styles.grid}>
    {Object.entries(CODE_LABELS).map(([field, label]) => (
      <View
        key={field}
        accessible
        role="group"
        aria-label={`${label}: ${[...offer[field]].join(' ')}`}
        style={isLarge ? styles.fullCell : styles.halfCell}
      >
        <AppText variant="secondary">{label}</AppText>
        <AppText selectable variant={isLarge ? 'display' : 'heading'}>
          {offer[field]}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  // A long code takes the whole row instead of breaking.
  halfCell: { maxWidth: '100%', minWidth: '50%', paddingRight: SPACING.sm },
  fullCell: { width: '100%' },
});

export default CouponCodes;
