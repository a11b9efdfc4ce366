import { use } from 'react';
import { Text, useTheme } from 'react-native-paper';

import { MAX_FONT_SCALE_BY_VARIANT } from '../constants/typography';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { bindUnitsToNumbers } from '../utils/text';

/** `variant` is a key of TEXT_VARIANTS, and `color` is the name of a theme color. */
const AppText = ({ variant = 'body', color, align, style, children, ...textProps }) => {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_FONT_SCALE_BY_VARIANT[variant] ?? Infinity,
  );
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={Number.isFinite(maxFontScale) ? maxFontScale : undefined}
      style={[{ color: colors[colorName] }, align && { textAlign: align }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? bindUnitsToNumbers(children) : children}
    </Text>
  );
};

export default AppText;
