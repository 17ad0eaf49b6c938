export const tabRoute = {
  name: 'More',
  getComponent: () => require('./MoreScreen').MoreScreen,
  path: 'more',
};

export const stackRoutes = [];
