import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import { FIXED_AREA_MAX_FONT_SCALE } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import AppButton from '../AppButton';
import AppIcon from '../AppIcon';
import AppText from '../AppText';

/** `action` takes the props of AppButton. */
const CompactEmergencyBanner = ({ title, action }) => {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.emergency }]}>
      {!hasLargeText && <AppIcon name="alert" color="onEmergency" />}
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
        <AppText variant="label" color="onEmergency" style={styles.title}>
          {title}
        </AppText>
        <AppButton variant="onEmergency" style={styles.button} {...action} />
      </MaxFontScaleContext>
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
