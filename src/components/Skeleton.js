import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '../constants/layout';

const REPEAT_FOREVER = -1;

/** Pulses its SkeletonBlocks. Reanimated skips the animation under reduced motion. */
const Skeleton = ({ children, style }) => {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, style, opacityStyle]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});

export default Skeleton;
