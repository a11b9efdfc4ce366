import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_FONT_SCALE_BY_VARIANT, TEXT_VARIANTS } from '../constants/typography';
import FormTextField from './FormTextField';

/** A FormTextField for a number that must not be misread: large digits, followed by `unit`. */
const MeasurementField = ({ unit, ...fieldProps }) => (
  <FormTextField
    inputMode="decimal"
    autoComplete="off"
    enterKeyHint="done"
    maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT.title}
    right={unit && <TextInput.Affix text={unit} textStyle={TEXT_VARIANTS.cardTitle} />}
    inputStyle={styles.input}
    contentStyle={styles.content}
    {...fieldProps}
  />
);

const styles = StyleSheet.create({
  input: { fontSize: TEXT_VARIANTS.title.fontSize, height: 64 },
  content: { fontFamily: TEXT_VARIANTS.title.fontFamily, minWidth: 0 },
});

export default MeasurementField;
