import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';
import AppButton from './AppButton';
import AppIcon from './AppIcon';
import AppText from './AppText';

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
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]} {...viewProps}>
      <View style={styles.row}>
        <AppIcon name={icon} color={tone} size={20} />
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
  notice: { borderRadius: RADIUS.control, gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});

export default Notice;
