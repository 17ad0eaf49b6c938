import { AlertsScreen } from './AlertsScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const stackRoutes = [
  { name: 'Alerts', component: AlertsScreen, path: 'alerts' },
  { name: 'NotificationSettings', component: NotificationSettingsScreen, path: 'notifications' },
];
