import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../constants/layout';

/** Returns the margins, keyboard handling and pull to refresh of a screen's scrolling body. */
export const useScreenScrollProps = (onRefresh) => {
  const { colors } = useTheme();
  // A background refetch must not show the spinner, so this is not the query's isRefetching.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        tintColor={colors.primary}
      />
    ),
  };
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.xl, paddingHorizontal: SPACING.lg },
});
