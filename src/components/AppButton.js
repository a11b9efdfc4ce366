import { ActivityIndicator, StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';
import AppIcon from './AppIcon';
import AppText from './AppText';

// The values are names of theme colors.
const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  outlined: { background: 'surface', content: 'text', border: 'divider' },
  text: { content: 'primary' },
  danger: { background: 'dangerContainer', content: 'danger' },
  dangerOutlined: { background: 'surface', content: 'danger', border: 'danger' },
  onEmergency: { background: 'onEmergency', content: 'emergency' },
  onEmergencyOutlined: { content: 'onEmergency', border: 'onEmergency' },
};

const DISABLED_VARIANT = { background: 'divider', content: 'secondaryText' };

const AppButton = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) => {
  const { colors } = useTheme();
  const { background, content, border } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const showsIcon = !useHasLargeText() && !isLoading;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && [styles.border, { borderColor: colors[border] }],
        style,
      ]}
    >
      <>
        {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && showsIcon && <AppIcon name={icon} color={content} size={20} />}
        <AppText variant="bodyStrong" color={content} align="center" style={styles.label}>
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  border: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});

export default AppButton;
