import { Text, useTheme } from 'react-native-paper';

/** `variant` is a key of TEXT_VARIANTS, and `color` is the name of a theme color. */
const AppText = ({ variant = 'body', color, align, style, ...textProps }) => {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  return (
    <Text
      variant={variant}
      style={[{ color: colors[colorName] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default AppText;
