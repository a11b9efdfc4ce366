import { ActivityIndicator, StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../constants/layout';
import AppIcon from './AppIcon';

/** An icon button. `label` is read by screen readers; the colors are theme color names. */
const RoundButton = ({
  icon,
  label,
  color = 'text',
  background = 'surface',
  isLoading = false,
  isDisabled = false,
  onPress,
}) => {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <AppIcon name={icon} color={color} />
      )}
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  disabled: { opacity: 0.4 },
});

export default RoundButton;
