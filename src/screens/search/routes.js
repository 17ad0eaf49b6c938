export const stackRoutes = [
  { name: 'Search', getComponent: () => require('./SearchScreen').SearchScreen, path: 'search' },
];
