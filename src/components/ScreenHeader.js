import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import AppText from './AppText';
import RoundButton from './RoundButton';

// On a narrower screen, or with larger text, a large title wraps beside the actions.
const MIN_WIDTH_FOR_LARGE_TITLE = 375;

/** The root of a tab has a large title. Every other screen has a back button. */
const ScreenHeader = ({ title, overline, actions, isTabRoot = false }) => {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasLargeTitle = isTabRoot && width / fontScale >= MIN_WIDTH_FOR_LARGE_TITLE;
  return (
    <View style={[styles.header, isTabRoot && styles.tabRootHeader]}>
      {!isTabRoot && <RoundButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
      <View style={styles.titles}>
        {overline ? (
          <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant={hasLargeTitle ? 'title' : 'heading'} numberOfLines={2}>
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
  tabRootHeader: { gap: SPACING.xs },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});

export default ScreenHeader;
