export const stackRoutes = [
  {
    name: 'PaymentSettings',
    getComponent: () => require('./PaymentSettingsScreen').PaymentSettingsScreen,
    path: 'bot/payment',
  },
];
