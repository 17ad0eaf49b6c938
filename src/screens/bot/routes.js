import { BotScreen } from './BotScreen';

export const tabRoute = { name: 'Bot', component: BotScreen, path: 'bot' };

export const stackRoutes = [];
