export const stackRoutes = [
  { name: 'Alerts', getComponent: () => require('./AlertsScreen').AlertsScreen, path: 'alerts' },
  {
    name: 'NotificationSettings',
    getComponent: () => require('./NotificationSettingsScreen').NotificationSettingsScreen,
    path: 'notifications',
  },
];
