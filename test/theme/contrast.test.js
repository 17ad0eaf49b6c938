import { avatarTones, colors, tones } from '../../src/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['page', 'bar', 'tabBar', 'card', 'field'];
const TEXT_COLORS = [
  'textPrimary',
  'textBody',
  'textSecondary',
  'textPlaceholder',
  'accent',
  'success',
  'warning',
  'danger',
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio({ foreground, background }) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('every text colour has a contrast of at least 4.5 on its backgrounds', () => {
  const pairs = [
    ...SURFACES.flatMap((surface) =>
      TEXT_COLORS.map((text) => ({ foreground: colors[text], background: colors[surface] })),
    ),
    ...Object.values(tones),
    ...avatarTones,
    { foreground: colors.onAccent, background: colors.accent },
    { foreground: colors.onAccent, background: colors.dangerFill },
    { foreground: colors.onAccent, background: colors.pendingBubble },
  ];

  expect(pairs.filter((pair) => computeContrastRatio(pair) < MIN_CONTRAST_RATIO)).toEqual([]);
});
