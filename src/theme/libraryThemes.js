import { DarkTheme } from '@react-navigation/native';
import { DefaultTheme } from 'react-native-paper';

import { colors } from './colors';

// Paper's Babel plugin cannot rewrite an import of MD3DarkTheme, which would bundle all of Paper.
export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.page,
    surface: colors.bar,
    onSurface: colors.textPrimary,
    surfaceVariant: colors.cardBorder,
    onSurfaceVariant: colors.textBody,
    outline: colors.cardBorder,
    outlineVariant: colors.cardBorder,
    error: colors.dangerFill,
    onError: colors.onAccent,
    inverseSurface: colors.raised,
    inverseOnSurface: colors.textPrimary,
    inversePrimary: colors.accent,
    backdrop: colors.backdrop,
    elevation: { ...DefaultTheme.colors.elevation, level2: colors.raised, level3: colors.bar },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.bar,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.dangerFill,
  },
};

export const chartTheme = {
  background: colors.transparent,
  plotBackground: colors.card,
  grid: colors.cardBorder,
  axis: colors.cardBorder,
  text: colors.textPrimary,
  mutedText: colors.textSecondary,
  series: [colors.accent],
  typography: { axisLabelSize: 11 },
  tooltip: {
    background: colors.raised,
    border: colors.cardBorder,
    text: colors.textPrimary,
    mutedText: colors.textBody,
  },
};
