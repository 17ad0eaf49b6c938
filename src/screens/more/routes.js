import { MoreScreen } from './MoreScreen';

export const tabRoute = { name: 'More', component: MoreScreen, path: 'more' };

export const stackRoutes = [];
