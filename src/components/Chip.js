import { StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** `role` is `button`, `checkbox` or `radio`. A label wider than `maxWidth` is truncated. */
const Chip = ({
  label,
  accessibilityLabel = label,
  role = 'button',
  icon,
  iconColor,
  trailingIcon,
  isSelected = false,
  maxWidth,
  onPress,
  style,
}) => {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, colorStyle, maxWidth && { maxWidth }, style]}
    >
      <>
        {icon && <AppIcon name={icon} color={iconColor ?? contentColor} size={18} />}
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={maxWidth && 1}
          ellipsizeMode={maxWidth && 'middle'}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} color={contentColor} size={18} />}
      </>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1, paddingHorizontal: 2 },
});

export default Chip;
