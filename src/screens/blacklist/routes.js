export const stackRoutes = [
  {
    name: 'Blacklist',
    getComponent: () => require('./BlacklistScreen').BlacklistScreen,
    path: 'blacklist',
  },
  {
    name: 'NewBlacklistEntry',
    getComponent: () => require('./NewBlacklistEntryScreen').NewBlacklistEntryScreen,
    path: 'blacklist/new',
  },
];
