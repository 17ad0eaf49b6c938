import { Platform } from 'react-native';

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  screenTitle: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  message: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  preview: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  code: {
    fontSize: 13,
    lineHeight: 19,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
};

/** The text scale limit for bars and other controls whose size cannot grow with their text. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
