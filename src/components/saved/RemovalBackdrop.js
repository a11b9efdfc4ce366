import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import AppIcon from '../AppIcon';
import AppText from '../AppText';

/** The hidden item of a SwipeListView row. */
const RemovalBackdrop = ({ isVisible }) => {
  const { colors } = useTheme();
  if (!isVisible) return null;
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.dangerContainer }]}>
      <AppIcon name="bookmark-remove" color="danger" />
      <AppText variant="label" color="danger">
        Remove
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'flex-end',
    paddingRight: SPACING.lg,
  },
});

export default RemovalBackdrop;
