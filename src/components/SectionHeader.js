import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import AppButton from './AppButton';
import AppText from './AppText';

/** `detail` is secondary text. `action` is `{ label, onPress }` and needs a Card behind it. */
const SectionHeader = ({ title, detail, action }) => (
  <View style={styles.header}>
    <AppText role="heading" variant="cardTitle" style={styles.title}>
      {title}
    </AppText>
    {detail ? <AppText variant="secondary">{detail}</AppText> : null}
    {action && <AppButton variant="text" style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  // Keeps the full touch target without making the header taller.
  action: { margin: -SPACING.md },
});

export default SectionHeader;
