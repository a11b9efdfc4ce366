import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';

/** Two children at opposite edges. They stack when they do not fit in one row. */
const SplitRow = (viewProps) => <View style={styles.row} {...viewProps} />;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
});

export default SplitRow;
