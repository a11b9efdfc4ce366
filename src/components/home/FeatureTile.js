import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../constants/layout';
import AppIcon from '../AppIcon';
import AppText from '../AppText';

const PRESSED_SCALE = 0.94;
// Fits the longest label. Larger text widens the tiles, and the grid drops a column.
const MIN_WIDTH = 80;

const FeatureTile = ({ feature: { label, icon, tone }, onPress }) => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[styles.cell, { minWidth: MIN_WIDTH * fontScale }, scaleStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
        onPressOut={() => scale.set(withSpring(1))}
        style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}
      >
        <AppIcon name={icon} color={tone} size={28} />
        <AppText variant="caption" color={tone}>
          {label}
        </AppText>
      </Pressable>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  cell: { flexBasis: '30%', flexGrow: 1 },
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});

export default FeatureTile;
