import { ChannelsScreen } from './ChannelsScreen';

export const stackRoutes = [{ name: 'Channels', component: ChannelsScreen, path: 'channels' }];
