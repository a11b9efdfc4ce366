import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { FIXED_AREA_MAX_FONT_SCALE, FONT_FAMILY, TEXT_VARIANTS } from '../constants/typography';
import AppIcon from './AppIcon';
import RoundButton from './RoundButton';

// The server refuses a longer query.
const MAX_QUERY_LENGTH = 200;

/** `label` is read by screen readers. `trailing` is an optional RoundButton. */
const SearchField = ({
  label,
  placeholder = label,
  value,
  onChangeText,
  trailing,
  ...inputProps
}) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <AppIcon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <RoundButton
          icon="close-circle"
          color="secondaryText"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    paddingLeft: SPACING.md,
  },
  input: {
    flex: 1,
    fontFamily: FONT_FAMILY.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACING.sm,
  },
});

export default SearchField;
