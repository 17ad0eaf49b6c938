export const tabRoute = {
  name: 'Inbox',
  getComponent: () => require('./InboxScreen').InboxScreen,
  path: 'inbox',
};

export const stackRoutes = [];
