import { DarkTheme } from '@react-navigation/native';
import { MD3DarkTheme } from 'react-native-paper';

import { colors } from './colors';

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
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
