import { AccountScreen } from './AccountScreen';
import { MoreScreen } from './MoreScreen';

export const tabRoute = { name: 'More', component: MoreScreen, path: 'more' };

export const stackRoutes = [{ name: 'Account', component: AccountScreen, path: 'account' }];
