// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles every component.
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { FONT_FAMILY, TEXT_VARIANTS } from './typography';

const LIGHT_TOKENS = {
  gradient: ['#FFD9E0', '#EEEDFC', '#DDF7E3'],
  surface: '#FFFFFF',
  divider: '#E4E9F2',
  fieldOutline: '#8792AB',
  text: '#2E3A59',
  secondaryText: '#56627C',
  primary: '#2468BE',
  primaryContainer: '#E8F1FC',
  onPrimary: '#FFFFFF',
  accent: '#B83A5A',
  accentContainer: '#FFF0F3',
  tertiary: '#5B4BC4',
  tertiaryContainer: '#EFECFD',
  danger: '#C62828',
  dangerContainer: '#FFEBEE',
  warning: '#8A5200',
  warningContainer: '#FFF3DC',
  success: '#26702B',
  successContainer: '#E8F5E9',
  neutral: '#56627C',
  neutralContainer: '#F0F3F9',
  toast: '#2E3A59',
  onToast: '#FFFFFF',
  backdrop: 'rgba(21, 24, 43, 0.5)',
  shadow: 'rgba(46, 58, 89, 0.08)',
};

const DARK_TOKENS = {
  gradient: ['#261A2A', '#15182B', '#12221F'],
  surface: '#22273D',
  divider: '#363D5A',
  fieldOutline: '#737EA3',
  text: '#EEF1FA',
  secondaryText: '#A9B3CC',
  primary: '#8DBCF7',
  primaryContainer: '#243656',
  onPrimary: '#10203A',
  accent: '#FF9A9E',
  accentContainer: '#43283A',
  tertiary: '#C3B9FF',
  tertiaryContainer: '#322D5A',
  danger: '#FFB4AE',
  dangerContainer: '#4A2328',
  warning: '#FFD28A',
  warningContainer: '#43341A',
  success: '#9BDDA3',
  successContainer: '#1F3B2A',
  neutral: '#A9B3CC',
  neutralContainer: '#2D334D',
  toast: '#495277',
  onToast: '#EEF1FA',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

// Solid red belongs to the emergency banner alone, and is the same in both themes.
const EMERGENCY_COLORS = { emergency: '#C62828', onEmergency: '#FFFFFF' };

const fonts = {
  ...configureFonts({
    config: { fontFamily: FONT_FAMILY.medium, fontWeight: 'normal', letterSpacing: 0 },
  }),
  ...TEXT_VARIANTS,
};

const createTheme = ({ gradient, ...colors }, { isDark }) => ({
  ...DefaultTheme,
  dark: isDark,
  fonts,
  gradient,
  cardShadow: `0 2px 10px ${colors.shadow}`,
  colors: {
    ...DefaultTheme.colors,
    ...colors,
    ...EMERGENCY_COLORS,
    // Paper's own components read these names.
    background: gradient[1],
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    onSurfaceDisabled: colors.secondaryText,
    surfaceVariant: colors.divider,
    surfaceDisabled: colors.divider,
    outline: colors.fieldOutline,
    outlineVariant: colors.divider,
    error: colors.danger,
    elevation: { ...DefaultTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
  },
});

export const lightTheme = createTheme(LIGHT_TOKENS, { isDark: false });
export const darkTheme = createTheme(DARK_TOKENS, { isDark: true });
