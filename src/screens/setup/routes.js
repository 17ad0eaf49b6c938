export const stackRoutes = [
  { name: 'Setup', getComponent: () => require('./SetupScreen').SetupScreen, path: 'setup' },
  {
    name: 'SetupEntry',
    getComponent: () => require('./SetupEntryScreen').SetupEntryScreen,
    path: 'setup/:topic(hours|address)',
  },
];
