import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';

/** Chips that wrap, or with `isScrollable`, one row that scrolls to the edges of the screen. */
const ChipGroup = ({ children, isScrollable = false, ...viewProps }) =>
  isScrollable ? (
    <View style={styles.fullWidth} {...viewProps}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  ) : (
    <View style={styles.wrapped} {...viewProps}>
      {children}
    </View>
  );

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.lg },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ChipGroup;
