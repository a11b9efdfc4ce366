import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BUTTONS_BY_FIRST_ACTION } from '../../constants/firstActions';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { callPhoneNumber } from '../../services/links';
import AppButton from '../AppButton';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';

const EmergencyBanner = ({ title, instruction, firstAction, onOpenNearestEr }) => {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  useAnnouncement(`${title}. ${instruction}`);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.emergency }]}>
      <View style={styles.header}>
        {!hasLargeText && <AppIcon name="alert" color="onEmergency" />}
        <AppText role="heading" variant="heading" color="onEmergency" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="onEmergency">{instruction}</AppText>
      <ButtonRow>
        {BUTTONS_BY_FIRST_ACTION[firstAction].map(({ label, icon, phoneNumber }, index) => (
          <AppButton
            key={label}
            variant={index === 0 ? 'onEmergency' : 'onEmergencyOutlined'}
            label={label}
            icon={icon}
            onPress={phoneNumber ? () => callPhoneNumber(phoneNumber) : onOpenNearestEr}
          />
        ))}
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, gap: SPACING.md, padding: SPACING.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});

export default EmergencyBanner;
