import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';
import AppButton from './AppButton';
import AppIcon from './AppIcon';
import AppText from './AppText';

// A hexadecimal opacity. The border separates a pale tint from the gradient behind it.
const BORDER_ALPHA = '33';

/** A tinted message. `action` is an optional `{ label, onPress }`. */
const Notice = ({
  tone = 'primary',
  icon = 'information',
  title,
  message,
  action,
  ...viewProps
}) => {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const colorStyle = {
    backgroundColor: colors[`${tone}Container`],
    borderColor: colors[tone] + BORDER_ALPHA,
  };
  return (
    <View style={[styles.notice, colorStyle]} {...viewProps}>
      <View style={styles.row}>
        {!hasLargeText && <AppIcon name={icon} color={tone} size={20} />}
        <View style={styles.text}>
          {title ? (
            <AppText variant="bodyStrong" color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" color="text">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && <AppButton variant="outlined" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, borderWidth: 1, gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});

export default Notice;
