import { BlacklistScreen } from './BlacklistScreen';
import { NewBlacklistEntryScreen } from './NewBlacklistEntryScreen';

export const stackRoutes = [
  { name: 'Blacklist', component: BlacklistScreen, path: 'blacklist' },
  { name: 'NewBlacklistEntry', component: NewBlacklistEntryScreen, path: 'blacklist/new' },
];
