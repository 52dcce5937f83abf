import { DarkTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import { theme } from './theme';

/** Colours that React Navigation paints behind and between screens. */
export const navigationTheme: NavigationTheme = {
  ...DarkTheme,
  colors: {
    primary: theme.colors.accent,
    background: theme.colors.background,
    card: theme.colors.card,
    text: theme.colors.textPrimary,
    border: theme.colors.border,
    notification: theme.colors.danger,
  },
};
