import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import AppText from './AppText';

/**
 * A single choice among a few short `options`, each `{ value, label }`, that fill one row.
 * `background` is the name of a theme color, and is `surface` outside a Card.
 */
const SegmentedChoice = ({ label, options, value, onChange, background = 'neutralContainer' }) => {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[background] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={String(option.value)}
            borderless
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length === 2 && styles.halfWidth,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control, flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    borderRadius: RADIUS.control,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
  },
  // More segments take the width of their labels, because equal ones would wrap at 320 dp.
  halfWidth: { minWidth: '50%' },
});

export default SegmentedChoice;
