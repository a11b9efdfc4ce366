import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';
import AppButton from './AppButton';
import AppText from './AppText';
import IconTile from './IconTile';

/** `detail` is secondary text. `action` is `{ label, onPress }` and needs a Card behind it. */
const SectionHeader = ({ title, icon, tone, detail, action }) => {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.header, hasLargeText && styles.wrappedHeader]}>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} size={36} />}
      <AppText
        role="heading"
        variant="cardTitle"
        style={hasLargeText ? styles.largeTitle : styles.title}
      >
        {title}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      {action && <AppButton variant="text" style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  wrappedHeader: { flexWrap: 'wrap' },
  largeTitle: { flexGrow: 1, maxWidth: '100%' },
  // Keeps the full touch target without making the header taller.
  action: { margin: -SPACING.md },
});

export default SectionHeader;
