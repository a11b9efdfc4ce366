import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import AppText from './AppText';
import RoundButton from './RoundButton';

// The header does not scroll, so its text must leave room for the content.
const MAX_FONT_SCALE = 1.3;

/** The root of a tab has a large title. Every other screen has a back button. */
const ScreenHeader = ({ title, overline, actions, isTabRoot = false }) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isTabRoot && <RoundButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
      <View style={styles.titles}>
        {overline ? (
          <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={isTabRoot ? 'title' : 'heading'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={2}
        >
          {title}
        </AppText>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});

export default ScreenHeader;
