import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Card from './Card';

/** A Card whose `title` says what to do, on a band tinted with `tone`. */
const AdviceCard = ({ title, icon, tone, children, ...viewProps }) => {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Card {...viewProps}>
      <View style={[styles.header, { backgroundColor: colors[`${tone}Container`] }]}>
        {!hasLargeText && <AppIcon name={icon} color={tone} />}
        <AppText role="heading" variant="heading" color={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    borderRadius: RADIUS.card - SPACING.xs,
    flexDirection: 'row',
    gap: SPACING.md,
    marginHorizontal: -SPACING.md,
    marginTop: -SPACING.md,
    padding: SPACING.md,
  },
  title: { flex: 1 },
});

export default AdviceCard;
