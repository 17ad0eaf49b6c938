import { PaymentSettingsScreen } from './PaymentSettingsScreen';

export const stackRoutes = [
  { name: 'PaymentSettings', component: PaymentSettingsScreen, path: 'bot/payment' },
];
