import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppButton from '../AppButton';
import AppIcon from '../AppIcon';
import AppText from '../AppText';

// The banner does not scroll, so its text must leave room for the content.
const MAX_FONT_SCALE = 1.3;

/** `action` takes the props of AppButton. */
const CompactEmergencyBanner = ({ title, action }) => {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.emergency }]}>
      <AppIcon name="alert" color="onEmergency" />
      <AppText
        variant="label"
        color="onEmergency"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppButton variant="onEmergency" style={styles.button} {...action} />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  title: { flex: 1 },
  button: { maxWidth: '45%' },
});

export default CompactEmergencyBanner;
