import { SearchScreen } from './SearchScreen';

export const stackRoutes = [{ name: 'Search', component: SearchScreen, path: 'search' }];
