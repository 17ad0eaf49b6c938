import { InboxScreen } from './InboxScreen';

export const tabRoute = { name: 'Inbox', component: InboxScreen, path: 'inbox' };

export const stackRoutes = [];
