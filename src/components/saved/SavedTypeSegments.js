import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import { SAVED_TYPES } from '../../constants/savedTypes';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Card from '../Card';

// The width of the longest label at the default text size. Larger text gives fewer columns.
const MIN_SEGMENT_WIDTH = 84;
// Keeps two columns at 320 dp. One column would push the saved items off the screen.
const MAX_FONT_SCALE = 1.5;

/** One segment for each saved type, with its number of `items`. */
const SavedTypeSegments = ({ items, value, onChange }) => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  const renderSegment = ([type, { label, icon, tone }]) => {
    const itemCount = items.filter((item) => item.type === type).length;
    const isSelected = type === value;
    const textColor = isSelected ? 'onPrimary' : 'text';
    return (
      <TouchableRipple
        key={type}
        borderless
        role="radio"
        aria-label={`${label}, ${itemCount} saved`}
        aria-checked={isSelected}
        onPress={() => onChange(type)}
        style={[
          styles.segment,
          { minWidth: MIN_SEGMENT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <>
          <View style={styles.count}>
            <AppIcon name={icon} color={isSelected ? 'onPrimary' : tone} size={20} />
            <AppText variant="bodyStrong" color={textColor}>
              {itemCount}
            </AppText>
          </View>
          <AppText variant="label" color={textColor}>
            {label}
          </AppText>
        </>
      </TouchableRipple>
    );
  };

  return (
    <Card role="radiogroup" aria-label="Type" style={styles.grid}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {Object.entries(SAVED_TYPES).map(renderSegment)}
      </MaxFontScaleContext>
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, padding: SPACING.sm },
  segment: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexBasis: '30%',
    flexGrow: 1,
    paddingVertical: SPACING.sm,
  },
  count: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});

export default SavedTypeSegments;
