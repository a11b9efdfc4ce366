import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';

/** With `onPress`, the whole card is one button and must contain no other control. */
const Card = ({ children, onPress, style, ...viewProps }) => {
  const { colors, cardShadow } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, boxShadow: cardShadow },
    style,
  ];
  if (!onPress) {
    return (
      <View style={cardStyle} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple borderless role="button" onPress={onPress} style={cardStyle} {...viewProps}>
      <>{children}</>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, gap: SPACING.md, padding: SPACING.lg },
});

export default Card;
