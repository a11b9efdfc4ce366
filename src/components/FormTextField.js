import { StyleSheet } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS } from '../constants/layout';
import FieldFrame from './FieldFrame';

/** The text field `name` of a useApiForm `form`. Other props go to Paper's TextInput. */
const FormTextField = ({ form, name, label, hint, style, inputStyle, ...inputProps }) => {
  const { colors } = useTheme();
  const error = form.getFieldError(name);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TextInput
        dense
        mode="outlined"
        aria-label={label}
        value={form.getFieldMeta(name).value}
        onChangeText={(text) => form.setFieldValue(name, text)}
        error={Boolean(error)}
        // Paper's default is 1.5.
        maxFontSizeMultiplier={2}
        // iOS moves a multiline field above the keyboard only if the field does not scroll itself.
        scrollEnabled={!inputProps.multiline}
        placeholderTextColor={colors.secondaryText}
        contentStyle={styles.content}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, inputStyle]}
        {...inputProps}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  content: { minHeight: MIN_TOUCH_SIZE, minWidth: 0 },
  outline: { borderRadius: RADIUS.control },
});

export default FormTextField;
