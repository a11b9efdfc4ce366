import { Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import RoundAvatar from '../RoundAvatar';

/** The top row of the baby card on Home. */
const BabyCardHeader = ({ title, subtitle, trailingIcon, onPress, accessibilityHint }) => (
  <Pressable
    role="button"
    accessibilityHint={accessibilityHint}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.row, pressed && styles.pressed]}
  >
    <RoundAvatar icon="baby-face-outline" tone="accent" size={56} />
    <View style={styles.text}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="secondary">{subtitle}</AppText>
    </View>
    <AppIcon name={trailingIcon} />
  </Pressable>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
});

export default BabyCardHeader;
