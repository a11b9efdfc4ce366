import { Keyboard, StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import AppIcon from './AppIcon';
import AppText from './AppText';
import FieldFrame from './FieldFrame';

/** A form field that opens a picker or a sheet. */
const PickerField = ({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hint,
  error,
  onPress,
  style,
}) => {
  const { colors } = useTheme();
  const borderStyle = error
    ? { borderColor: colors.danger, borderWidth: 2 }
    : { borderColor: colors.fieldOutline, borderWidth: 1 };

  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${text || placeholder}`}
        onPress={openPicker}
        style={[styles.field, borderStyle]}
      >
        <>
          <AppText color={text ? 'text' : 'secondaryText'} style={styles.text}>
            {text || placeholder}
          </AppText>
          <AppIcon name={icon} color="secondaryText" size={20} />
        </>
      </TouchableRipple>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
});

export default PickerField;
