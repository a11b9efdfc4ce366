import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import {
  BATTERY_HOTLINE_NUMBER,
  EMERGENCY_NUMBER,
  POISON_CONTROL_NUMBER,
} from '../../constants/phoneNumbers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { callPhoneNumber } from '../../services/links';
import AppButton from '../AppButton';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';

const NEAREST_ER = { label: 'Nearest ER', icon: 'hospital-building' };
const CALL_911 = { label: 'Call 911', icon: 'phone', phoneNumber: EMERGENCY_NUMBER };
const CALL_POISON_CONTROL = {
  label: 'Call Poison Control',
  icon: 'phone',
  phoneNumber: POISON_CONTROL_NUMBER,
};
const CALL_BATTERY_HOTLINE = {
  label: 'Battery hotline',
  icon: 'phone',
  phoneNumber: BATTERY_HOTLINE_NUMBER,
};

const BUTTONS_BY_FIRST_ACTION = {
  call_911: [CALL_911, NEAREST_ER],
  go_to_er: [NEAREST_ER, CALL_911],
  go_to_er_and_call_battery_hotline: [NEAREST_ER, CALL_BATTERY_HOTLINE, CALL_911],
  call_poison_control: [CALL_POISON_CONTROL, CALL_911],
};

const EmergencyBanner = ({ title, instruction, firstAction, onOpenNearestEr }) => {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${instruction}`);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.emergency }]}>
      <View style={styles.header}>
        <AppIcon name="alert" color="onEmergency" />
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
