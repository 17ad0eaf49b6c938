export const colors = {
  page: '#020406',
  bar: '#0D1520',
  tabBar: '#132234',
  tabBarBorder: '#2A3F58',
  card: '#131A24',
  cardBorder: '#243041',
  field: '#171A21',
  fieldBorder: '#232A34',
  divider: '#141820',
  raised: '#2D3340',
  raisedOnBar: '#1B2636',
  raisedOnTabBar: '#2A3B4F',
  skeleton: '#1A2330',
  skeletonHighlight: '#263344',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
  white: '#FFFFFF',

  accent: '#17CBE8',
  accentBorder: '#1B5E6E',
  accentSurface: '#0B2B35',
  onAccent: '#020406',
  iconTile: '#103B49',
  selection: 'rgba(23, 203, 232, 0.6)',

  textPrimary: '#F8FAFC',
  textBody: '#C8D8E8',
  textSecondary: '#8A9AB0',
  textPlaceholder: '#7A8FA0',

  success: '#4ADE80',
  successSurface: '#0F2E1D',
  warning: '#FBBF4D',
  warningSurface: '#33260C',
  danger: '#FF8A96',
  dangerFill: '#FF5D6E',
  dangerSurface: '#35141A',

  customerBubble: '#2D3340',
  botBubble: '#0C2028',
  botBubbleBorder: '#1B5E6E',
  ownerBubble: '#17CBE8',
  pendingBubble: '#1293A8',
};

/** Foreground and background pairs for pills, banners and icon tiles. */
export const tones = {
  accent: { foreground: colors.accent, background: colors.accentSurface },
  neutral: { foreground: colors.textBody, background: colors.fieldBorder },
  success: { foreground: colors.success, background: colors.successSurface },
  warning: { foreground: colors.warning, background: colors.warningSurface },
  danger: { foreground: colors.danger, background: colors.dangerSurface },
};

export const avatarTones = [
  { foreground: '#5FE0F5', background: '#123B49' },
  { foreground: '#C4A8FF', background: '#33254D' },
  { foreground: '#FFBE7A', background: '#402A16' },
  { foreground: '#7BE8A8', background: '#17392A' },
  { foreground: '#FF9DB8', background: '#44202E' },
];

export const channelColors = {
  whatsapp: '#1FAF54',
  instagram: '#E1306C',
  messenger: '#1877F2',
  tiktok: '#2D3340',
  telegram: '#229ED9',
  website: '#7C6CF6',
  marketplace: '#D9820B',
};

export const gradients = {
  accentCard: ['#0F3844', '#0C1C26'],
};

export const shadows = {
  accentGlow: '0 4px 18px rgba(23, 203, 232, 0.35)',
  overlay: '0 8px 24px rgba(0, 0, 0, 0.5)',
};
