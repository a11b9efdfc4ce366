import { Pressable, StyleSheet } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import IconTile from './IconTile';
import MediaRow from './MediaRow';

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
  isLeadingEssential,
  trailing = onPress && <AppIcon name="chevron-right" color="secondaryText" />,
  children,
  ...accessibilityProps
}) => {
  const content = (
    <MediaRow leading={leading} isLeadingEssential={isLeadingEssential} trailing={trailing}>
      <AppText variant="bodyStrong">{title}</AppText>
      {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      {children}
    </MediaRow>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

export default ListRow;
