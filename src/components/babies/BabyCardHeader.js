import { Pressable, StyleSheet } from 'react-native';

import AppIcon from '../AppIcon';
import AppText from '../AppText';
import MediaRow from '../MediaRow';
import RoundAvatar from '../RoundAvatar';

/** The top row of the baby card on Home. */
const BabyCardHeader = ({ title, subtitle, trailingIcon, onPress, accessibilityHint }) => (
  <Pressable
    role="button"
    accessibilityHint={accessibilityHint}
    onPress={() => onPress()}
    style={({ pressed }) => pressed && styles.pressed}
  >
    <MediaRow
      leading={<RoundAvatar icon="baby-face-outline" tone="accent" size={56} />}
      trailing={<AppIcon name={trailingIcon} />}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText variant="secondary">{subtitle}</AppText>
    </MediaRow>
  </Pressable>
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

export default BabyCardHeader;
