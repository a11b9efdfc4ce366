import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** `tone` is primary, accent, tertiary, danger, warning, success or neutral. */
const Badge = ({ label, icon, tone = 'neutral', style }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }, style]}>
      {icon && <AppIcon name={icon} color={tone} size={15} />}
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});

export default Badge;
