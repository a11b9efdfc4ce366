import { DefaultTheme } from '@react-navigation/native';

export const getNavigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
});
