import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';

/**
 * Lays out text between `leading` and `trailing`. Large text omits `leading`, or with
 * `isLeadingEssential` moves it above the text, and moves a wide `trailing` under the text.
 */
const MediaRow = ({ leading, isLeadingEssential = false, trailing, children }) => {
  if (useHasLargeText()) {
    return (
      <View style={[styles.row, styles.wrappedRow]}>
        {isLeadingEssential && <View style={styles.fullWidth}>{leading}</View>}
        <View style={styles.largeText}>{children}</View>
        {trailing && <View style={styles.wrappedTrailing}>{trailing}</View>}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>{children}</View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '50%' },
  wrappedRow: { alignContent: 'center', columnGap: 0, flexWrap: 'wrap', rowGap: SPACING.xs },
  fullWidth: { width: '100%' },
  largeText: { flexBasis: '80%', flexGrow: 1 },
  // An icon has blank space around its glyph, so it can overlap the padding of the Card.
  wrappedTrailing: { marginRight: -SPACING.sm, maxWidth: '100%' },
});

export default MediaRow;
