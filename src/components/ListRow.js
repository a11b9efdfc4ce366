import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import AppIcon from './AppIcon';
import AppText from './AppText';
import IconTile from './IconTile';

/**
 * A row inside a Card. `leading` replaces the icon tile. With `onPress` the row is a button, and
 * `trailing` defaults to a chevron. `children` appear under the subtitle.
 */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  trailing = onPress && <AppIcon name="chevron-right" color="secondaryText" />,
  children,
  ...accessibilityProps
}) => {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {children}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
  trailing: { maxWidth: '50%' },
});

export default ListRow;
